"""The photos, their split by photographer, and the random views that training sees."""

import csv
import hashlib
import math
import random
from collections import Counter
from pathlib import Path

import numpy as np
import torch
import torch.nn.functional as F
from PIL import Image

# The order of the network's `kind` output. src/domain/recognition/network.ts repeats it.
KINDS = {
    "t-shirt": "top", "longsleeve": "top", "shirt": "top", "polo": "top", "undershirt": "top",
    "hoodie": "top", "top": "top", "blouse": "top", "pants": "bottom", "shorts": "bottom",
    "skirt": "bottom", "dress": "dress", "outwear": "outerwear", "blazer": "outerwear",
    "shoes": "shoes", "hat": "accessory", "body": "other", "other": "other",
}
CATEGORIES = list(dict.fromkeys(KINDS.values()))
KIND_TO_CATEGORY = F.one_hot(torch.tensor([CATEGORIES.index(c) for c in KINDS.values()])).float()
COLORS = ["black", "white", "gray", "beige", "brown", "red", "orange", "yellow", "green", "blue", "purple", "pink"]
# Photos are held at this multiple of the input size, so that a close crop stays sharp.
OVERSAMPLING = 1.375


def split_of(photographer, photo_count):
    """Prolific photographers always train: one of them would swamp a held-out part."""
    if photo_count > 50:
        return "train"
    bucket = hashlib.sha256(photographer.encode()).digest()[0]
    return "test" if bucket < 54 else "tune" if bucket < 90 else "train"


def read_labels(folder):
    with open(Path(folder) / "labels.csv", newline="") as file:
        rows = list(csv.DictReader(file))
    with open(Path(__file__).with_name("more-colors.csv"), newline="") as file:
        more_colors = {row["id"]: row["colors"] for row in csv.DictReader(file)}
    counts = Counter(row["photographer"] for row in rows)
    for row in rows:
        row["colors"] = row["colors"] or more_colors.get(row["id"], "")
        row["photo_count"] = counts[row["photographer"]]
        row["split"] = split_of(row["photographer"], row["photo_count"])
    return rows


def sampling_weights(rows, lean):
    """Leans toward rare kinds and away from prolific photographers."""
    kinds = Counter(row["kind"] for row in rows)
    weights = [max(row["photo_count"], 20) ** -0.3 * max(kinds[row["kind"]], 100) ** -0.25 for row in rows]
    return torch.tensor(weights) ** lean


def load_square(folder, photo_id, side):
    """Red, green, blue, mask and "inside the photo", centered in a square."""
    photo = Image.open(Path(folder) / "photos" / f"{photo_id}.jpg").convert("RGB")
    mask = Image.open(Path(folder) / "masks" / f"{photo_id}.png").convert("L")
    width, height = (round(edge * side / max(photo.size)) for edge in photo.size)
    square = np.zeros((side, side, 5), np.uint8)
    square[..., :3] = 128
    left, top = (side - width) // 2, (side - height) // 2
    inside = square[top : top + height, left : left + width]
    inside[..., :3] = photo.resize((width, height), Image.BOX)
    inside[..., 3] = mask.resize((width, height), Image.BOX)
    inside[..., 4] = 255
    return torch.from_numpy(square).permute(2, 0, 1)


def uniform(low, high, *shape):
    return torch.empty(*shape).uniform_(low, high)


def chance(probability, count):
    return torch.rand(count) < probability


def per_image(values):
    return values.view(len(values), -1, 1, 1)


