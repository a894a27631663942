"""Muon for the filters and AdamW for the rest, on one schedule."""

import torch


class Muon(torch.optim.Optimizer):
    """Momentum whose update is orthogonalized by Newton-Schulz steps."""

    def __init__(self, parameters, lr, weight_decay):
        super().__init__(parameters, {"lr": lr, "weight_decay": weight_decay})

    @torch.no_grad()
    def step(self):
        for group in self.param_groups:
            for weight in group["params"]:
                momentum = self.state[weight].setdefault("momentum", torch.zeros_like(weight))
                momentum.lerp_(weight.grad, 0.1)
                x = weight.grad.lerp(momentum, 0.9).reshape(len(weight), -1)
                x = x / (x.norm() + 1e-7)
                for _ in range(4):
                    gram = x @ x.T
                    x = torch.addmm(x, torch.addmm(gram, gram, gram, beta=-4.775, alpha=2.0315), x, beta=3.4445)
                weight.mul_(1 - group["lr"] * group["weight_decay"]).sub_(x.view(weight.shape), alpha=group["lr"])


class Optimizer:
    def __init__(self, network):
        self.network = network
        filters = [p for p in network.parameters() if p.dim() == 4 and p.shape[0] >= 16 and p.shape[1] >= 16]
        rest = [p for p in network.parameters() if all(p is not f for f in filters)]
        self.muon, self.adam = Muon(filters, 0, 0.06), torch.optim.AdamW(rest, 0, weight_decay=0.02)

    def step(self, loss, steps, progress):
        """The rate warms up for 100 steps, and falls over the last 80% of `progress`."""
        self.network.zero_grad()
        loss.backward()
        for optimizer, peak in ((self.muon, 0.02), (self.adam, 0.003)):
            optimizer.param_groups[0]["lr"] = peak * min(steps / 100, 1, 0.01 + (1 - progress) / 0.8)
            optimizer.step()
