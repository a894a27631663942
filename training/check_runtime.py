"""Runs the model files on an older runtime, which refuses an operator or version that it lacks."""

import importlib
import sys
from pathlib import Path

import numpy as np

MODELS = Path(__file__).parent.parent / "assets/model"


def check(interpreter_module: str, file: Path) -> None:
    interpreter = importlib.import_module(interpreter_module).Interpreter(str(file))
    interpreter.allocate_tensors()
    # The phones pass inputs by position.
    pixels, settings = interpreter.get_input_details()
    interpreter.set_tensor(pixels["index"], np.full(pixels["shape"], 200, np.uint8))
    numbers = np.ones(settings["shape"], np.float32)
    numbers[:12] = np.eye(3, 4).flatten()
    interpreter.set_tensor(settings["index"], numbers)
    interpreter.invoke()
    (output,) = interpreter.get_output_details()
    values = interpreter.get_tensor(output["index"])
    if not np.isfinite(values).all():
        sys.exit(f"{file.name} gave numbers that are not finite.")
    print(f"{file.name} runs, and its output has the mean {values.mean():.4f}")


if __name__ == "__main__":
    for model in sorted(MODELS.glob("*.tflite")):
        check(sys.argv[1], model)