class Photos:
    """Decoded photos at one input size."""

    def __init__(self, folder, rows, size):
        self.size = size
        side = round(size * OVERSAMPLING)
        self.pixels = torch.stack([load_square(folder, row["id"], side) for row in rows])
        self.kinds = torch.tensor([list(KINDS).index(row["kind"]) for row in rows])
        self.trusted = torch.tensor([is_crisp(square[3]) for square in self.pixels])
        self.boxes = torch.tensor(
            [box_of(square[3 if ok else 4]) for square, ok in zip(self.pixels, self.trusted)]
        )
        patches = (empty_patch(square, size) for square in self.pixels[self.trusted])
        self.backgrounds = torch.stack([patch for patch in patches if patch is not None])

    def plain(self, index):
        """Whole and upright, as the app's first look sees them."""
        pixels = F.interpolate(self.pixels[index].float() / 255, self.size, mode="bilinear")
        return pixels[:, :3], pixels[:, 3:4]

    def views(self, index):
        """Two views of each photo. Both get the same fabric and dye, so they show the same garment."""
        dyes = random_dyes(len(index)).repeat(2, 1, 1)
        sources = self.with_other_fabrics(index).repeat(2, 1, 1, 1)
        index = index.repeat(2)
        count = len(index)
        turns = torch.randint(1, 4, (count,)) * chance(0.22, count)
        grid = F.affine_grid(self.framings(index, turns), (count, 5, self.size, self.size), False)
        warp = torch.randn(count, 2, 4, 4) * per_image(uniform(0, 0.06, count))
        grid += F.interpolate(warp, self.size, mode="bilinear", align_corners=True).permute(0, 2, 3, 1)
        pixels = F.grid_sample(sources, grid, "bilinear", "border", False) / 255
        inside = pixels[:, 4:] * (grid.abs().amax(-1) <= 1).unsqueeze(1)
        mask = pixels[:, 3:4] * inside
        image = torch.bmm(dyes, pixels[:, :3].flatten(2)).view(count, 3, self.size, self.size)
        image += per_image(0.5 - 0.5 * dyes.sum(2))

        moved = chance(0.45, count) & self.trusted[index]
        image[moved] = torch.lerp(self.random_backgrounds(int(moved.sum())), image[moved], mask[moved])
        inside[moved & chance(0.5, count)] = 1
        image = occlude(relight(image), share=0.25, largest=0.35, fill=0.5)
        return (image - 0.5) * inside + 0.5, mask, turns

    def with_other_fabrics(self, index):
        """Prints other garments' fabric on some, so that a print cannot give the kind away."""
        sources = self.pixels[index].float()
        chosen = chance(0.4, len(index)) & self.trusted[index]
        count, side = int(chosen.sum()), sources.shape[-1]
        if count == 0:
            return sources
        fabric = random_fabrics(self.pixels[:, :3], count, side)
        own, mask = sources[chosen, :3], sources[chosen, 3:4] / 255
        brightness = own.mean(1, keepdim=True) + 25
        typical = (brightness * mask).sum((2, 3), keepdim=True) / mask.sum((2, 3), keepdim=True)
        folds = (brightness / typical).clamp(0.4, 1.6)
        sources[chosen, :3] = torch.lerp(own, fabric * folds, mask * per_image(uniform(0.5, 1, count)))
        return sources

    def framings(self, index, turns):
        count = len(index)
        close = chance(0.6, count)
        center = self.boxes[index, :2] * close[:, None] + torch.randn(count, 2) * 0.05
        scale = torch.where(close, self.boxes[index, 2] * uniform(0.8, 1.25, count), uniform(0.8, 1.15, count))
        scale *= torch.where(chance(0.06, count), uniform(1.1, 1.6, count), 1)
        angle = turns * math.pi / 2 + torch.randn(count) * torch.where(chance(0.5, count), 0.22, 0.05)
        return placements(center, scale, angle, uniform(-0.1, 0.1, count).exp())

    def random_backgrounds(self, count):
        real = self.backgrounds[torch.randint(len(self.backgrounds), (count,))].float() / 255
        real = real.transpose(2, 3) if random.random() < 0.5 else real.flip(3)
        tinted = real * per_image(uniform(0.6, 1.3, count, 1) * uniform(0.85, 1.15, count, 3))
        cells = random.choice([2, 4, 8, 16])
        mode = random.choice(["nearest", "bilinear"])
        pattern = F.interpolate(torch.randn(count, 3, cells, cells), self.size, mode=mode)
        tinted += pattern * per_image(uniform(0, 0.15, count) * chance(0.25, count))
        flat = per_image(uniform(0.1, 1.2, count, 1) + torch.randn(count, 3) * 0.1)
        return torch.where(per_image(chance(0.15, count)), flat, tinted).clamp(0, 1)


def placements(center, scale, angle, stretch):
    """The affine map of each view, with some shear, and mirrored half of the time."""
    count = len(center)
    rotation = torch.stack([angle.cos(), -angle.sin(), angle.sin(), angle.cos()], 1).view(-1, 2, 2)
    mirror = torch.where(chance(0.5, count), -1, 1)
    shear = torch.randn(2, count) * 0.05
    shape = torch.stack([mirror * stretch, shear[0], shear[1], 1 / stretch], 1).view(-1, 2, 2)
    return torch.cat([shape @ rotation * scale.view(-1, 1, 1), center.unsqueeze(2)], 2)


