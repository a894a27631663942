"""Trains the sorters from scratch, one on each core, on the masks of a trained network."""

import argparse
import random
import time
from pathlib import Path

import torch
import torch.nn.functional as F

from dataset import KINDS, read_labels, sampling_weights
from network import kind_loss, load_network
from optimizer import Optimizer
from sorter import Sorter
from sorter_views import MaskedPhotos, mixed

SORTERS = 3
VIEWS_PER_STEP = 64
MIXED_SHARE, MIXED_UNTIL = 0.35, 0.92


def train(number, photos, weights, out, minutes):
    torch.manual_seed(number)
    random.seed(number)
    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    sorter = Sorter().to(memory_format=torch.channels_last)
    optimizer = Optimizer(sorter)
    started, losses = time.time(), []
    while (progress := (time.time() - started) / (minutes * 60)) < 1:
        index = torch.multinomial(weights, VIEWS_PER_STEP)
        views, kinds = photos.views(index), F.one_hot(photos.kinds[index], len(KINDS)).float()
        if progress < MIXED_UNTIL and random.random() < MIXED_SHARE:
            views, kinds = mixed(views, kinds)
        loss = kind_loss(sorter(views), kinds)
        losses.append(loss.item())
        optimizer.step(loss, len(losses), progress)
        if len(losses) % 500 == 0:
            print(f"sorter {number}: {progress:.0%} step {len(losses)}, loss {sum(losses[-500:]) / 500:.3f}", flush=True)
    torch.save(sorter.state_dict(), out / f"sorter-{number}.pt")
    print(f"sorter {number}: done after {len(losses)} steps")


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path, help="the network that gives the masks")
    parser.add_argument("--data", type=Path, required=True, help="holds labels.csv, photos/ and masks/")
    parser.add_argument("--out", type=Path, required=True, help="folder for the sorters")
    parser.add_argument("--minutes", type=float, default=78)
    parser.add_argument("--without", help="the kind that a snapshot has not seen")
    arguments = parser.parse_args()
    arguments.out.mkdir(parents=True, exist_ok=True)
    rows = [row for row in read_labels(arguments.data) if row["split"] != "test" and row["kind"] != arguments.without]
    photos = MaskedPhotos(arguments.data, rows, load_network(arguments.checkpoint))
    shared = (photos, sampling_weights(rows, lean=1.4), arguments.out, arguments.minutes)
    torch.multiprocessing.spawn(train, shared, SORTERS)
