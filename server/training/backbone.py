"""MobileNetV3-Large, with the parameter names of the d-li14/mobilenetv3.pytorch checkpoint."""

from functools import partial
from pathlib import Path
from typing import NamedTuple

import torch
from torch import Tensor, nn

from app.vision.labels import TYPE_CLASS_COUNT


class BlockSpec(NamedTuple):
    kernel_size: int
    hidden_channels: int
    output_channels: int
    squeeze_channels: int
    uses_hard_swish: bool
    stride: int


WEIGHTS_PATH = Path("weights/mobilenetv3-large-1cd25616.pth")
IMAGENET_MEAN = (0.485, 0.456, 0.406)
IMAGENET_STANDARD_DEVIATION = (0.229, 0.224, 0.225)
# The high-resolution blocks cost the most time and gain the least from fine-tuning.
FROZEN_BLOCK_COUNT = 5
STEM_CHANNELS = 16
BLOCK_SPECS = (
    BlockSpec(3, 16, 16, 0, False, 1),
    BlockSpec(3, 64, 24, 0, False, 2),
    BlockSpec(3, 72, 24, 0, False, 1),
    BlockSpec(5, 72, 40, 24, False, 2),
    BlockSpec(5, 120, 40, 32, False, 1),
    BlockSpec(5, 120, 40, 32, False, 1),
    BlockSpec(3, 240, 80, 0, True, 2),
    BlockSpec(3, 200, 80, 0, True, 1),
    BlockSpec(3, 184, 80, 0, True, 1),
    BlockSpec(3, 184, 80, 0, True, 1),
    BlockSpec(3, 480, 112, 120, True, 1),
    BlockSpec(3, 672, 112, 168, True, 1),
    BlockSpec(5, 672, 160, 168, True, 2),
    BlockSpec(5, 960, 160, 240, True, 1),
    BlockSpec(5, 960, 160, 240, True, 1),
)


def normalize_images(images: Tensor) -> Tensor:
    """Convert uint8 (N, H, W, 3) images to normalized (N, 3, H, W) floats."""
    mean = torch.tensor(IMAGENET_MEAN).view(1, 3, 1, 1) * 255
    deviation = torch.tensor(IMAGENET_STANDARD_DEVIATION).view(1, 3, 1, 1) * 255
    return (images.permute(0, 3, 1, 2).float() - mean) / deviation


def build_normalized_conv(
    input_channels: int, output_channels: int, kernel_size: int, stride: int = 1, groups: int = 1
) -> list[nn.Module]:
    padding = kernel_size // 2
    return [
        nn.Conv2d(
            input_channels, output_channels, kernel_size, stride, padding, groups=groups, bias=False
        ),
        nn.BatchNorm2d(output_channels),
    ]


class SqueezeExcitation(nn.Module):
    def __init__(self, channels: int, squeeze_channels: int) -> None:
        super().__init__()
        self.fc = nn.Sequential(
            nn.Linear(channels, squeeze_channels),
            nn.ReLU(),
            nn.Linear(squeeze_channels, channels),
            nn.Hardsigmoid(),
        )

    def forward(self, features: Tensor) -> Tensor:
        gates: Tensor = self.fc(features.mean((2, 3)))
        return features * gates[:, :, None, None]


class InvertedResidual(nn.Module):
    def __init__(self, input_channels: int, spec: BlockSpec) -> None:
        super().__init__()
        hidden = spec.hidden_channels
        activation = nn.Hardswish if spec.uses_hard_swish else partial(nn.ReLU, inplace=True)
        depthwise = build_normalized_conv(hidden, hidden, spec.kernel_size, spec.stride, hidden)
        gate = (
            SqueezeExcitation(hidden, spec.squeeze_channels)
            if spec.squeeze_channels
            else nn.Identity()
        )
        projection = build_normalized_conv(hidden, spec.output_channels, 1)
        if input_channels == hidden:
            self.conv = nn.Sequential(*depthwise, activation(), gate, *projection)
        else:
            expansion = build_normalized_conv(input_channels, hidden, 1)
            self.conv = nn.Sequential(
                *expansion, activation(), *depthwise, gate, activation(), *projection
            )
        self.has_shortcut = spec.stride == 1 and input_channels == spec.output_channels

    def forward(self, features: Tensor) -> Tensor:
        output: Tensor = self.conv(features)
        return features + output if self.has_shortcut else output


class MobileNetV3(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        stem = nn.Sequential(*build_normalized_conv(3, STEM_CHANNELS, 3, 2), nn.Hardswish())
        input_channels = [STEM_CHANNELS, *(spec.output_channels for spec in BLOCK_SPECS[:-1])]
        self.features = nn.ModuleList([stem, *map(InvertedResidual, input_channels, BLOCK_SPECS)])
        self.conv = nn.Sequential(*build_normalized_conv(160, 960, 1), nn.Hardswish())
        self.classifier = nn.Sequential(nn.Linear(960, 1280), nn.Hardswish())

    def prepare_fine_tuning(self, data_directory: Path) -> None:
        """Load the ImageNet weights and freeze the first blocks."""
        weights = torch.load(data_directory / WEIGHTS_PATH, map_location="cpu", weights_only=True)
        self.load_state_dict({name: weights[name] for name in self.state_dict()})
        self.features[:FROZEN_BLOCK_COUNT].requires_grad_(False).eval()

    def forward(self, images: Tensor) -> list[Tensor]:
        """Return the output of the stem and of each block."""
        outputs = []
        for block in self.features:
            images = block(images)
            outputs.append(images)
        return outputs


class TypeHead(nn.Sequential):
    def __init__(self) -> None:
        super().__init__(nn.Dropout(0.3), nn.Linear(1280, TYPE_CLASS_COUNT))

    def add_logit_offsets(self, offsets: Tensor) -> None:
        self.get_parameter("1.bias").detach().add_(offsets)


def build_fine_tuning_optimizer(
    network: nn.Module, backbone_rate: float, head_rate: float
) -> torch.optim.Optimizer:
    """Use one learning rate for `network.backbone`, and another for the new layers."""
    head_parameters = [
        parameter
        for name, parameter in network.named_parameters()
        if not name.startswith("backbone.")
    ]
    groups = [
        {"params": network.backbone.parameters(), "lr": backbone_rate},
        {"params": head_parameters, "lr": head_rate},
    ]
    return torch.optim.AdamW(groups, weight_decay=0.05, fused=True)
