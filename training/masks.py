"""The decoder that turns the backbone's tokens and the pixels into a mask, and its training."""

import random
from collections import Counter

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from backbone import GRID, TAPS, WIDTH, to_image
from features import View
from fitting import Conv, fit
from photos import grayness
from views import SIDE

MASK_SIDE = SIDE // 2
BATCH = 8
GRAYEST_LABEL = 0.25


def resized(image: Tensor, side: int) -> Tensor:
    return F.interpolate(image, (side, side), mode="bilinear")


def nearby_mean(values: Tensor, weights: Tensor, cell: int) -> Tensor:
    """The weighted mean of the 3 by 3 cells around each cell."""

    def pooled(image: Tensor) -> Tensor:
        return F.avg_pool2d(F.pad(F.avg_pool2d(image, cell), (1, 1, 1, 1)), 3, 1)

    weights = weights + 1e-4
    return pooled(values * weights) / pooled(weights)


def contrast(image: Tensor, odds: Tensor) -> Tensor:
    """Whether each pixel's color is nearer that of the garment around it than of the floor."""
    side = image.shape[-1]
    share = odds.detach().sigmoid()
    garment, floor = (
        resized(nearby_mean(image, weights.square().square(), 4), side)
        for weights in (share, 1 - share)
    )
    to_garment, to_floor = ((image - mean).abs() for mean in (garment, floor))
    return (to_floor - to_garment) / (to_floor + to_garment + 0.1)


class Refine(nn.Module):
    """Doubles the mask's resolution."""

    def __init__(self, coarse: int, fine: int, width: int) -> None:
        super().__init__()
        self.narrow = Conv(coarse, width // 2, 1)
        self.mix = Conv(width // 2 + fine + 4, width)
        self.correct = nn.Conv2d(width, 1, 1)

    def forward(self, state: Tensor, odds: Tensor, detail: Tensor, image: Tensor) -> list[Tensor]:
        side = detail.shape[-1]
        odds = resized(odds, side)
        parts = [
            resized(self.narrow(state), side),
            detail,
            contrast(image, odds),
            (odds / 4).tanh(),
        ]
        state = self.mix(torch.cat(parts, 1))
        return [state, odds + 2 * self.correct(state)]


class Decoder(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.read = nn.Sequential(Conv(len(TAPS) * WIDTH, 64, 1), Conv(64, 64), Conv(64, 32, 1))
        self.details = nn.ModuleList([Conv(3, 8, 4, 2), Conv(8, 20, 4, 2), Conv(20, 32, 4, 2)])
        self.merge = nn.Sequential(Conv(64, 32), Conv(32, 32))
        self.first = nn.Conv2d(32, 1, 1)
        self.refiners = nn.ModuleList([Refine(32, 20, 16), Refine(16, 8, 8)])

    def forward(self, image: Tensor, patches: Tensor) -> list[Tensor]:
        """Gives log odds at three resolutions, the finest last."""
        details = [image]
        for layer in self.details:
            details.append(layer(details[-1]))
        meaning = self.read(patches.unflatten(1, (GRID, GRID)).permute(0, 3, 1, 2))
        state = self.merge(torch.cat([resized(meaning, 2 * GRID), details.pop()], 1))
        masks = [3 * self.first(state)]
        for refine, cell in zip(self.refiners, (4, 2), strict=True):
            state, odds = refine(state, masks[-1], details.pop(), F.avg_pool2d(image, cell))
            masks.append(odds)
        return masks


def patches_of(taps: list[Tensor]) -> Tensor:
    return torch.cat([F.layer_norm(tap[:, 1:], (WIDTH,)) for tap in taps], 2)


def inputs_of(views: list[View]) -> tuple[Tensor, Tensor]:
    taps = torch.stack([view.taps for view in views]).float()
    return to_image(torch.stack([view.pixels for view in views])), patches_of(list(taps.unbind(1)))


def mask_loss(masks: list[Tensor], labels: Tensor, distrust: bool) -> Tensor:
    losses = torch.zeros(len(labels))
    for odds, weight in zip(masks, (0.3, 0.3, 1), strict=True):
        wanted = F.avg_pool2d(labels, SIDE // odds.shape[-1])
        errors = F.binary_cross_entropy_with_logits(odds, wanted, reduction="none")
        losses = losses + weight * errors.mean((1, 2, 3))
    # A label that stays far from the mask is more often wrong than hard.
    return (losses + 0.25).log().mean() / 3 if distrust else losses.mean()


def train_decoder(decoder: Decoder, views: list[View]) -> None:
    trusted = [v for v in views if not v.photo or grayness(v.mask.numpy()) < GRAYEST_LABEL]
    # One photographer's floor is soon learned.
    floors = [
        view.photo.photographer if view.photo and not view.is_retake else "" for view in trusted
    ]
    counts = Counter(floors)
    weights = [min(1, 20 / counts[floor]) ** 0.7 if floor else 0.6 for floor in floors]

    def batch_loss(step: int) -> Tensor:
        batch = random.choices(trusted, weights, k=BATCH)
        image, patches = inputs_of(batch)
        labels = (torch.stack([view.mask for view in batch])[:, None] / 127.5 - 0.5).clamp(0, 1)
        # The tokens are fixed, but other dyes still keep the decoder from learning photos by heart.
        image = image[:, torch.randperm(3)].contiguous(memory_format=torch.channels_last)
        patches = F.dropout1d(patches.transpose(1, 2), 0.2).transpose(1, 2)
        return mask_loss(decoder(image, patches), labels, distrust=step > 150)

    fit(decoder, batch_loss, 0.025)
