"""Has SigLIP label patterns, into labels/patterns.csv. The recipe only reads that file."""

import argparse
from pathlib import Path

import numpy as np
import torch
import torch.nn.functional as F
from PIL import Image
from torch import Tensor
from transformers import AutoTokenizer, SiglipModel

from photos import LABELS, Photo, grayness, read_photos

NAME = "google/siglip-base-patch16-224"
SIDE = 176
PHRASES = {
    "plain": ["a plain {}", "a solid color {} with no pattern"],
    "striped": ["a striped {}", "a {} with stripes"],
    "checked": ["a plaid {}", "a checkered {}"],
    "floral": ["a floral {}", "a {} with a flower pattern"],
    "print": ["a {} with a graphic print", "a {} with an all-over print", "a {} with lettering"],
}
NOUNS = {"longsleeve": "top", "undershirt": "tank top", "outwear": "jacket"}
# How soon each kind's turn comes. Stripes, checks and flowers are rare outside the first few.
SHARES = {
    **{"shirt": 3.0, "dress": 3.0, "blouse": 3.0, "polo": 2.0, "skirt": 2.0, "top": 2.0},
    **{"longsleeve": 1.6, "shorts": 1.2, "t-shirt": 1.0, "undershirt": 1.0, "blazer": 1.0},
    **{"hoodie": 1.0, "outwear": 0.8, "pants": 0.5},
}
# Added to each pattern's logit. Chosen on the tune part.
LEANINGS = {"plain": 0.0, "striped": -2.0, "checked": -0.5, "floral": -2.2, "print": -0.4}
# A pattern within this much of the best logit is acceptable too.
CLOSE_CALL = 0.7


def close_up(photo: Photo) -> Tensor:
    """The garment without its floor, whose own pattern would mislead."""
    image, mask = Image.fromarray(photo.pixels()), photo.mask()
    if grayness(mask) < 0.25:
        solid = Image.fromarray((mask > 100).astype(np.uint8) * 255).resize(image.size)
        white = Image.new("RGB", image.size, "white")
        image = Image.composite(image, white, solid).crop(solid.getbbox())
    return torch.from_numpy(np.array(image.resize((SIDE, SIDE)))).permute(2, 0, 1) / 127.5 - 1


def embed_photo(model: SiglipModel, photo: Photo) -> Tensor:
    output = model.vision_model(close_up(photo)[None], interpolate_pos_encoding=True)
    return F.normalize(output.pooler_output)[0]


def embed_phrases(model: SiglipModel, kind: str) -> Tensor:
    texts = [one.format(NOUNS.get(kind, kind)) for some in PHRASES.values() for one in some]
    tokenizer = AutoTokenizer.from_pretrained(NAME)
    tokens = tokenizer(texts, padding="max_length", return_tensors="pt").input_ids
    return F.normalize(model.text_model(tokens).pooler_output) * model.logit_scale.exp()


def patterns_of(photo: Tensor, phrases: Tensor) -> str:
    groups = (phrases @ photo).split([len(some) for some in PHRASES.values()])
    logits = {
        name: float(group.max()) + LEANINGS[name]
        for name, group in zip(PHRASES, groups, strict=True)
    }
    ranked = sorted(logits, key=lambda name: -logits[name])
    return "|".join(name for name in ranked if logits[name] > logits[ranked[0]] - CLOSE_CALL)


@torch.no_grad()
def label(data: Path, count: int) -> None:
    photos = [photo for photo in read_photos(data) if photo.kind in SHARES]
    photos.sort(key=lambda photo: int(photo.id, 16) / SHARES[photo.kind])
    model = SiglipModel.from_pretrained(NAME).eval()
    phrases = {kind: embed_phrases(model, kind) for kind in SHARES}
    rows = [
        f"{photo.id},{patterns_of(embed_photo(model, photo), phrases[photo.kind])}\n"
        for photo in photos[:count]
    ]
    (LABELS / "patterns.csv").write_text("".join(["id,patterns\n", *sorted(rows)]))


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, required=True, help="the folder of labelled photos")
    parser.add_argument("--count", type=int, default=832, help="how many photos to label")
    label(**vars(parser.parse_args()))
