"""Runs the backbone once over every view, and keeps the result on disk."""

import random
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch import Tensor

from backbone import Backbone, to_image
from photos import Photo, grayness
from views import CRISP, as_taken, bare_floor, retake

SHARD = 32
RETAKES = 945
HARD_RETAKES = 1344
BARE_FLOORS = 96


@dataclass(frozen=True)
class Shot:
    photo: Photo | None
    is_retake: bool = False
    is_hard: bool = False


@dataclass(frozen=True)
class View:
    photo: Photo | None
    is_retake: bool
    pixels: Tensor
    mask: Tensor
    summary: Tensor
    taps: Tensor


def evenly(photos: list[Photo]) -> list[Photo]:
    """The training part, with everyone's first photo, then everyone's second, and so on."""
    taken: Counter[str] = Counter()

    def turn(photo: Photo) -> int:
        taken[photo.photographer] += 1
        return taken[photo.photographer]

    return sorted((photo for photo in photos if photo.split == "train"), key=turn)


def plan(photos: list[Photo]) -> list[list[Shot]]:
    crisp = [photo for photo in photos if grayness(photo.mask()) < CRISP]
    shots = [
        *[Shot(None)] * BARE_FLOORS,
        *[Shot(photo) for photo in photos],
        *[Shot(photo, is_retake=True) for photo in crisp[:RETAKES]],
        *[Shot(photo, is_retake=True, is_hard=True) for photo in evenly(crisp)[:HARD_RETAKES]],
    ]
    return [shots[at : at + SHARD] for at in range(0, len(shots), SHARD)]


def write_shard(backbone: Backbone, photos: list[Photo], file: Path, shots: list[Shot]) -> None:
    chance = random.Random(file.name)
    scenes = [
        bare_floor(photos, chance)
        if shot.photo is None
        else retake(
            shot.photo, evenly(photos)[:1200] if shot.is_hard else photos, chance, shot.is_hard
        )
        if shot.is_retake
        else as_taken(shot.photo, chance)
        for shot in shots
    ]
    pixels, masks = (torch.from_numpy(np.stack(part)) for part in zip(*scenes, strict=True))
    with torch.autocast("cpu", torch.bfloat16):
        outputs = [backbone(to_image(batch)) for batch in pixels.split(8)]
    summaries = torch.cat([summary for summary, _ in outputs])
    taps = torch.cat([torch.stack(taps, 1) for _, taps in outputs]).half()
    torch.save((pixels, masks, summaries, taps), file.with_suffix(".part"))
    file.with_suffix(".part").rename(file)


def shards_in(folder: Path, photos: list[Photo]) -> list[tuple[Path, list[Shot]]]:
    return [(folder / f"views-{at:03}.pt", shots) for at, shots in enumerate(plan(photos))]


def write_views(backbone: Backbone, folder: Path, photos: list[Photo]) -> None:
    for file, shots in shards_in(folder, photos):
        if not file.exists():
            write_shard(backbone, photos, file, shots)


def read_views(folder: Path, photos: list[Photo]) -> list[View]:
    return [
        View(shot.photo, shot.is_retake, *tensors)
        for file, shots in shards_in(folder, photos)
        for shot, *tensors in zip(shots, *torch.load(file, mmap=True), strict=True)
    ]
