"""Fits the color head and the descriptor's whitening to a checkpoint, and writes the model file."""

import argparse
from pathlib import Path

import torch
import torch.nn.functional as F

from dataset import COLORS, Photos, read_labels
from export import export
from network import INPUT_SIZE, ColorNamer, load_network
from sorter import load_sorter

STEPS, BATCH, PIXELS = 2000, 64, 160


@torch.no_grad()
def read_photos(network, photos):
    """Each photo's pixels with their predicted mask, its look and its shape."""
    batches = []
    for index in torch.arange(len(photos.kinds)).split(64):
        image, _ = photos.plain(index)
        out = network(image)
        pixels = torch.cat([F.avg_pool2d(image, 2), out["mask"].sigmoid()], 1).flatten(2).transpose(1, 2)
        batches.append((pixels, out["look"], out["shape"]))
    return [torch.cat(parts) for parts in zip(*batches)]


def targets_of(rows):
    """The best name gets twice the weight of another acceptable one."""
    targets = torch.zeros(len(rows), len(COLORS))
    for target, row in zip(targets, rows):
        for rank, name in enumerate(row["colors"].split("|")):
            target[COLORS.index(name)] = 1 if rank else 2
    return targets / targets.sum(1, keepdim=True)


def fit(samples, targets):
    namer = ColorNamer()
    optimizer = torch.optim.AdamW(namer.parameters(), weight_decay=0.3)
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


def whitener(vectors, floor):
    """A linear layer that evens out the spread of `vectors` in every direction.

    Training stretches the few directions that tell known kinds apart. A new kind differs in the
    others. `floor` keeps directions that hold only noise from being blown up.
    """
    spread, directions = torch.linalg.eigh(vectors.T.cov())
    weight = directions / (spread / spread.mean() + floor).sqrt() @ directions.T
    layer = torch.nn.Linear(len(weight), len(weight))
    layer.load_state_dict({"weight": weight, "bias": -weight @ vectors.mean(0)})
    return layer


def finish(data, checkpoint, sorters, size, without, folds):
    torch.manual_seed(0)
    network, sorters = load_network(checkpoint), [load_sorter(file) for file in sorters]
    rows = [row for row in read_labels(data) if row["split"] != "test" and row["kind"] != without]
    rows = [row for index, row in enumerate(rows) if row["colors"] or index % 3 == 0]
    samples, looks, shapes = read_photos(network, Photos(data, rows, size))

    samples = samples[torch.tensor([bool(row["colors"]) for row in rows])]
    rows = [row for row in rows if row["colors"]]
    targets = targets_of(rows)
    if folds:
        fold_of = torch.tensor([int(row["photographer"]) % folds for row in rows])
        held = [fold_of == fold for fold in range(folds)]
        hits = [hits_of(fit(samples[~out], targets[~out]), samples[out], targets[out]) for out in held]
        print("color acceptable, in the top three:", torch.cat(hits).mean(0).tolist())
    return export(network, sorters, fit(samples, targets), whitener(looks, 3), whitener(shapes, 0.6), size)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("model", type=Path, help="the .tflite file to write")
    parser.add_argument("--data", type=Path, required=True)
    parser.add_argument("--sorters", type=Path, nargs="*", default=[], help="the files that train_sorters.py wrote")
    parser.add_argument("--size", type=int, default=INPUT_SIZE, help="the size that a snapshot was trained at")
    parser.add_argument("--without", help="the kind that a snapshot has not seen")
    parser.add_argument("--folds", type=int, default=0, help="cross-validate colors by photographer first")
    arguments = vars(parser.parse_args())
    arguments.pop("model").write_bytes(finish(**arguments))
