"""Writes a graph of built-in operators as a .tflite file, following LiteRT's schema.fbs."""

import flatbuffers
import numpy as np

# name: (BuiltinOperator, BuiltinOptions, version)
OPERATORS = {
    "ADD": (0, 11, 1), "AVERAGE_POOL_2D": (1, 5, 1), "CONCATENATION": (2, 10, 1), "CONV_2D": (3, 1, 1),
    "DEPTH_TO_SPACE": (5, 94, 1), "DEQUANTIZE": (6, 0, 5), "LOGISTIC": (14, 0, 1), "MAX_POOL_2D": (17, 5, 1),
    "MUL": (18, 21, 1), "RESHAPE": (22, 0, 1), "RESIZE_BILINEAR": (23, 15, 3), "TANH": (28, 0, 1),
    "PAD": (34, 0, 1), "SUB": (41, 28, 1), "DIV": (42, 29, 1), "ABS": (101, 0, 1),
}
TENSOR_TYPES = {"float32": 0, "float16": 1, "int32": 2, "int8": 9}


class Graph:
    """Tensors are indexes. A table is a dict from field slot to (scalar type, value)."""

    def __init__(self):
        self.tensors, self.operators, self.scales = [], [], {}

    def tensor(self, shape, data=None):
        self.tensors.append((list(shape), data))
        return len(self.tensors) - 1

    def shape(self, tensor):
        return self.tensors[tensor][0]

    def constant(self, values, dtype):
        data = np.asarray(values).astype(dtype)
        return self.tensor(data.shape, data)

    def quantized(self, values):
        """A constant in signed bytes, with a scale for each slice of its first axis."""
        scales = np.abs(values).max((1, 2, 3), keepdims=True).clip(1e-12) / 127
        tensor = self.constant(np.rint(values / scales), np.int8)
        self.scales[tensor] = scales.ravel().astype(np.float32)
        return tensor

    def apply(self, name, inputs, shape, options=None):
        output = self.tensor(shape)
        self.operators.append((name, inputs, output, options or {}))
        return output

    def serialize(self, graph_input, graph_output):
        builder = flatbuffers.Builder()

        def table(fields):
            builder.StartObject(max(fields, default=-1) + 1)
            for slot, (kind, value) in fields.items():
                getattr(builder, f"Prepend{kind}Slot")(slot, value, 0 if kind == "UOffsetTRelative" else None)
            return builder.EndObject()

        def child(offset):
            return "UOffsetTRelative", offset

        def integers(values):
            return child(builder.CreateNumpyVector(np.array(values, np.int32)))

        def tables(offsets):
            builder.StartVector(4, len(offsets), 4)
            for offset in reversed(offsets):
                builder.PrependUOffsetTRelative(offset)
            return child(builder.EndVector())

        buffers, tensors, operators = [table({})], [], []
        for index, (shape, data) in enumerate(self.tensors):
            if data is not None:
                builder.Prep(16, data.nbytes)
                buffers.append(table({0: child(builder.CreateByteVector(data.tobytes()))}))
            fields = {
                0: integers(shape),
                1: ("Int8", 0 if data is None else TENSOR_TYPES[data.dtype.name]),
                2: ("Uint32", 0 if data is None else len(buffers) - 1),
                3: child(builder.CreateString(f"t{index}")),
            }
            if (scales := self.scales.get(index)) is not None:
                zero_points = child(builder.CreateNumpyVector(np.zeros(len(scales), np.int64)))
                fields[4] = child(table({2: child(builder.CreateNumpyVector(scales)), 3: zero_points}))
            tensors.append(table(fields))
        for name, inputs, output, options in self.operators:
            fields = {0: ("Uint32", list(OPERATORS).index(name)), 1: integers(inputs), 2: integers([output])}
            if options_type := OPERATORS[name][1]:
                fields |= {3: ("Uint8", options_type), 4: child(table(options))}
            operators.append(table(fields))
        codes = [table({0: ("Int8", code), 2: ("Int32", version), 3: ("Int32", code)}) for code, _, version in OPERATORS.values()]
        graph = table({0: tables(tensors), 1: integers([graph_input]), 2: integers([graph_output]), 3: tables(operators)})
        builder.Finish(table({0: ("Uint32", 3), 1: tables(codes), 2: tables([graph]), 4: tables(buffers)}), b"TFL3")
        return builder.Output()
