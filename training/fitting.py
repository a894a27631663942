"""The training loop of the two small convolutional networks."""

from collections.abc import Callable

import torch
import torch.nn.functional as F
from torch import Tensor, nn

STEPS = {"Decoder": 4700, "Silhouette": 7600}
COOLING_SHARE = 0.4


class Conv(nn.Module):
    """Keeps its filters as a matrix, for `fit` to orthogonalize."""

    def __init__(self, inputs: int, outputs: int, size: int = 3, stride: int = 1) -> None:
        super().__init__()
        self.size, self.stride = size, stride
        fan_in = inputs * size**2
        self.filters = nn.Parameter(torch.randn(outputs, fan_in) * fan_in**-0.5)
        self.norm = nn.BatchNorm2d(outputs)

    def forward(self, image: Tensor) -> Tensor:
        filters = self.filters.unflatten(1, (self.size, self.size, -1)).permute(0, 3, 1, 2)
        return self.norm(F.conv2d(image, filters, None, self.stride, (self.size - 1) // 2)).relu()


def orthogonalized(matrix: Tensor) -> Tensor:
    """Muon's update. PyTorch's own uses bfloat16, which is very slow on most processors."""
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(4):
        square = matrix @ matrix.T
        matrix = 3.4445 * matrix + (2.0315 * square @ square - 4.775 * square) @ matrix
    return matrix


def fit(model: nn.Module, batch_loss: Callable[[int], Tensor], rate: float) -> None:
    name = type(model).__name__
    filters = [layer.filters for layer in model.modules() if isinstance(layer, Conv)]
    momenta = [torch.zeros_like(one) for one in filters]
    others = [weight for key, weight in model.named_parameters() if not key.endswith("filters")]
    adam = torch.optim.Adam(others)
    step, total = 0, 0.0
    while step < STEPS[name]:
        pace = rate * min((step + 1) / 20, 1, (1 - step / STEPS[name]) / COOLING_SHARE)
        loss = batch_loss(step)
        gradients = torch.autograd.grad(loss, filters + others)
        with torch.no_grad():
            for weight, momentum, gradient in zip(filters, momenta, gradients, strict=False):
                update = orthogonalized(gradient.lerp(momentum.lerp_(gradient, 0.1), 0.9))
                weight.mul_(1 - pace * 0.03).sub_(update, alpha=pace)
        for other, gradient in zip(others, gradients[len(filters) :], strict=True):
            other.grad = gradient
        adam.param_groups[0]["lr"] = pace / 4
        adam.step()
        step, total = step + 1, total + loss.item()
        if step % 100 == 0:
            print(f"{name}, step {step}: loss {total / 100:.4f}", flush=True)
            total = 0
    model.eval().requires_grad_(False)
