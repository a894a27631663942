"""The labelled photos, and their split by photographer."""

import csv
import hashlib
from collections import Counter
from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image

from names import DATA_SET_KINDS

Bytes = NDArray[np.uint8]
LABELS = Path(__file__).with_name("labels")


@dataclass(frozen=True)
class Photo:
    folder: Path
    id: str
    photographer: str
    kind: str
    # The model's labels that it may have.
    kinds: tuple[str, ...]
    colors: tuple[str, ...]
    split: str

    def pixels(self) -> Bytes:
        return np.array(Image.open(self.folder / "photos" / f"{self.id}.jpg").convert("RGB"))

    def mask(self) -> Bytes:
        return np.array(Image.open(self.folder / "masks" / f"{self.id}.png").convert("L"))


def split_of(photographer: str, photo_count: int) -> str:
    """Prolific photographers always train: one of them would swamp a held-out part."""
    if photo_count > 50:
        return "train"
    bucket = hashlib.sha256(photographer.encode()).digest()[0]
    return "test" if bucket < 54 else "tune" if bucket < 90 else "train"


def read_rows(file: Path) -> list[dict[str, str]]:
    with file.open(newline="") as lines:
        return list(csv.DictReader(lines))


def kinds_of(row: dict[str, str], finer: str) -> tuple[str, ...]:
    named = row["shoe_type"] or finer
    return tuple(named.split("|") if named else DATA_SET_KINDS[row["kind"]])


def read_photos(folder: Path) -> list[Photo]:
    """Leaves out the test part, so that nothing here can learn from it."""
    rows = sorted(read_rows(folder / "labels.csv"), key=lambda row: row["id"])
    more_colors = {row["id"]: row["colors"] for row in read_rows(LABELS / "colors.csv")}
    finer = {row["id"]: row["kind"] for row in read_rows(LABELS / "finer-kinds.csv")}
    counts = Counter(row["photographer"] for row in rows)
    photos = [
        Photo(
            folder,
            row["id"],
            row["photographer"],
            row["kind"],
            kinds_of(row, finer.get(row["id"], "")),
            tuple(filter(None, (row["colors"] or more_colors.get(row["id"], "")).split("|"))),
            split_of(row["photographer"], counts[row["photographer"]]),
        )
        for row in rows
    ]
    return [photo for photo in photos if photo.split != "test"]


def grayness(mask: Bytes) -> float:
    """Undecided pixels for each solid one. The labelling model's bad masks have many."""
    solid = int((mask > 215).sum())
    return (int((mask > 40).sum()) - solid) / solid if solid > 0.03 * mask.size else 9.0
