"""Names a kind from the garment's proportions, which the backbone all but ignores."""

import math

import cv2
import numpy as np
import torch
import torch.nn.functional as F
from torch import Tensor, nn

from fitting import Conv, fit
from masks import MASK_SIDE
from names import DATA_SET_KINDS
from outline import box_of
from photos import Photo

SIDE = 56
MARGIN = 1.12
BATCH = 48
PLACES = ((torch.arange(SIDE) + 0.5) / SIDE - 0.5)[:, None]
CELLS = (torch.arange(MASK_SIDE) + 0.5) / MASK_SIDE


def close_up(gray: Tensor, mask: Tensor, aspect: Tensor) -> Tensor:
    """The mask, and the shading within it, framed tightly and in their true proportions."""
    left, top, width, height = (part[:, None, None, None] for part in box_of(mask))
    aspect = aspect[:, None, None, None]
    edge = MARGIN * torch.maximum(width * aspect, height).clamp(min=0.1)

    def sampler(center: Tensor, length: Tensor) -> Tensor:
        reach = (length / SIDE).clamp(min=1 / MASK_SIDE)
        return (1 - (center + PLACES * length - CELLS).abs() / reach).relu() / (reach * MASK_SIDE)

    area = mask.mean((2, 3), keepdim=True) + 1e-4
    shading = gray - (gray * mask).mean((2, 3), keepdim=True) / area
    depth = (shading.abs() * mask).mean((2, 3), keepdim=True) / area + 0.03
    layers = mask, (shading / depth / 3).tanh() * mask
    down, across = sampler(top + height / 2, edge), sampler(left + width / 2, edge / aspect)
    return torch.cat([down @ layer @ across.transpose(2, 3) for layer in layers], 1)


class Silhouette(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.layers = nn.Sequential(
            *[Conv(2, 16, 4, 2), Conv(16, 32, 4, 2), Conv(32, 32)],
            *[Conv(32, 64, 4, 2), Conv(64, 64), Conv(64, 96, 3, 2), Conv(96, 96)],
        )
        self.kinds = nn.Linear(96, len(DATA_SET_KINDS))

    def forward(self, close: Tensor) -> Tensor:
        logits: Tensor = self.kinds(self.layers(close).mean((2, 3)))
        return logits


def close_up_of(photo: Photo) -> Tensor:
    pixels = photo.pixels()
    gray, mask = (
        torch.from_numpy(cv2.resize(one, (MASK_SIDE,) * 2, interpolation=cv2.INTER_AREA))
        for one in (pixels.mean(2, dtype=np.float32) / 127.5, photo.mask().astype(np.float32))
    )
    solid = ((mask - 70) / 80).clamp(0, 1)
    aspect = torch.tensor([pixels.shape[1] / pixels.shape[0]])
    return close_up(gray[None, None], solid[None, None], aspect)[0]


def varied(close: Tensor) -> Tensor:
    """Tilts, mirrors and bends each garment, at times lays it sideways, and varies its shading."""
    count = len(close)
    turns = (torch.rand(count) < 0.15) * torch.randint(1, 4, (count,))
    angle = 0.12 * torch.randn(count) + turns * math.pi / 2
    mirror = torch.randn(count).sign()
    rows = [angle.cos() * mirror, -angle.sin(), angle.sin() * mirror, angle.cos()]
    pose = F.pad(torch.stack(rows, 1).view(-1, 2, 2), (0, 1)) + 0.035 * torch.randn(count, 2, 3)
    bend = F.interpolate(0.04 * torch.randn(count, 2, 4, 4), SIDE, mode="bilinear")
    grid = F.affine_grid(pose, list(close.shape), False) + bend.permute(0, 2, 3, 1)
    close = F.grid_sample(close, grid, align_corners=False)
    close[:, 1] *= (0.9 + 0.4 * torch.randn(count, 1, 1)).relu()
    return close.contiguous(memory_format=torch.channels_last)


def train_silhouette(network: Silhouette, photos: list[Photo]) -> None:
    close_ups = torch.stack([close_up_of(photo) for photo in photos])
    kinds = torch.tensor([list(DATA_SET_KINDS).index(photo.kind) for photo in photos])
    weights = kinds.bincount()[kinds].clamp(min=100) ** -0.3

    def batch_loss(_: int) -> Tensor:
        batch = torch.multinomial(weights, BATCH)
        return F.cross_entropy(network(varied(close_ups[batch])), kinds[batch], label_smoothing=0.1)

    fit(network, batch_loss, 0.03)
