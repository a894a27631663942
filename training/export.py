"""Turns the network into a .tflite file with half-precision weights.

Input: 1 x 128 x 128 x 3, from -1 to 1. Output: one vector holding kind (18), turn (4),
color (12), look (128), shape (192) and mask (64 x 64).
src/domain/recognition/network.ts reads it.
"""

import copy

import numpy as np
import torch
from torch import nn

from network import INPUT_SIZE
from tflite_writer import Graph

SAME, VALID = 0, 1


def folded(layer):
    """A layer's filters and bias, with its batch norm folded in. Linear layers become 1 x 1."""
    if isinstance(layer, nn.Sequential):
        linear, norm = layer
        scale = norm.weight / (norm.running_var + norm.eps).sqrt()
        weight, bias = linear.weight, norm.bias - norm.running_mean * scale
    else:
        weight, bias, scale = layer.weight, layer.bias, torch.ones(1)
    weight = weight if weight.dim() == 4 else weight[:, :, None, None]
    return (weight * scale.view(-1, 1, 1, 1)).permute(0, 2, 3, 1).numpy(), bias.numpy()


class Layers(Graph):
    def weights(self, values):
        return self.apply("DEQUANTIZE", [self.constant(values, np.float16)], values.shape)

    def conv(self, x, layer, stride=1, relu=False):
        weight, bias = folded(layer)
        _, side, _, channels = self.shape(x)
        if stride == 2:
            # SAME padding would sample the other pixel of each pair than PyTorch does.
            padding = self.constant([[0, 0], [1, 1], [1, 1], [0, 0]], np.int32)
            x = self.apply("PAD", [x, padding], [1, side + 2, side + 2, channels])
        options = {0: ("Int8", VALID if stride == 2 else SAME), 1: ("Int32", stride), 2: ("Int32", stride), 3: ("Int8", relu)}
        shape = [1, side // stride, side // stride, len(bias)]
        return self.apply("CONV_2D", [x, self.weights(weight), self.weights(bias)], shape, options)

    def add_relu(self, a, b):
        return self.apply("ADD", [a, b], self.shape(a), {0: ("Int8", 1)})

    def pool(self, x, window=None):
        _, side, _, channels = self.shape(x)
        window = window or side
        options = {0: ("Int8", VALID), **{slot: ("Int32", window) for slot in (1, 2, 3, 4)}}
        return self.apply("AVERAGE_POOL_2D", [x], [1, side // window, side // window, channels], options)

    def pool_under(self, x, weight):
        total = self.pool(self.apply("MUL", [x, weight], self.shape(x)))
        area = self.apply("ADD", [self.pool(weight), self.constant([0.01], np.float32)], [1, 1, 1, 1])
        return self.apply("DIV", [total, area], self.shape(total))

    def resize(self, x, side):
        if side == self.shape(x)[1]:
            return x
        size = self.constant([side, side], np.int32)
        return self.apply("RESIZE_BILINEAR", [x, size], [1, side, side, self.shape(x)[3]], {3: ("Bool", True)})

    def join(self, vectors):
        length = sum(self.shape(vector)[3] for vector in vectors)
        return self.apply("CONCATENATION", vectors, [1, 1, 1, length], {0: ("Int32", 3)})


def name_color(g, namer, pixels, garment):
    first = copy.deepcopy(namer.pixel[0])
    first.weight.copy_(first.weight @ namer.AXES)
    features = g.conv(g.conv(pixels, first, relu=True), namer.pixel[2], relu=True)
    inside = g.pool_under(features, g.apply("MUL", [garment, garment], g.shape(garment)))
    outside = g.pool_under(features, g.apply("SUB", [g.constant([1], np.float32), garment], g.shape(garment)))
    return g.conv(g.conv(g.join([inside, g.conv(outside, namer.around)]), namer.hidden, relu=True), namer.name)


@torch.no_grad()
def export(network, namer, whiten_look, whiten_shape, size):
    g = Layers()
    view = g.tensor([1, INPUT_SIZE, INPUT_SIZE, 3])
    image = g.resize(view, size)
    x = g.conv(image, network.stem, stride=2, relu=True)
    maps = []
    for stage in network.stages:
        x = g.conv(x, stage.down, stride=2, relu=True)
        for block in stage.blocks:
            x = g.add_relu(g.conv(g.conv(x, block.first, relu=True), block.second), x)
        maps.append(x)
    shape = g.pool(x)

    x = g.conv(x, network.top)
    for lateral, merge, skip in zip(network.laterals, network.merges, maps[2::-1]):
        x = g.conv(g.add_relu(g.resize(x, g.shape(skip)[1]), g.conv(skip, lateral)), merge, relu=True)
    side = size // 2
    mask = g.apply("DEPTH_TO_SPACE", [g.conv(x, network.mask)], [1, side, side, 1], {0: ("Int32", 2)})

    garment = g.apply("LOGISTIC", [mask], g.shape(mask))
    pooled = [g.pool_under(maps[1], g.pool(garment, 4)), g.pool_under(maps[2], g.pool(garment, 8))]
    look = g.conv(g.conv(g.join([*pooled, shape]), network.hidden, relu=True), network.look)

    descriptor = [g.conv(look, whiten_look), g.conv(shape, whiten_shape)]
    color = name_color(g, namer, g.pool(image, 2), garment)

    flat = [1, 1, 1, (INPUT_SIZE // 2) ** 2]
    flat_mask = g.apply("RESHAPE", [g.resize(mask, INPUT_SIZE // 2), g.constant(flat, np.int32)], flat)
    output = g.join([g.conv(shape, network.kind), g.conv(shape, network.turn), color, *descriptor, flat_mask])
    return g.serialize(view, output)
