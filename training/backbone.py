"""The pretrained network."""

import timm
import torch
from timm.models.vision_transformer import Block
from torch import Tensor, nn

from views import SIDE

NAME = "vit_small_patch16_224.augreg_in21k"
WIDTH = 384
GRID = SIDE // 16
TAPS = (3, 6, 9, 11)


class Backbone(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.vit = timm.create_model(NAME, pretrained=True, img_size=SIDE).eval()
        self.requires_grad_(False)

    def forward(self, image: Tensor) -> tuple[Tensor, list[Tensor]]:
        """Takes colors from -1 to 1. Gives the summary, and the tokens after each tapped block."""
        return self.read(self.embed(image))

    def embed(self, image: Tensor) -> Tensor:
        first = self.vit.cls_token.expand(len(image), -1, -1)
        tokens: Tensor = torch.cat([first, self.vit.patch_embed(image)], 1) + self.vit.pos_embed
        return tokens

    def read(self, tokens: Tensor) -> tuple[Tensor, list[Tensor]]:
        taps = []
        for depth, block in enumerate(self.vit.blocks[:-1], 1):
            tokens = block(tokens)
            if depth in TAPS:
                taps.append(tokens)
        return self.vit.norm(summary_through(self.vit.blocks[-1], tokens)), taps


def summary_through(block: Block, tokens: Tensor) -> Tensor:
    """Runs a block for the first token alone, which saves most of its work."""
    attention = block.attn
    heads = attention.num_heads
    normed = block.norm1(tokens)
    weight, bias = attention.qkv.weight, attention.qkv.bias
    query = nn.functional.linear(normed[:, 0], weight[:WIDTH], bias[:WIDTH])
    keys, values = (
        nn.functional.linear(normed, weight[at : at + WIDTH], bias[at : at + WIDTH])
        .unflatten(2, (heads, -1))
        .transpose(1, 2)
        for at in (WIDTH, 2 * WIDTH)
    )
    odds = (query.unflatten(1, (heads, 1, -1)) * attention.scale) @ keys.transpose(2, 3)
    summary = tokens[:, 0] + attention.proj((odds.softmax(-1) @ values).flatten(1))
    return summary + block.mlp(block.norm2(summary))


def to_image(pixels: Tensor) -> Tensor:
    return pixels.permute(0, 3, 1, 2).float() / 127.5 - 1
