"""PyTorch's layers in LiteRT's operators, on tensors of 1 x height x width x channels."""

import numpy as np
import torch
from torch import nn

from tflite_writer import Graph

SAME, VALID = 0, 1
# Smaller layers keep half precision: they cost little room, and rounding hurts them most.
BYTES_FROM = 16_000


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
    def parameters(self, weight, bias):
        def expanded(stored):
            return self.apply("DEQUANTIZE", [stored], self.shape(stored))

        if weight.size < BYTES_FROM:
            return [expanded(self.constant(values, np.float16)) for values in (weight, bias)]
        # With a half-precision bias beside byte filters, LiteRT falls back to a far slower kernel.
        return [expanded(self.quantized(weight)), self.constant(bias, np.float32)]

    def each(self, name, *operands):
        """An operator that works element by element. A float stands for itself, an int for a tensor."""
        inputs = [self.constant([x], np.float32) if isinstance(x, float) else x for x in operands]
        return self.apply(name, inputs, np.broadcast_shapes(*(self.shape(x) for x in inputs)))

    def conv(self, x, layer, stride=1, relu=False):
        weight, bias = folded(layer)
        _, side, _, channels = self.shape(x)
        if stride == 2:
            # SAME padding would sample the other pixel of each pair than PyTorch does.
            padding = self.constant([[0, 0], [1, 1], [1, 1], [0, 0]], np.int32)
            x = self.apply("PAD", [x, padding], [1, side + 2, side + 2, channels])
        options = {0: ("Int8", VALID if stride == 2 else SAME), 1: ("Int32", stride), 2: ("Int32", stride), 3: ("Int8", relu)}
        shape = [1, side // stride, side // stride, len(bias)]
        return self.apply("CONV_2D", [x, *self.parameters(weight, bias)], shape, options)

    def add_relu(self, a, b):
        return self.apply("ADD", [a, b], self.shape(a), {0: ("Int8", 1)})

    def stage(self, x, stage):
        x = self.conv(x, stage.down, stride=2, relu=True)
        for block in stage.blocks:
            x = self.add_relu(self.conv(self.conv(x, block.first, relu=True), block.second), x)
        return x

    def pool(self, x, window=None, operator="AVERAGE_POOL_2D"):
        _, side, _, channels = self.shape(x)
        window = window or side
        options = {0: ("Int8", VALID), **{slot: ("Int32", window) for slot in (1, 2, 3, 4)}}
        return self.apply(operator, [x], [1, side // window, side // window, channels], options)

    def pool_under(self, x, weight):
        return self.each("DIV", self.pool(self.each("MUL", x, weight)), self.each("ADD", self.pool(weight), 0.01))

    def resize(self, x, side):
        if side == self.shape(x)[1]:
            return x
        size = self.constant([side, side], np.int32)
        return self.apply("RESIZE_BILINEAR", [x, size], [1, side, side, self.shape(x)[3]], {3: ("Bool", True)})

    def join(self, parts):
        shape = [*self.shape(parts[0])[:3], sum(self.shape(part)[3] for part in parts)]
        return self.apply("CONCATENATION", parts, shape, {0: ("Int32", 3)})
