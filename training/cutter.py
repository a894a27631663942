"""A model with no weights, so that a cut-out's pixel work runs in native code on phones."""

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from masks import MASK_SIDE, nearby_mean

WIDTH, HEIGHT = 768, 960
SETTINGS = (12, 4, 4, MASK_SIDE**2)
# The colors around an edge are compared at this fraction of the tile's size.
COARSE = 8
# Beyond these log odds the mask is final. Within them, colors place the edge.
CERTAIN = 3.5
COLOR_WEIGHT = 1.2
# Moves the edge a little inward: a lost thread shows less than a rim of floor.
INSET = 0.6
SHARPNESS = 0.7

# Made ahead, since the converter would build them with operators that phones lack.
STEPS = torch.arange(HEIGHT).float()
CHANNEL_SUM = torch.ones(1, 3)
ADD_ALPHA = torch.eye(4, 3), torch.tensor([0, 0, 0, 255.0])


def in_rgb(pixels: Tensor, picker: Tensor) -> Tensor:
    """Turns rows of four bytes, in any order, into one image with colors up to 255."""
    height, width, _ = pixels.shape
    return F.linear(pixels.float().view(-1, 4), picker.view(3, 4)).view(1, height, width, 3)


def stretcher(start: Tensor, length: Tensor, count: int) -> tuple[Tensor, Tensor]:
    """The matrix that resamples the mask along one axis, and which samples lie in the photo."""
    places = start + length * ((STEPS[:count] + 0.5) / count)[:, None]
    cells = (places * MASK_SIDE - 0.5).clamp(0, MASK_SIDE - 1)
    inside = ((0.5 - (places - 0.5).abs()) * count / length - 1).clamp(0, 1)
    return (1 - (cells - STEPS[:MASK_SIDE]).abs()).relu(), inside


def over_tile(mask: Tensor, window: Tensor, shrink: int) -> tuple[Tensor, Tensor]:
    across, inside_across = stretcher(window[0:1], window[2:3], WIDTH // shrink)
    down, inside_down = stretcher(window[1:2], window[3:4], HEIGHT // shrink)
    return down @ (mask @ across.T), inside_down * inside_across.T


def color_vote(image: Tensor, odds: Tensor, inside: Tensor) -> Tensor:
    """From -1 for the nearby floor's color to 1 for the garment's, and 0 where they are alike."""
    small = F.avg_pool2d(image.permute(0, 3, 1, 2), COARSE)
    garment, floor = (
        nearby_mean(small, ((side * odds - 1.5).clamp(0, 1) * inside)[None, None], 2)
        for side in (1, -1)
    )
    apart = garment - floor
    slope = 2 * apart / (apart.square().sum(1, keepdim=True) + 25**2)
    offset = (slope * (garment + floor) / 2).sum(1, keepdim=True)
    slope, offset = (
        F.interpolate(part, (HEIGHT, WIDTH), mode="bilinear").permute(0, 2, 3, 1)
        for part in (slope, offset)
    )
    return (F.linear(image * slope, CHANNEL_SUM) - offset).view(HEIGHT, WIDTH).clamp(-1, 1)


class Cutter(nn.Module):
    def forward(self, pixels: Tensor, settings: Tensor) -> Tensor:
        """Gives premultiplied RGBA. src/domain/recognition/cutOut.ts lays out the settings."""
        picker, window, backdrop, mask = settings.split(SETTINGS)
        mask = mask.view(MASK_SIDE, MASK_SIDE)
        image = in_rgb(pixels, picker)
        odds, inside = over_tile(mask, window, 1)
        vote = color_vote(image, *over_tile(mask, window, COARSE))
        odds = odds + COLOR_WEIGHT * vote * (CERTAIN - odds.abs()).clamp(0, 1)
        opacity = (((odds - INSET) * SHARPNESS + 0.5).clamp(0, 1) * inside).view(-1, 1)
        opaque = F.linear(image.view(-1, 3), *ADD_ALPHA)
        tile = (opaque - backdrop) * opacity + (backdrop + 0.5)
        return tile.view(HEIGHT, WIDTH, 4).to(torch.uint8)
