"""Fits each head to the labels that there are for it."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

import torch
from torch import Tensor, nn

from backbone import Backbone
from features import View
from heads import ColorHead, Gate, fit_classifier, fit_colors, fit_look, fit_shape
from masks import Decoder, inputs_of
from names import COLORS, LEARNED_KINDS, PATTERNS
from network import LOOK_LENGTH, SHAPE_LENGTH, Garment, Heads, garment_in
from photos import LABELS, Photo, read_rows


class Seen(NamedTuple):
    """One row for each view of a garment."""

    photos: list[Photo]
    is_retake: list[bool]
    garments: Garment

    def labelled(
        self, names: list[str], labels_of: Callable[[Photo], Sequence[str]], retakes: bool = True
    ) -> tuple[Garment, Tensor]:
        """The rows that have a label, and the names that each allows."""
        allowed = torch.tensor([[name in labels_of(one) for name in names] for one in self.photos])
        rows = allowed.any(1) & torch.tensor([retakes or not one for one in self.is_retake])
        return Garment(*(part[rows] for part in self.garments)), allowed[rows].float()


def see_garments(decoder: Decoder, views: list[View]) -> Seen:
    views = [view for view in views if view.photo]
    batches = []
    for at in range(0, len(views), 8):
        image, patches = inputs_of(views[at : at + 8])
        summary = torch.stack([view.summary for view in views[at : at + 8]])
        batches.append(garment_in(image, summary, patches, decoder(image, patches)[-1].sigmoid()))
    return Seen(
        [view.photo for view in views if view.photo],
        [view.is_retake for view in views],
        Garment(*(torch.cat(parts) for parts in zip(*batches, strict=True))),
    )


def column(file: str, name: str) -> dict[str, list[str]]:
    return {row["id"]: row[name].split("|") for row in read_rows(LABELS / file)}


def kind_head(seen: Seen) -> nn.Module:
    garments, allowed = seen.labelled(LEARNED_KINDS, lambda photo: photo.kinds)
    return fit_classifier(garments.for_kind(), allowed, decay=0.005)


def color_head(seen: Seen) -> ColorHead:
    # A retake's floor is lit unlike its garment, which would teach the head to misjudge the light.
    garments, allowed = seen.labelled(COLORS, lambda photo: photo.colors, retakes=False)
    return fit_colors(garments.colors, garments.shares, garments.for_color(), allowed)


def pattern_head(seen: Seen) -> nn.Module:
    patterns = column("patterns.csv", "patterns")
    garments, allowed = seen.labelled(PATTERNS, lambda photo: patterns.get(photo.id, []))
    return fit_classifier(garments.fabric, allowed, decay=0.04)


def look_head(seen: Seen, colors: ColorHead) -> nn.Module:
    batches = zip(seen.garments.colors.split(64), seen.garments.shares.split(64), strict=True)
    looks = seen.garments.for_look(torch.cat([colors.votes(*batch) for batch in batches]))
    first_row = {one.id: at for at, one in enumerate(seen.photos) if not seen.is_retake[at]}
    retakes = [at for at, is_retake in enumerate(seen.is_retake) if is_retake]
    firsts = [first_row[seen.photos[at].id] for at in retakes]
    return fit_look(looks, looks[firsts], looks[retakes], LOOK_LENGTH)


def fit_heads(backbone: Backbone, seen: Seen) -> Heads:
    gate, colors = Gate(backbone.vit.head), color_head(seen)
    shape = fit_shape(gate, seen.garments.summary, SHAPE_LENGTH)
    return Heads(gate, kind_head(seen), colors, pattern_head(seen), look_head(seen, colors), shape)
