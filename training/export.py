"""Joins the network, its sorters and its color head in one .tflite file.

Input: 1 x 128 x 128 x 3, from -1 to 1. Output: one vector holding kind (18), turn (4),
color (12), look (128), shape (192) and mask (64 x 64).
src/domain/recognition/network.ts reads it.
"""

import copy
from functools import reduce

import numpy as np
import torch
from torch import nn

from network import INPUT_SIZE
from sorter import BACKGROUND_SHARE, BLUR_SPAN, DETAIL_FLOOR, GRAY, PEAK_SCALE, SORTER_SIZE, TONE_FLOOR
from tflite_layers import Layers

# A sorter has one vote. They tend to err together, so the network gets more.
NETWORK_VOTES = 2.0


def isolate(g, image, mask):
    to_gray = nn.Linear(3, 1)
    to_gray.load_state_dict({"weight": GRAY[None] / 2, "bias": torch.tensor([0.5])})
    gray, mask = g.resize(g.conv(image, to_gray), SORTER_SIZE), g.each("LOGISTIC", g.resize(mask, SORTER_SIZE))
    kept = g.each("ADD", g.each("MUL", mask, 1 - BACKGROUND_SHARE), BACKGROUND_SHARE)

    def evened(mean_of, spreads, floor):
        centered = g.each("SUB", gray, mean_of(gray))
        spread = g.each("ADD", g.each("MUL", mean_of(g.each("ABS", centered)), spreads), floor)
        return g.each("MUL", g.each("TANH", g.each("DIV", centered, spread)), kept)

    tone = evened(lambda x: g.pool_under(x, mask), 3.0, TONE_FLOOR)
    detail = evened(lambda x: g.resize(g.pool(x, BLUR_SPAN), SORTER_SIZE), 2.0, DETAIL_FLOOR)
    return g.join([tone, detail, g.each("SUB", mask, 0.5)])


def name_kind(g, logits, sorters, image, mask):
    """A weighted mean of the network's logits and the sorters'."""
    isolated = isolate(g, image, mask) if sorters else None
    logits = g.each("MUL", logits, NETWORK_VOTES)
    for sorter in sorters:
        x = reduce(g.stage, sorter.stages, isolated)
        pooled = g.join([g.pool(x), g.each("MUL", g.pool(x, operator="MAX_POOL_2D"), PEAK_SCALE)])
        logits = g.each("ADD", logits, g.conv(pooled, sorter.kind))
    return g.each("DIV", logits, NETWORK_VOTES + len(sorters))


def name_color(g, namer, pixels, garment):
    first = copy.deepcopy(namer.pixel[0])
    first.weight.copy_(first.weight @ namer.AXES)
    features = g.conv(g.conv(pixels, first, relu=True), namer.pixel[2], relu=True)
    inside = g.pool_under(features, g.each("MUL", garment, garment))
    outside = g.pool_under(features, g.each("SUB", 1.0, garment))
    return g.conv(g.conv(g.join([inside, g.conv(outside, namer.around)]), namer.hidden, relu=True), namer.name)


@torch.no_grad()
def export(network, sorters, namer, whiten_look, whiten_shape, size):
    g = Layers()
    view = g.tensor([1, INPUT_SIZE, INPUT_SIZE, 3])
    image = g.resize(view, size)
    x = g.conv(image, network.stem, stride=2, relu=True)
    maps = []
    for stage in network.stages:
        x = g.stage(x, stage)
        maps.append(x)
    shape = g.pool(x)

    x = g.conv(x, network.top)
    for lateral, merge, skip in zip(network.laterals, network.merges, maps[2::-1]):
        x = g.conv(g.add_relu(g.resize(x, g.shape(skip)[1]), g.conv(skip, lateral)), merge, relu=True)
    side = size // 2
    mask = g.apply("DEPTH_TO_SPACE", [g.conv(x, network.mask)], [1, side, side, 1], {0: ("Int32", 2)})

    garment = g.each("LOGISTIC", mask)
    pooled = [g.pool_under(maps[1], g.pool(garment, 4)), g.pool_under(maps[2], g.pool(garment, 8))]
    look = g.conv(g.conv(g.join([*pooled, shape]), network.hidden, relu=True), network.look)

    descriptor = [g.conv(look, whiten_look), g.conv(shape, whiten_shape)]
    kind = name_kind(g, g.conv(shape, network.kind), sorters, image, mask)
    color = name_color(g, namer, g.pool(image, 2), garment)

    flat = [1, 1, 1, (INPUT_SIZE // 2) ** 2]
    flat_mask = g.apply("RESHAPE", [g.resize(mask, INPUT_SIZE // 2), g.constant(flat, np.int32)], flat)
    output = g.join([kind, g.conv(shape, network.turn), color, *descriptor, flat_mask])
    return g.serialize(view, output)