def random_fabrics(pixels, count, size):
    """The middles of random photos, mirrored to fill a view."""
    side = pixels.shape[-1]
    middle = slice(side // 2 - side // 7, side // 2 + side // 7)
    fabric = pixels[torch.randint(len(pixels), (count,)), :, middle, middle].float()
    fabric = torch.cat([fabric, fabric.flip(2)], 2)
    fabric = torch.cat([fabric, fabric.flip(3)], 3).repeat(1, 1, 2, 2)
    span = int(side * random.uniform(0.55, 1))
    return F.interpolate(fabric[..., :span, :span], size, mode="bilinear")


def is_crisp(mask):
    """The masks are model-labelled, and the bad ones tend to be gray or tiny."""
    solid = int((mask > 215).sum())
    gray = int((mask > 40).sum()) - solid
    return solid > 0.04 * mask.numel() and gray < (0.05 + 10 / len(mask)) * solid


def box_of(mask):
    """Center x, center y and half the longer side, where the square spans -1 to 1."""
    ys, xs = ((mask > 127).nonzero().float().T + 0.5) * 2 / len(mask) - 1
    half = max(xs.max() - xs.min(), ys.max() - ys.min()) / 2
    return [float(xs.max() + xs.min()) / 2, float(ys.max() + ys.min()) / 2, max(float(half), 0.35)]


def empty_patch(square, size):
    """A piece of floor, bed or wall with no garment on it, mirrored to fill a view."""
    blocked = ((square[3] > 20) | (square[4] == 0)).numpy()
    side = len(blocked)
    for share in np.linspace(0.5, 0.12, 60):
        height = int(side * share)
        width = int(height * random.uniform(0.4, 1))
        if random.random() < 0.5:
            width, height = height, width
        top, left = random.randrange(side - height), random.randrange(side - width)
        if not blocked[top : top + height, left : left + width].any():
            patch = square[:3, top : top + height, left : left + width].numpy()
            span = min(size, 3 * max(width, height))
            tiled = np.pad(patch, ((0, 0), (0, span), (0, span)), "symmetric")[None, :, :span, :span]
            return F.interpolate(torch.from_numpy(tiled).float(), size, mode="bilinear")[0].byte()
    return None


def random_dyes(count):
    """Color matrices: any hue, more or less saturation, and now and then a negative."""
    gray = torch.full((3, 3), 1 / 3)
    cross = torch.tensor([[0.0, -1, 1], [1, 0, -1], [-1, 1, 0]]) / math.sqrt(3)
    hue = (uniform(-math.pi, math.pi, count) * chance(0.5, count)).view(-1, 1, 1)
    saturation = uniform(0.6, 1.3, count, 1, 1)
    dyes = gray + saturation * (hue.cos() * (torch.eye(3) - gray) + hue.sin() * cross)
    return dyes * torch.where(chance(0.06, count), -1, 1).view(-1, 1, 1)


def relight(image):
    count, size = len(image), image.shape[-1]
    image = image.clamp(1e-3, 1).pow(per_image(uniform(-0.3, 0.3, count).exp()))
    mean = image.mean((1, 2, 3), keepdim=True)
    image = torch.lerp(mean, image, per_image(uniform(0.75, 1.2, count)))
    warmth = torch.randn(count, 1) * 0.06 * torch.tensor([1, 0, -1])
    gain = (uniform(-0.35, 0.25, count, 1) + warmth + torch.randn(count, 3) * 0.02).exp()
    shade = F.interpolate(1 + torch.randn(count, 1, 3, 3) * 0.1, size, mode="bilinear", align_corners=True)
    return (image * per_image(gain) * shade).clamp(0, 1)


def occlude(image, share, largest, fill):
    size = image.shape[-1]
    for view in image:
        if random.random() < share:
            width, height = (int(size * random.uniform(0.1, largest)) for _ in range(2))
            left, top = random.randrange(size - width), random.randrange(size - height)
            view[:, top : top + height, left : left + width] = fill
    return image
