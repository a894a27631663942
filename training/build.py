"""Rebuilds assets/model. Finished stages are kept in the work folder, and skipped next time."""

import argparse
import random
from collections.abc import Callable
from pathlib import Path

import cv2
import torch
from torch import nn

from adapt import adapt
from backbone import Backbone
from export import export_cutter, export_garments
from features import read_views, write_views
from fit_heads import fit_heads, see_garments
from masks import Decoder, train_decoder
from network import Network
from photos import read_photos
from silhouette import Silhouette, train_silhouette


def trained(model: nn.Module, file: Path, train: Callable[[], None]) -> None:
    if not file.exists():
        train()
        torch.save(model.state_dict(), file)
    model.load_state_dict(torch.load(file))
    model.eval().requires_grad_(False)


def build(data: Path, work: Path, out: Path, threads: int) -> None:
    torch.set_num_threads(threads)
    cv2.setNumThreads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(0)
    random.seed(0)
    work.mkdir(parents=True, exist_ok=True)
    photos = read_photos(data)

    # These three never see the tune part's garments, by which their settings were chosen.
    backbone, decoder, silhouette = Backbone(), Decoder(), Silhouette()
    train_photos = [photo for photo in photos if photo.split == "train"]
    trained(backbone, work / "backbone.pt", lambda: adapt(backbone, train_photos))
    write_views(backbone, work, photos)
    views = read_views(work, photos)
    train_views = [view for view in views if not view.photo or view.photo.split == "train"]
    trained(decoder, work / "decoder.pt", lambda: train_decoder(decoder, train_views))
    trained(silhouette, work / "silhouette.pt", lambda: train_silhouette(silhouette, train_photos))

    heads = fit_heads(backbone, see_garments(decoder, views))
    export_garments(Network(backbone, decoder, silhouette, heads), work, out)
    export_cutter(out)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--data", type=Path, required=True, help="the folder of labelled photos")
    parser.add_argument("--work", type=Path, required=True, help="a folder for 4 GB of features")
    parser.add_argument("--out", type=Path, default=Path(__file__).parent.parent / "assets/model")
    parser.add_argument("--threads", type=int, default=1)
    build(**vars(parser.parse_args()))
