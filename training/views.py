"""What training sees: each photo as taken, retakes of it on other floors, and bare floors."""

import random
from typing import Any

import cv2
import numpy as np
from numpy.typing import NDArray

from photos import Bytes, Photo, grayness

SIDE = 208
CRISP = 0.1


def stretched(image: NDArray[Any], turns: int = 0, smooth: bool = True) -> Bytes:
    """Android shrinks without smoothing."""
    method = cv2.INTER_AREA if smooth else cv2.INTER_LINEAR
    small = cv2.resize(image, (SIDE, SIDE), interpolation=method)
    return np.ascontiguousarray(np.rot90(small, turns).clip(0, 255), np.uint8)


def as_taken(photo: Photo, chance: random.Random) -> tuple[Bytes, Bytes]:
    turns = chance.choice([1, 3]) if photo.split == "train" and chance.random() < 0.1 else 0
    pixels = stretched(photo.pixels(), turns, smooth=chance.random() < 0.7)
    return pixels, stretched(photo.mask(), turns)


def reframed(photo: Photo, chance: random.Random) -> tuple[Bytes, Bytes]:
    """The whole scene from another angle and distance, in other light and at times other dyes."""
    pixels, mask = stretched(photo.pixels()), stretched(photo.mask())
    center = (SIDE / 2, SIDE / 2)
    move = cv2.getRotationMatrix2D(center, chance.gauss(0, 7), chance.uniform(0.85, 1.12))
    move[:, 2] += np.array([chance.uniform(-8, 8) for _ in range(2)])
    turns = chance.choice([1, 1, 2, 3, 3]) if chance.random() < 0.2 else 0
    mirror = chance.choice([1, -1])
    scene, outline = (
        cv2.warpAffine(one, move, (SIDE, SIDE), borderMode=cv2.BORDER_REPLICATE)[:, ::mirror]
        for one in (pixels, mask)
    )
    dye = chance.sample(range(3), 3) if chance.random() < 0.15 else [0, 1, 2]
    light = chance.uniform(0.8, 1.25) * uneven_light(SIDE, SIDE, chance)
    return stretched(scene[..., dye] * light, turns), stretched(outline, turns)


def floor(photos: list[Photo], width: int, height: int, chance: random.Random) -> Bytes:
    """A bare strip of some photo's edge, mirrored until it fills the size."""
    while True:
        photo = chance.choice(photos)
        pixels, mask = photo.pixels(), photo.mask()
        if grayness(mask) > CRISP:
            continue
        mask = np.asarray(cv2.resize(mask, pixels.shape[1::-1]), np.uint8)
        depths = [int(np.argmax(np.rot90(mask, turns).max(1) > 30)) - 6 for turns in range(4)]
        if max(depths) >= 45:
            strip = np.rot90(pixels, int(np.argmax(depths)))[: max(depths)]
            filled = np.pad(strip, ((0, 448), (0, 448), (0, 0)), "symmetric")[:448, :448]
            return np.rot90(filled, chance.randrange(4))[:height, :width].copy()


def busy_floor(photos: list[Photo], width: int, height: int, chance: random.Random) -> Bytes:
    """Floors are few, so this also spreads out some garment's fabric, and dyes and joins floors."""

    def one() -> Bytes:
        if chance.random() < 0.3:
            pixels = chance.choice(photos).pixels()
            y, x = (edge // 2 for edge in pixels.shape[:2])
            patch = pixels[y - 50 : y + 50, x - 40 : x + 40]
        else:
            patch = floor(photos, 448, 448, chance)
        pose = cv2.getRotationMatrix2D((40, 40), chance.uniform(0, 360), chance.uniform(0.8, 2.2))
        spread = cv2.warpAffine(patch, pose, (width, height), borderMode=cv2.BORDER_REFLECT)
        dye = chance.sample(range(3), 3) if chance.random() < 0.4 else [0, 1, 2]
        return np.asarray(spread[..., dye], np.uint8)

    ground = one()
    if chance.random() < 0.4:
        turns, depth = chance.randrange(4), chance.randint(25, 130)
        np.rot90(ground, turns)[:depth] = np.rot90(one(), turns)[:depth]
    return ground


def uneven_light(width: int, height: int, chance: random.Random) -> NDArray[Any]:
    """Soft patches of light, at times with the hard shadow of whoever holds the phone."""
    noise = np.array([[chance.gauss(0, 1) for _ in range(4)] for _ in range(4)], np.float32)
    field = cv2.resize(noise, (width, height), interpolation=cv2.INTER_CUBIC)[..., None]
    shadow = chance.uniform(0.2, 0.5) if chance.random() < 0.3 else 0
    return np.exp(0.12 * field) * (1 - shadow * ((field - 0.6) * 8).clip(0, 1))


def retake(
    photo: Photo, others: list[Photo], chance: random.Random, is_hard: bool
) -> tuple[Bytes, Bytes]:
    """The garment moved, tilted and re-lit on another floor, at times one of its own color."""
    pixels = photo.pixels()
    height, width = pixels.shape[:2]
    scale = chance.uniform(0.55, 0.9) if chance.random() < 0.35 else chance.uniform(0.9, 1.15)
    move = cv2.getRotationMatrix2D((width / 2, height / 2), chance.uniform(-15, 15), scale)
    move[:, 2] += [chance.uniform(-0.06, 0.06) * edge for edge in (width, height)]
    garment = cv2.warpAffine(pixels, move, (width, height), borderMode=cv2.BORDER_REPLICATE)
    mask = cv2.warpAffine(cv2.resize(photo.mask(), (width, height)), move, (width, height))
    alpha = (mask[..., None].astype(np.float32) / 127.5 - 0.6).clip(0, 1)

    ground = (busy_floor if is_hard else floor)(others, width, height, chance).astype(np.float32)
    style = chance.random()
    if style < 0.12 and not is_hard:
        ground[:] = chance.choice([255, chance.uniform(200, 255)])
    elif style < 0.35:
        own_color = (garment * alpha).sum((0, 1)) / alpha.sum()
        ground += (own_color - ground.mean((0, 1))) * chance.uniform(0.6, 0.9)
    offset = (chance.randint(-7, 7), chance.randint(-3, 9))
    shadow = np.roll(cv2.blur(alpha, (13, 13)), offset[::-1], (0, 1))[..., None]
    ground *= 1 - shadow * chance.uniform(0, 0.5)

    warmth = chance.uniform(-0.08, 0.08)
    light = chance.uniform(0.75, 1.25) * np.array([1 + warmth, 1, 1 - warmth], np.float32)
    scene = (ground + (garment - ground) * alpha) * light
    if is_hard:
        scene *= uneven_light(width, height, chance)
    turns = chance.choice([1, 2, 3]) if chance.random() < 0.2 else 0
    return stretched(scene, turns), stretched(alpha[..., 0] * 255, turns)


def bare_floor(others: list[Photo], chance: random.Random) -> tuple[Bytes, Bytes]:
    edge = chance.randint(120, 448)
    return stretched(floor(others, edge, edge, chance)), np.zeros((SIDE, SIDE), np.uint8)
