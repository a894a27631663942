"""The whole of garments.tflite, from a photo's bytes to one row of numbers."""

from typing import NamedTuple

import torch
import torch.nn.functional as F
from torch import Tensor, nn

from backbone import WIDTH, Backbone, to_image
from cutter import in_rgb
from heads import ColorHead, Gate
from masks import Decoder, patches_of
from names import DATA_SET_KINDS, LEARNED_KINDS
from outline import measures, without_specks
from silhouette import Silhouette, close_up

LOOK_LENGTH, SHAPE_LENGTH = 128, 96
# How much each of the two opinions on the kind counts.
BACKBONE_WEIGHT, SILHOUETTE_WEIGHT = 0.75, 0.6
LEAST_AREA = 0.02
FIRST_GROUPS = [
    next(at for at, kinds in enumerate(DATA_SET_KINDS.values()) if kind in kinds)
    for kind in LEARNED_KINDS
]
GROUP_OF_KIND = F.one_hot(torch.tensor(FIRST_GROUPS), len(DATA_SET_KINDS)).float()


class Garment(NamedTuple):
    """What the heads read, once the mask has told garment from floor."""

    summary: Tensor
    # The mean of the garment's patches at each tapped depth.
    fabric: Tensor
    colors: Tensor
    shares: Tensor

    def for_kind(self) -> Tensor:
        return torch.cat([self.summary, self.fabric[:, -WIDTH:]], 1)

    def for_color(self) -> Tensor:
        return self.fabric[:, : 2 * WIDTH]

    def for_look(self, votes: Tensor) -> Tensor:
        return torch.cat([self.fabric, (votes + 1e-3).sqrt()], 1)


def garment_in(image: Tensor, summary: Tensor, patches: Tensor, mask: Tensor) -> Garment:
    weights = F.avg_pool2d(mask, 8).flatten(1).square() + 1e-4
    fabric = ((weights / weights.sum(1, keepdim=True))[:, None] @ patches)[:, 0]
    colors = F.avg_pool2d(image, 4).flatten(2).transpose(1, 2)
    return Garment(summary, fabric, colors, F.avg_pool2d(mask, 2).flatten(1))


def silhouette_of(image: Tensor, mask: Tensor, aspect: Tensor) -> Tensor:
    return close_up(F.avg_pool2d(image, 2).mean(1, keepdim=True), mask, aspect)


def kind_odds(by_backbone: Tensor, by_silhouette: Tensor) -> Tensor:
    shape = F.linear(by_silhouette, GROUP_OF_KIND)
    return (BACKBONE_WEIGHT * by_backbone + SILHOUETTE_WEIGHT * shape).softmax(1)


class Heads(NamedTuple):
    gate: Gate
    kinds: nn.Module
    colors: ColorHead
    patterns: nn.Module
    look: nn.Module
    shape: nn.Module


class Network(nn.Module):
    def __init__(
        self, backbone: Backbone, decoder: Decoder, silhouette: Silhouette, heads: Heads
    ) -> None:
        super().__init__()
        self.backbone, self.decoder, self.silhouette = backbone, decoder, silhouette
        self.gate, self.kinds, self.colors, self.patterns, self.look, self.shape = heads

    def forward(self, pixels: Tensor, settings: Tensor) -> Tensor:
        """`readOutput` in src/domain/recognition/network.ts takes the row apart."""
        picker, aspect = settings.split((12, 1))
        image = to_image(in_rgb(pixels, picker))
        summary, taps = self.backbone(image)
        patches = patches_of(taps)
        odds = without_specks(self.decoder(image, patches)[-1])
        mask = odds.sigmoid()
        garment = garment_in(image, summary, patches, mask)
        learned, borrowed = self.gate(summary)
        shape = self.silhouette(silhouette_of(image, mask, aspect))
        votes = self.colors.votes(garment.colors, garment.shares)
        outline = measures(odds)
        # A bare bedspread can pass for a scarf, but gives an empty mask.
        present = 0.3 + 0.7 * (outline[:, :1] / LEAST_AREA).clamp(max=1)
        parts = [
            present * learned * kind_odds(self.kinds(garment.for_kind()), shape),
            present * borrowed,
            self.colors(votes, garment.for_color()).softmax(1),
            self.patterns(garment.fabric).softmax(1),
            self.look(garment.for_look(votes)),
            self.shape(summary),
            outline,
            odds.flatten(1),
        ]
        return torch.cat(parts, 1)
