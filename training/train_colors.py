"""Trains the color head on the masks of a finished network. Takes about a minute."""

import argparse
from pathlib import Path

import torch
import torch.nn.functional as F

from dataset import COLORS, Photos, read_labels
from network import INPUT_SIZE, ColorNamer, Network

STEPS, BATCH, PIXELS = 3000, 64, 160


@torch.no_grad()
def masked_pixels(network, photos):
    """Each photo's pixels and predicted mask, at the mask's size."""
    batches = []
    for index in torch.arange(len(photos.kinds)).split(64):
        image, _ = photos.plain(index)
        garment = network(image)["mask"].sigmoid()
        batches.append(torch.cat([F.avg_pool2d(image, 2), garment], 1).flatten(2).transpose(1, 2))
    return torch.cat(batches)


def targets_of(rows):
    """The best name gets twice the weight of another acceptable one."""
    targets = torch.zeros(len(rows), len(COLORS))
    for target, row in zip(targets, rows):
        for rank, name in enumerate(row["colors"].split("|")):
            target[COLORS.index(name)] = 1 if rank else 2
    return targets / targets.sum(1, keepdim=True)


def fit(samples, targets):
    namer = ColorNamer()
    optimizer = torch.optim.AdamW(namer.parameters(), weight_decay=0.1)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, 0.01, total_steps=STEPS)
    for _ in range(STEPS):
        index = torch.randint(len(samples), (BATCH,))
        batch = samples[index[:, None], torch.randint(samples.shape[1], (BATCH, PIXELS))]
        light = (torch.randn(BATCH, 1, 1) * 0.08 + torch.randn(BATCH, 1, 3) * 0.012).exp()
        logits = namer((batch[..., :3] * light).clamp(0, 1) * 2 - 1, batch[..., 3:])
        acceptable = (logits.softmax(1) * (targets[index] > 0)).sum(1)
        loss = F.cross_entropy(logits, targets[index]) - (acceptable + 1e-6).log().mean()
        optimizer.zero_grad()
        loss.backward()
        optimizer.step()
        schedule.step()
    return namer


@torch.no_grad()
def hits_of(namer, samples, targets):
    """Whether the first name is acceptable, and whether one of the first three is."""
    ranked = namer(samples[..., :3] * 2 - 1, samples[..., 3:]).topk(3).indices
    return (targets.gather(1, ranked).cumsum(1) > 0)[:, [0, 2]].float()


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, required=True)
    parser.add_argument("--run", type=Path, required=True, help="train.py's folder; gets colors.pt")
    parser.add_argument("--folds", type=int, default=0, help="cross-validate by photographer first")
    arguments = parser.parse_args()
    torch.manual_seed(0)
    network = Network().eval()
    network.load_state_dict(torch.load(arguments.run / "last.pt")["average"])
    rows = [row for row in read_labels(arguments.data) if row["colors"] and row["split"] != "test"]
    samples, targets = masked_pixels(network, Photos(arguments.data, rows, INPUT_SIZE)), targets_of(rows)
    if arguments.folds:
        folds = torch.tensor([int(row["photographer"]) % arguments.folds for row in rows])
        held = [folds == fold for fold in range(arguments.folds)]
        hits = [hits_of(fit(samples[~out], targets[~out]), samples[out], targets[out]) for out in held]
        print("acceptable, in the top three:", torch.cat(hits).mean(0).tolist())
    torch.save(fit(samples, targets).state_dict(), arguments.run / "colors.pt")
