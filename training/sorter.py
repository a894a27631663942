"""Small branches that name the kind a second time, from the garment alone.

They see no color, little background and no difference between dark and light cloth, so they
learn from fewer photos than `Network` does, and make other mistakes.
"""

import torch
import torch.nn.functional as F
from torch import nn

from dataset import KINDS
from network import Stage

SORTER_SIZE = 96
GRAY = torch.tensor([0.3, 0.5, 0.2])
# The mask can miss a sleeve, so the background is only dimmed.
BACKGROUND_SHARE = 0.25
BLUR_SPAN = 8
# These keep the noise on plain cloth from being magnified.
TONE_FLOOR, DETAIL_FLOOR = 0.06, 0.02
PEAK_SCALE = 0.3


def blur(image):
    return F.interpolate(F.avg_pool2d(image, BLUR_SPAN), image.shape[-1], mode="bilinear")


def mean_under(image, mask):
    return (image * mask).mean((2, 3), keepdim=True) / (mask.mean((2, 3), keepdim=True) + 0.01)


def isolate(gray, mask):
    """The garment's tone, its seams and zips at even contrast, and its outline. export.py repeats this."""
    tone, detail = gray - mean_under(gray, mask), gray - blur(gray)
    tone = (tone / (3 * mean_under(tone.abs(), mask) + TONE_FLOOR)).tanh()
    detail = (detail / (2 * blur(detail.abs()) + DETAIL_FLOOR)).tanh()
    kept = BACKGROUND_SHARE + (1 - BACKGROUND_SHARE) * mask
    return torch.cat([tone * kept, detail * kept, mask - 0.5], 1)


class Sorter(nn.Module):
    def __init__(self):
        super().__init__()
        self.stages = nn.Sequential(Stage(3, 16, 0), Stage(16, 32, 1), Stage(32, 64, 1), Stage(64, 128, 1))
        self.kind = nn.Linear(2 * 128, len(KINDS))

    def forward(self, isolated):
        x = self.stages(isolated.contiguous(memory_format=torch.channels_last))
        # The peak keeps a small sign, such as a heel or a zip, from being averaged away.
        pooled = torch.cat([x.mean((2, 3)), x.amax((2, 3)) * PEAK_SCALE], 1)
        return self.kind(F.dropout(pooled, 0.15, self.training))


def load_sorter(file):
    sorter = Sorter().eval()
    sorter.load_state_dict(torch.load(file))
    return sorter
