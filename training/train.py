"""Trains the network from scratch for a fixed time. Rerun the command to resume."""

import argparse
import copy
import time
from pathlib import Path

import torch
import torch.nn.functional as F

from dataset import KIND_TO_CATEGORY, KINDS, Photos, read_labels, sampling_weights
from network import INPUT_SIZE, Network, kind_loss
from optimizer import Optimizer

PHOTOS_PER_STEP = 48
# Input size until each share of the time. Small inputs teach shapes at a quarter of the cost.
SIZES = [(0.15, 64), (0.62, 96), (1, INPUT_SIZE)]
# Hats stay out at first. The snapshot taken then measures how well the app learns a new kind.
HELD_OUT_KIND, HELD_OUT_UNTIL = "hat", 0.3
# The tuning photographers join once a snapshot has been taken to choose the app's thresholds on.
TUNING_UNTIL = 0.5


class LookLoss:
    """Contrasts each view with its twin, against this batch and the last few."""

    def __init__(self):
        self.looks, self.photos = torch.zeros(0, 128), torch.zeros(0, dtype=torch.long)

    def __call__(self, look, photos):
        look = F.normalize(look)
        twins = torch.arange(len(look)).roll(len(look) // 2)
        others, other_photos = torch.cat([look, self.looks]), torch.cat([photos, self.photos])
        ignored = photos[:, None] == other_photos
        ignored[torch.arange(len(look)), twins] = False
        self.looks, self.photos = others.detach()[:480], other_photos[:480]
        return F.cross_entropy((look @ others.T / 0.06).masked_fill(ignored, -1e4), twins)


def loss_of(network, photos, index, look_loss):
    image, mask, turns = photos.views(index)
    index = index.repeat(2)
    out = network(image.contiguous(memory_format=torch.channels_last))
    mask_error = F.binary_cross_entropy_with_logits(out["mask"], F.avg_pool2d(mask, 2), reduction="none")
    return torch.stack([
        kind_loss(out["kind"], F.one_hot(photos.kinds[index], len(KINDS)).float()),
        0.3 * F.cross_entropy(out["turn"], turns, label_smoothing=0.05),
        4 * (mask_error.mean((1, 2, 3)) * torch.where(photos.trusted[index], 1, 0.05)).mean(),
        0.3 * look_loss(out["look"], index),
    ])


@torch.no_grad()
def score(network, photos):
    image, mask = photos.plain(slice(None))
    out = network(image)
    ranked = (out["kind"].softmax(1) @ KIND_TO_CATEGORY).topk(2).indices
    hits = (ranked == KIND_TO_CATEGORY[photos.kinds].argmax(1, keepdim=True)).float()
    found, wanted = out["mask"] > 0, F.avg_pool2d(mask, 2) > 0.5
    overlap = ((found & wanted).sum((1, 2, 3)) / (found | wanted).sum((1, 2, 3)))[photos.trusted]
    return f"first {hits[:, 0].mean():.3f} top two {hits.sum(1).mean():.3f} overlap {overlap.mean():.3f}"


def train(data, out, minutes):
    torch.manual_seed(0)
    torch.set_flush_denormal(True)
    rows = read_labels(data)
    train_rows, tune_rows = ([row for row in rows if row["split"] == split] for split in ("train", "tune"))
    rows = train_rows + tune_rows
    weights = sampling_weights(rows, lean=1)
    # Which photos wait, until what share of the time, and the snapshot to take before they join.
    waits = [
        (torch.tensor([row["kind"] == HELD_OUT_KIND for row in rows]), HELD_OUT_UNTIL, "held-out.pt"),
        (torch.tensor([row["split"] == "tune" for row in rows]), TUNING_UNTIL, "tuning.pt"),
    ]

    network = Network().to(memory_format=torch.channels_last)
    average = copy.deepcopy(network).eval()
    optimizer = Optimizer(network)
    parts = {"network": network, "average": average, "muon": optimizer.muon, "adam": optimizer.adam}
    elapsed = steps = 0
    if (out / "last.pt").exists():
        saved = torch.load(out / "last.pt")
        elapsed, steps = saved["elapsed"], saved["steps"]
        for name, part in parts.items():
            part.load_state_dict(saved[name])

    def save(name):
        state = {name: part.state_dict() for name, part in parts.items()}
        torch.save({**state, "elapsed": time.time() - started, "steps": steps}, out / "partial.pt")
        (out / "partial.pt").replace(out / name)

    started, reported = time.time() - elapsed, time.time() - 90
    photos, look_loss, losses = None, LookLoss(), []
    while (progress := (time.time() - started) / (minutes * 60)) < 1:
        size = next(size for until, size in SIZES if progress < until)
        if photos is None or photos.size != size:
            photos, tune = Photos(data, rows, size), Photos(data, tune_rows, size)
        allowed = weights.clone()
        for waiting, until, snapshot in waits:
            if progress < until:
                allowed[waiting] = 0
            elif not (out / snapshot).exists():
                save(snapshot)

        index = torch.multinomial(allowed, PHOTOS_PER_STEP)
        loss = loss_of(network, photos, index, look_loss)
        steps += 1
        optimizer.step(loss.sum(), steps, progress)
        for mean, value in zip(average.state_dict().values(), network.state_dict().values()):
            if mean.is_floating_point():
                mean.lerp_(value, max(0.01, 1 / steps))

        losses.append(loss.detach())
        if time.time() - reported > 150:
            recent = " ".join(f"{value:.3f}" for value in torch.stack(losses).mean(0))
            print(f"{progress:.0%} step {steps} at {size} px, losses {recent}, {score(average, tune)}", flush=True)
            save("last.pt")
            reported, losses = time.time(), []
    save("last.pt")
    print(f"done after {steps} steps, {score(average, tune)}")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, required=True, help="holds labels.csv, photos/ and masks/")
    parser.add_argument("--out", type=Path, required=True, help="folder for checkpoints")
    parser.add_argument("--minutes", type=float, default=90)
    arguments = parser.parse_args()
    arguments.out.mkdir(parents=True, exist_ok=True)
    train(arguments.data, arguments.out, arguments.minutes)
