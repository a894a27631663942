"""What the app needs to know about a mask, worked out inside the model."""

import torch
import torch.nn.functional as F
from torch import Tensor

from masks import MASK_SIDE, resized

SPREAD_STEPS = 24
# A part is a speck unless it is somewhere this share as thick as the thickest. A second shoe is.
SPECK = 0.55
ENDS = (torch.arange(MASK_SIDE) + 1.0) / MASK_SIDE
ENDS_BACKWARD = ENDS.flip(0)


def spread(image: Tensor) -> Tensor:
    return F.max_pool2d(F.pad(image, (1, 1, 1, 1)), 3, 1)


def blurred(image: Tensor, radius: int) -> Tensor:
    return F.avg_pool2d(F.pad(image, (radius,) * 4), 2 * radius + 1, 1)


def is_positive(values: Tensor) -> Tensor:
    return (values * 1000).clamp(0, 1)


def without_specks(odds: Tensor) -> Tensor:
    """Keeps what can be reached from the thick parts, and a soft rim around it."""
    solid = F.max_pool2d(is_positive(odds), 2)
    thickness = blurred(solid, 4) * solid
    kept = is_positive(thickness - SPECK * thickness.amax((2, 3), keepdim=True))
    for _ in range(SPREAD_STEPS):
        kept = spread(kept) * solid
    return torch.minimum(odds, resized(spread(kept), MASK_SIDE) * 24 - 12)


def extent(filled: Tensor) -> tuple[Tensor, Tensor]:
    """The start and length, as fractions, of the span that holds every filled cell."""
    start = 1 - (filled * ENDS_BACKWARD).amax(1)
    return start, (filled * ENDS).amax(1) - start


def box_of(mask: Tensor) -> tuple[Tensor, Tensor, Tensor, Tensor]:
    """Left, top, width and height."""
    solid = is_positive(mask[:, 0] - 0.5)
    (left, width), (top, height) = extent(solid.amax(1)), extent(solid.amax(2))
    return left, top, width, height


def measures(odds: Tensor) -> Tensor:
    """Area, doubt and box."""
    area = is_positive(odds).mean((1, 2, 3))
    # Every edge is a thin line of doubt. Only patches of it foretell a bad cut-out.
    patches = (blurred((-odds.abs()).sigmoid(), 2) - 0.12).relu()
    doubt = patches.mean((1, 2, 3)) / (area + 1e-4)
    return torch.stack([area, doubt, *box_of(odds.sigmoid())], 1)
