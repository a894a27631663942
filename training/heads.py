"""The small heads on the frozen features."""

import torch
import torch.nn.functional as F
from timm.data import ImageNetInfo
from torch import Tensor, nn

from dyes import dyed
from names import BORROWED_KINDS, COLORS
from photos import LABELS, read_rows

BAGS = ("handbag", "backpack", "clutch")
# How much more ImageNet's evidence counts when it is for a kind that we have photos of.
HOME_ADVANTAGE = 6.0
# At these log odds for all wearable classes together, a garment is as likely as none.
WEARABLE_FROM = -4.7


class Dense(nn.Linear):
    """A layer large enough to be stored as bytes. export.py finds it by this name."""


class Standardize(nn.Module):
    def __init__(self, samples: Tensor) -> None:
        super().__init__()
        self.mean, self.scale = samples.mean(0), 1 / (samples.std(0) + 1e-3)

    def forward(self, features: Tensor) -> Tensor:
        return (features - self.mean) * self.scale


def projection(matrix: Tensor, center: Tensor) -> Dense:
    layer = Dense(*matrix.shape)
    layer.load_state_dict({"weight": matrix.T, "bias": -center @ matrix})
    return layer


def set_loss(logits: Tensor, allowed: Tensor) -> Tensor:
    """Cross-entropy for labels that allow several names."""
    return (logits.logsumexp(1) - (logits + allowed.log()).logsumexp(1)).mean()


def fit_classifier(features: Tensor, allowed: Tensor, decay: float) -> nn.Sequential:
    standardize, layer = Standardize(features), nn.Linear(features.shape[1], allowed.shape[1])
    nn.init.zeros_(layer.weight)
    inputs = standardize(features)
    optimizer = torch.optim.LBFGS(layer.parameters(), max_iter=80, line_search_fn="strong_wolfe")

    def loss() -> Tensor:
        optimizer.zero_grad()
        value = set_loss(layer(inputs), allowed) + decay * layer.weight.square().sum()
        value.backward()
        return value

    optimizer.step(loss)
    return nn.Sequential(standardize, layer).requires_grad_(False)


class Gate(nn.Module):
    """Shares the odds among our own kinds, each borrowed kind, and nothing to wear."""

    def __init__(self, imagenet: nn.Linear) -> None:
        super().__init__()
        rows = read_rows(LABELS / "imagenet.csv")
        synsets = ImageNetInfo("imagenet-21k-goog").label_names()
        chosen = [synsets.index(row["synset"]) for row in rows]
        self.classes = Dense(imagenet.in_features, len(rows))
        self.classes.load_state_dict({k: v[chosen] for k, v in imagenet.state_dict().items()})
        groups = ["known", *BORROWED_KINDS, "bag"]
        self.members = torch.tensor(
            [[float(row["label"] == one) for row in rows] for one in groups]
        )

    def forward(self, summary: Tensor) -> tuple[Tensor, Tensor]:
        evidence = F.linear(self.classes(summary).exp(), self.members) + 1e-9
        wearable = (2 * (evidence.sum(1, keepdim=True).log() - WEARABLE_FROM)).sigmoid()
        sizes = 1, len(BAGS), len(BORROWED_KINDS) - len(BAGS), 1
        known, bags, accessories, any_bag = evidence.split(sizes, 1)
        bags = bags * (1 + any_bag / bags.sum(1, keepdim=True))
        shares = torch.cat([known * HOME_ADVANTAGE, bags, accessories], 1)
        odds = wearable * shares / shares.sum(1, keepdim=True)
        return odds[:, :1], odds[:, 1:]


class ColorHead(nn.Module):
    """Names each pixel's color, allowing for the light, and counts the garment's votes."""

    def __init__(self, features: Tensor) -> None:
        super().__init__()
        self.pixel, self.light = nn.Linear(6, 32), nn.Linear(9, 32)
        self.vote = nn.Sequential(nn.GELU(), nn.Linear(32, 32), nn.GELU(), nn.Linear(32, 16))
        self.count = nn.Linear(16, len(COLORS))
        self.hint = nn.Sequential(Standardize(features), nn.Linear(features.shape[1], len(COLORS)))
        self.count.load_state_dict({"weight": torch.eye(12, 16), "bias": torch.zeros(12)})

    def votes(self, colors: Tensor, mask: Tensor) -> Tensor:
        """Takes a row of colors from -1 to 1, and each one's share of garment."""
        inside, outside = (
            (weights / weights.sum(1, keepdim=True))[:, None]
            for weights in (mask.square() + 1e-4, 1.0001 - mask)
        )
        context = torch.cat([inside @ colors, outside @ colors, colors.amax(1, keepdim=True)], 2)
        gray = colors.mean(2, keepdim=True)
        pixels = torch.cat([2 * colors, 8 * (colors - gray) / (gray + 1.3)], 2)
        votes: Tensor = self.vote(self.pixel(pixels) + self.light(context)).softmax(2)
        return (inside @ votes)[:, 0]

    def forward(self, votes: Tensor, features: Tensor) -> Tensor:
        logits: Tensor = self.count((votes + 0.01).log()) + self.hint(features)
        return logits


def fit_colors(colors: Tensor, masks: Tensor, features: Tensor, wanted: Tensor) -> ColorHead:
    head = ColorHead(features)
    steps = 1500
    optimizer = torch.optim.AdamW(head.parameters(), weight_decay=0.02)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, 0.01, total_steps=steps)
    hint = head.get_parameter("hint.1.weight")
    for _ in range(steps):
        batch = torch.randint(len(colors), (64,))
        some = torch.randperm(colors.shape[1])[:160]
        light = (0.08 * torch.randn(64, 1, 1) + 0.02 * torch.randn(64, 1, 3)).exp()
        relit = ((colors[batch][:, some] + 1) * light - 1).clamp(max=1)
        logits = head(head.votes(relit, masks[batch][:, some]), features[batch])
        shares = masks[batch[:16]][:, some]
        strong, allowed = dyed(relit[:16], shares)
        dye_loss = set_loss(head(head.votes(strong, shares), features[batch[:16]]), allowed)
        (set_loss(logits, wanted[batch]) + 0.2 * (dye_loss + hint.square().sum())).backward()
        optimizer.step()
        optimizer.zero_grad()
        schedule.step()
    return head.requires_grad_(False)


def fit_look(everything: Tensor, firsts: Tensor, retakes: Tensor, length: int) -> Dense:
    """Keeps the directions in which garments differ most, and retakes of one garment least."""
    scale = 1 / (everything.std(0) + 1e-3)
    changes = (firsts - retakes) * scale
    noise = changes.T @ changes / len(changes)
    values, vectors = torch.linalg.eigh(noise + noise.diag().mean() * torch.eye(len(noise)))
    whitening = vectors * values.rsqrt()
    spread, directions = torch.linalg.eigh((everything * scale @ whitening).T.cov())
    kept = directions[:, -length:] * spread[-length:] ** -0.3
    return projection(scale[:, None] * whitening @ kept, everything.mean(0))


def fit_shape(gate: Gate, summaries: Tensor, length: int) -> Dense:
    """Keeps the directions that tell ImageNet's wearable classes apart, bags included."""
    weights = gate.classes.weight.detach()
    directions = torch.linalg.svd(weights - weights.mean(0), full_matrices=False).Vh
    return projection(directions[:length].T, summaries.mean(0))
