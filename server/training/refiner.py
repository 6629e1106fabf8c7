"""The network that moves a coarse mask's outline onto the edges of the photo."""

import torch
from torch import Tensor, nn

from training.backbone import build_normalized_conv
from training.segmenter import DecoderStage

COARSE_LOGIT_RANGE = 8


class EdgeRefiner(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.stride_2 = nn.Sequential(*build_normalized_conv(4, 16, 3, stride=2), nn.ReLU())
        self.stride_4 = nn.Sequential(*build_normalized_conv(16, 24, 3, stride=2), nn.ReLU())
        self.stride_8 = nn.Sequential(
            *build_normalized_conv(24, 32, 3, stride=2),
            nn.ReLU(),
            *build_normalized_conv(32, 32, 3),
            nn.ReLU(),
            *build_normalized_conv(32, 32, 3),
            nn.ReLU(),
        )
        self.decode_4 = DecoderStage(32, 24, 24)
        self.decode_2 = DecoderStage(24, 16, 16)
        self.head = nn.Sequential(nn.Conv2d(16, 4, 1), nn.PixelShuffle(2))

    def forward(self, images: Tensor, coarse_masks: Tensor) -> Tensor:
        """Return mask logits for normalized `images` and same-sized mask probabilities."""
        centered_masks = coarse_masks - 0.5
        fine = self.stride_2(torch.cat([images, 2 * centered_masks], dim=1))
        medium = self.stride_4(fine)
        decoded = self.decode_2(self.decode_4(self.stride_8(medium), medium), fine)
        logits: Tensor = self.head(decoded) + COARSE_LOGIT_RANGE * centered_masks
        return logits
