"""Garments in made-up strong colors. Our photos lack some, such as rust."""

import colorsys
import random

import torch
from torch import Tensor

from names import COLORS

# The degrees of hue at which each name starts and ends. They overlap: only real labels choose.
HUES = {
    "red": (335, 20),
    "brown": (0, 50),
    "orange": (8, 45),
    "yellow": (35, 70),
    "green": (52, 190),
    "blue": (165, 265),
    "purple": (245, 340),
    "pink": (295, 10),
}


def random_dye() -> tuple[tuple[float, ...], list[float]]:
    """Its red, green and blue, and the names that it allows."""
    hue = random.uniform(0, 360)
    names = [name for name, (low, high) in HUES.items() if (hue - low) % 360 <= (high - low) % 360]
    dye = colorsys.hsv_to_rgb(hue / 360, random.uniform(0.55, 0.95), random.uniform(0.4, 0.9))
    return dye, [float(name in names) for name in COLORS]


def dyed(colors: Tensor, masks: Tensor) -> tuple[Tensor, Tensor]:
    """Takes rows of colors from -1 to 1, and keeps their shading and their floors."""
    dyes, allowed = map(torch.tensor, zip(*(random_dye() for _ in colors), strict=True))
    shares, gray = masks[..., None], colors.mean(2, keepdim=True) + 1.1
    usual = ((gray * shares).sum(1, keepdim=True) + 1e-3) / (shares.sum(1, keepdim=True) + 1e-3)
    fabric = (2 * dyes[:, None] * (gray / usual).clamp(0.75, 1.25) - 1).clamp(max=1)
    return colors.lerp(fabric, shares), allowed
