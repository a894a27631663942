"""One residual network with heads for kind, orientation, mask and look-alike descriptor."""

import torch
import torch.nn.functional as F
from torch import nn

from dataset import COLORS, KIND_TO_CATEGORY, KINDS

INPUT_SIZE = 128


def conv(inputs, outputs, kernel=3, stride=1):
    return nn.Sequential(
        nn.Conv2d(inputs, outputs, kernel, stride, kernel // 2, bias=False), nn.BatchNorm2d(outputs)
    )


class Block(nn.Module):
    def __init__(self, width):
        super().__init__()
        self.first, self.second = conv(width, width), conv(width, width)
        nn.init.constant_(self.second[1].weight, 0.2)

    def forward(self, x):
        return self.second(self.first(x).relu_()).add_(x).relu_()


class Stage(nn.Module):
    def __init__(self, inputs, width, depth):
        super().__init__()
        self.down = conv(inputs, width, stride=2)
        self.blocks = nn.Sequential(*(Block(width) for _ in range(depth)))

    def forward(self, x):
        return self.blocks(self.down(x).relu_())


class Network(nn.Module):
    """export.py repeats `forward` in LiteRT's operators."""

    def __init__(self):
        super().__init__()
        self.stem = conv(3, 16, stride=2)
        self.stages = nn.ModuleList([Stage(16, 32, 1), Stage(32, 64, 1), Stage(64, 128, 2), Stage(128, 192, 1)])
        self.top = conv(192, 48, 1)
        self.laterals = nn.ModuleList([conv(128, 48, 1), conv(64, 32, 1), conv(32, 16, 1)])
        self.merges = nn.ModuleList([conv(48, 32), conv(32, 16), conv(16, 16)])
        self.mask = nn.Conv2d(16, 4, 3, padding=1)
        self.kind = nn.Linear(192, len(KINDS))
        self.turn = nn.Linear(192, 4)
        self.hidden = nn.Sequential(nn.Linear(64 + 128 + 192, 256, bias=False), nn.BatchNorm1d(256))
        self.look = nn.Linear(256, 128)

    def forward(self, image):
        x = self.stem(image * 2 - 1).relu_()
        maps = []
        for stage in self.stages:
            x = stage(x)
            maps.append(x)
        shape = x.mean((2, 3))

        x = self.top(x)
        for lateral, merge, skip in zip(self.laterals, self.merges, maps[2::-1]):
            x = merge((F.interpolate(x, scale_factor=2, mode="bilinear") + lateral(skip)).relu_()).relu_()
        mask = F.pixel_shuffle(self.mask(x), 2)

        # Pooling under the mask keeps the background's color and texture out of the descriptor.
        garment = mask.detach().sigmoid()
        pooled = []
        for features, stride in ((maps[1], 4), (maps[2], 8)):
            weight = F.avg_pool2d(garment, stride)
            pooled.append((features * weight).mean((2, 3)) / (weight.mean((2, 3)) + 0.01))
        look = self.look(self.hidden(torch.cat([*pooled, shape], 1)).relu_())
        kind = self.kind(F.dropout(shape, 0.15, self.training))
        return {"kind": kind, "turn": self.turn(shape), "mask": mask, "look": look, "shape": shape}


def load_network(checkpoint):
    network = Network().eval()
    network.load_state_dict(torch.load(checkpoint)["average"])
    return network


def kind_loss(logits, kinds):
    """`kinds` holds each view's shares of the kinds. A wrong category costs extra."""
    categories = (logits.softmax(1) @ KIND_TO_CATEGORY + 1e-6).log()
    wrong_category = -(kinds @ KIND_TO_CATEGORY * categories).sum(1).mean()
    return F.cross_entropy(logits, kinds, label_smoothing=0.1) + 0.5 * wrong_category


class ColorNamer(nn.Module):
    """Names the color from raw pixels, since dyeing teaches `Network` to ignore it.

    The surroundings are an input too: they show the light that the photo was taken in.
    """

    # Brightness and two opponent axes, the latter magnified because dull colors differ little.
    AXES = torch.tensor([[0.6, 1.1, 0.3], [4, -4, 0], [2, 2, -4]])

    def __init__(self):
        super().__init__()
        self.pixel = nn.Sequential(nn.Linear(3, 32), nn.ReLU(), nn.Linear(32, 32), nn.ReLU())
        self.around = nn.Linear(32, 8)
        self.hidden = nn.Linear(32 + 8, 64)
        self.name = nn.Linear(64, len(COLORS))

    def forward(self, pixels, garment):
        """`pixels` is batch x n x 3, from -1 to 1, and `garment` is their mask, batch x n x 1."""
        features = self.pixel(pixels @ self.AXES.T)
        inner = garment * garment
        inside = (features * inner).mean(1) / (inner.mean(1) + 0.01)
        outside = (features * (1 - garment)).mean(1) / ((1 - garment).mean(1) + 0.01)
        return self.name(self.hidden(torch.cat([inside, self.around(outside)], 1)).relu())
