"""Converts the models with LiteRT Torch, and stores their large weights as bytes."""

import json
from pathlib import Path

import litert_torch
import torch
from ai_edge_quantizer import qtyping, quantizer
from torch import nn

import cutter
from names import BORROWED_KINDS, COLORS, LEARNED_KINDS, PATTERNS
from views import SIDE


def convert(model: nn.Module, height: int, width: int, settings: int, file: Path) -> None:
    inputs = torch.zeros(height, width, 4, dtype=torch.uint8), torch.zeros(settings)
    litert_torch.convert(model.eval(), inputs).export(str(file))


def export_cutter(folder: Path) -> None:
    size = cutter.HEIGHT, cutter.WIDTH, sum(cutter.SETTINGS)
    convert(cutter.Cutter(), *size, folder / "cutter.tflite")


def export_garments(model: nn.Module, work: Path, folder: Path) -> None:
    convert(model, SIDE, SIDE, 13, work / "float.tflite")
    shrinker = quantizer.Quantizer(str(work / "float.tflite"))
    # Only the large layers also compute in bytes. On pixels, the rounding would show.
    shrinker.add_dynamic_config(".*(Backbone|Dense).*", qtyping.TFLOperationName.FULLY_CONNECTED, 8)
    shrinker.add_weight_only_config(".*", qtyping.TFLOperationName.CONV_2D, 8)
    (folder / "garments.tflite").write_bytes(shrinker.quantize().quantized_model)
    labels = {"kinds": LEARNED_KINDS + BORROWED_KINDS, "colors": COLORS, "patterns": PATTERNS}
    (folder / "labels.json").write_text(json.dumps(labels, indent=2) + "\n")
