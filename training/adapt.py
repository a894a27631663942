"""Teaches the backbone our garments and their outlines, while it keeps what ImageNet taught it."""

import copy
import math
import random
from collections import Counter

import numpy as np
import torch
import torch.nn.functional as F
from torch import Tensor, nn

from backbone import GRID, TAPS, WIDTH, Backbone, to_image
from masks import GRAYEST_LABEL, patches_of
from names import LEARNED_KINDS
from photos import Bytes, Photo, grayness
from views import CRISP, SIDE, busy_floor, reframed, retake, stretched

STEPS, BATCH = 1200, 16
RATE, HEAD_RATE, RATE_PER_BLOCK = 1.5e-4, 1e-3, 0.85
FROZEN_BLOCKS = 2
# Most steps see half of the patches, which doubles their speed.
HALVED_SHARE = 0.75
# Each batch ends with scenes of no garment. They and a few garments are held to the old summary,
# on which the gate's knowledge of bags and accessories rests.
ODDITIES, HELD = 2, 6
HOLD_WEIGHT, MASK_WEIGHT, SMOOTHING = 3.0, 2.0, 0.05
CELLS = 4


class Scenes:
    """An endless supply of new views, fair to rare kinds and to photographers with few photos."""

    def __init__(self, photos: list[Photo]) -> None:
        self.photos, self.chance = photos, random.Random(0)
        self.grayness = {photo.id: grayness(photo.mask()) for photo in photos}
        self.crisp = [photo for photo in photos if self.grayness[photo.id] < CRISP]
        kinds = Counter(photo.kind for photo in photos)
        owners = Counter(photo.photographer for photo in photos)
        self.weights = [
            max(kinds[photo.kind], 100) ** -0.3 * max(owners[photo.photographer], 20) ** -0.3
            for photo in photos
        ]

    def of(self, photo: Photo) -> tuple[Bytes, Bytes]:
        if self.grayness[photo.id] < CRISP and self.chance.random() < 0.4:
            return retake(photo, self.crisp, self.chance, self.chance.random() < 0.6)
        return reframed(photo, self.chance)

    def oddity(self) -> Bytes:
        if self.chance.random() < 0.3:
            return busy_floor(self.crisp, SIDE, SIDE, self.chance)
        first, second = (self.of(self.chance.choice(self.photos))[0] for _ in range(2))
        top, left = (self.chance.randrange(SIDE // 2) for _ in range(2))
        share = self.chance.random()
        return stretched((first * share + np.rot90(second) * (1 - share))[top:, left:])

    def batch(self) -> tuple[Tensor, Tensor, Tensor, Tensor]:
        """Pixels; and for the garments among them masks, which to trust, and the allowed kinds."""
        chosen = self.chance.choices(self.photos, self.weights, k=BATCH)
        pixels, masks = zip(*map(self.of, chosen), strict=True)
        return (
            torch.from_numpy(np.stack([*pixels, *(self.oddity() for _ in range(ODDITIES))])),
            (torch.from_numpy(np.stack(masks))[:, None] / 127.5 - 0.5).clamp(0, 1),
            torch.tensor([self.grayness[photo.id] < GRAYEST_LABEL for photo in chosen]),
            torch.tensor([[kind in photo.kinds for kind in LEARNED_KINDS] for photo in chosen]),
        )


class Lesson(nn.Module):
    """The loss, with two heads that serve only here."""

    def __init__(self, backbone: Backbone) -> None:
        super().__init__()
        self.backbone, self.original = backbone, copy.deepcopy(backbone)
        self.kinds = nn.Linear(2 * WIDTH, len(LEARNED_KINDS))
        self.cells = nn.Linear(len(TAPS) * WIDTH, CELLS**2)
        nn.init.zeros_(self.kinds.weight)
        nn.init.zeros_(self.cells.weight)

    def forward(self, scenes: Scenes, is_halved: bool) -> Tensor:
        pixels, masks, trusted, allowed = scenes.batch()
        cells = F.pixel_unshuffle(F.avg_pool2d(masks, 16 // CELLS), CELLS).flatten(2).mT
        order = torch.rand(len(pixels), GRID**2)
        order[:BATCH] += 0.3 * cells.amax(2)
        kept = order.topk(GRID**2 // (2 if is_halved else 1)).indices[..., None]
        with torch.autocast("cpu", torch.bfloat16):
            tokens = self.backbone.embed(to_image(pixels))
            tokens = tokens.take_along_dim(F.pad(kept + 1, (0, 0, 1, 0)), 1)
            summary, taps = self.backbone.read(tokens)
            before = self.original.read(tokens[-HELD:])[0]

        patches = patches_of(taps)[:BATCH]
        odds = self.cells(patches)
        wanted = cells.take_along_dim(kept[:BATCH], 1)
        weights = odds.detach().sigmoid().mean(2, keepdim=True).square() + 1e-4
        fabric = (weights * patches[..., -WIDTH:]).sum(1) / weights.sum(1)
        features = torch.cat([F.layer_norm(summary[:BATCH], (WIDTH,)) / 2, fabric], 1)
        kinds = self.kinds(features).log_softmax(1)
        return torch.stack(
            [
                -(kinds + allowed.log()).logsumexp(1).mean() - SMOOTHING * kinds.mean(),
                MASK_WEIGHT * F.binary_cross_entropy_with_logits(odds[trusted], wanted[trusted]),
                HOLD_WEIGHT * F.mse_loss(summary[-HELD:], before) / before.square().mean(),
            ]
        )


def adapt(backbone: Backbone, photos: list[Photo]) -> None:
    scenes, lesson = Scenes(photos), Lesson(backbone)
    blocks = backbone.vit.blocks[FROZEN_BLOCKS:].requires_grad_(True)
    groups = [
        {"params": block.parameters(), "lr": RATE * RATE_PER_BLOCK**depth}
        for depth, block in enumerate(reversed(blocks))
    ]
    heads = {"params": [*lesson.kinds.parameters(), *lesson.cells.parameters()], "lr": HEAD_RATE}
    optimizer = torch.optim.Adam([*groups, heads], fused=True)
    schedule = torch.optim.lr_scheduler.LambdaLR(
        optimizer, lambda step: min((step + 1) / 60, math.cos(math.pi / 2 * step / STEPS) ** 1.5)
    )
    totals = torch.zeros(3)
    for step in range(1, STEPS + 1):
        losses = lesson(scenes, step < HALVED_SHARE * STEPS)
        losses.sum().backward()
        nn.utils.clip_grad_norm_(blocks.parameters(), 1.0)
        optimizer.step()
        optimizer.zero_grad()
        schedule.step()
        totals += losses.detach()
        if step % 50 == 0:
            print(f"Backbone, step {step}: kind, mask and hold {totals / 50}", flush=True)
            totals.zero_()
