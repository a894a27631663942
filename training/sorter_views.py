"""The random views that a sorter trains on."""

import math
import random

import torch
import torch.nn.functional as F

from dataset import KINDS, Photos, box_of, chance, occlude, per_image, placements, random_fabrics, uniform
from network import INPUT_SIZE
from sorter import GRAY, SORTER_SIZE, isolate

SOURCE_SIZE = 144
# A mask is held as a byte of log odds.
STEPS_PER_LOG_ODD = 16
# These are photographed from any side.
ANY_POSE = torch.tensor([list(KINDS).index("shoes"), list(KINDS).index("hat")])


def smooth(coarse):
    return F.interpolate(coarse, SORTER_SIZE, mode="bilinear", align_corners=True)


class MaskedPhotos:
    """Each photo in gray, with the network's mask and the data set's, whose faults differ."""

    @torch.no_grad()
    def __init__(self, folder, rows, network):
        photos = Photos(folder, rows, INPUT_SIZE)
        batches = []
        for index in torch.arange(len(rows)).split(64):
            found = network(photos.plain(index)[0])["mask"] * STEPS_PER_LOG_ODD + 128
            pixels = F.interpolate(photos.pixels[index].float(), SOURCE_SIZE, mode="bilinear")
            gray = (pixels[:, :3] * GRAY.view(3, 1, 1)).sum(1, keepdim=True)
            planes = [gray, F.interpolate(found, SOURCE_SIZE, mode="bilinear"), pixels[:, 3:4]]
            batches.append(torch.cat(planes, 1).clamp(0, 255).round().byte())
        self.pixels, self.kinds = torch.cat(batches), photos.kinds
        self.boxes = torch.tensor([box_of(mask) if (mask > 127).any() else [0, 0, 1] for mask in self.pixels[:, 1]])

    def views(self, index):
        count = len(index)
        sources = self.pixels[index]
        masks = torch.where(per_image(chance(0.2, count)), sources[:, 2:], sources[:, 1:2])
        pixels = F.grid_sample(torch.cat([sources[:, :1], masks], 1).float(), self.grids(index), "bilinear", "border", False)

        # The network has learned these photos' masks, and will do worse on new ones.
        faults = torch.randn(count, 1, 6, 6) * per_image(uniform(0, 4, count) * chance(0.4, count))
        faults += per_image(torch.randn(count) * 0.7)
        mask = ((pixels[:, 1:] - 128) / STEPS_PER_LOG_ODD + smooth(faults)).sigmoid()

        gray = (pixels[:, :1] / 255).clamp(1e-3).pow(per_image(uniform(-0.5, 0.5, count).exp()))
        gray = torch.where(per_image(chance(0.08, count)), 1 - gray, gray)
        gray *= smooth(per_image(uniform(0.5, 1.2, count)) * (1 + torch.randn(count, 1, 3, 3) * 0.12))

        printed = int(count * 0.35)
        fabric = random_fabrics(self.pixels[:, :1], printed, SORTER_SIZE) / 255
        fabric -= fabric.mean((2, 3), keepdim=True)
        gray[:printed] += fabric * mask[:printed] * per_image(uniform(0.3, 1, printed))
        return occlude(isolate(gray, mask), share=0.4, largest=0.45, fill=0)

    def grids(self, index):
        count = len(index)
        close, any_pose = chance(0.7, count), torch.isin(self.kinds[index], ANY_POSE)
        center = self.boxes[index, :2] * close[:, None] + torch.randn(count, 2) * 0.055
        scale = torch.where(close, self.boxes[index, 2] * uniform(0.78, 1.28, count), uniform(0.85, 1.1, count))
        tilt = torch.randn(count) * torch.where(chance(0.4, count), 0.2, 0.05) * (1 + 2 * any_pose)
        angle = tilt + torch.randint(1, 4, (count,)) * chance(0.04, count) * math.pi / 2
        stretch = (uniform(-0.07, 0.07, count) * (1 + 2.5 * any_pose)).exp()
        knots = F.affine_grid(placements(center, scale, angle, stretch), (count, 1, 5, 5), True).permute(0, 3, 1, 2)
        warp = torch.randn(count, 2, 5, 5) * per_image(uniform(0, 0.1, count) * scale)
        return smooth(knots + warp).permute(0, 2, 3, 1)


def mixed(views, kinds):
    """Blends each view with its neighbor, or joins their halves, and shares out the kinds to match."""
    if random.random() < 0.5:
        share = random.betavariate(0.4, 0.4)
        views = views.lerp(views.roll(1, 0), share)
    else:
        share = random.uniform(0.35, 0.65)
        seam = int(SORTER_SIZE * share)
        views = torch.cat([views.roll(1, 0)[..., :seam], views[..., seam:]], 3)
    return views, kinds.lerp(kinds.roll(1, 0), share)
