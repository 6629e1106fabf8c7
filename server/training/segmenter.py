"""The network that predicts a coarse mask, the garment type and the color family."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from app.vision.labels import COLOR_CLASS_COUNT
from training.backbone import MobileNetV3, TypeHead, build_normalized_conv

CONTRAST_CHANNELS = 16


class Prediction(NamedTuple):
    mask_logits: Tensor
    type_logits: Tensor
    color_logits: Tensor
    draft_mask_logits: Tensor


def pool_weighted(features: Tensor, weights: Tensor) -> Tensor:
    # The ratio is the same for every image size, so the ONNX export can treat it as a constant.
    weights = functional.avg_pool2d(weights, int(weights.shape[-1] // features.shape[-1]))
    return (features * weights).mean((2, 3)) / (weights.mean((2, 3)) + 1e-3)


class DecoderStage(nn.Module):
    def __init__(self, coarse_channels: int, skip_channels: int, channels: int) -> None:
        super().__init__()
        self.coarse = nn.Conv2d(coarse_channels, channels, 1, bias=False)
        self.skip = nn.Sequential(*build_normalized_conv(skip_channels, channels, 1))
        self.mix = nn.Sequential(
            nn.ReLU(inplace=True), *build_normalized_conv(channels, channels, 3), nn.ReLU()
        )

    def forward(self, coarse: Tensor, skip: Tensor) -> Tensor:
        upsampled = functional.interpolate(self.coarse(coarse), scale_factor=2, mode="bilinear")
        output: Tensor = self.mix(upsampled + self.skip(skip))
        return output


class AppearanceContrast(nn.Module):
    """Measures how far each location's color and texture are from the garment's average.

    A convolution cannot compare a patch with the rest of the garment, which is what separates a
    plain sleeve from a patterned bed sheet.
    """

    def __init__(self, feature_channels: int) -> None:
        super().__init__()
        self.embed = nn.Sequential(
            *build_normalized_conv(feature_channels + 3, CONTRAST_CHANNELS, 1)
        )

    def forward(self, features: Tensor, thumbnails: Tensor, draft_mask: Tensor) -> Tensor:
        # The factor brings the pixels to the magnitude of the backbone's features.
        appearance: Tensor = self.embed(torch.cat([features, 8 * thumbnails], dim=1))
        average = pool_weighted(functional.avg_pool2d(appearance, 4), draft_mask.square())
        return (appearance - average[:, :, None, None]).abs()


class Segmenter(nn.Module):
    def __init__(self) -> None:
        super().__init__()
        self.backbone = MobileNetV3()
        self.bottleneck = nn.Sequential(*build_normalized_conv(960, 96, 1))
        self.context = nn.Linear(960, 96)
        self.stride_16 = DecoderStage(96, 112, 64)
        self.draft_mask_head = nn.Conv2d(64, 1, 1)
        self.contrast = AppearanceContrast(24)
        self.stride_8 = DecoderStage(64, 40 + CONTRAST_CHANNELS, 32)
        self.stride_4 = DecoderStage(32, 24 + CONTRAST_CHANNELS, 16)
        self.mask_head = nn.Sequential(nn.Conv2d(16, 4, 3, padding=1), nn.PixelShuffle(2))
        self.type_head = TypeHead()
        # ImageNet features are largely invariant to color, so the head also sees raw pixels.
        self.pixel_encoder = nn.Sequential(
            nn.Conv2d(3, 32, 1), nn.ReLU(inplace=True), *build_normalized_conv(32, 64, 1), nn.ReLU()
        )
        self.color_head = nn.Sequential(
            nn.Linear(64 + 64 + 40 + 112, 192),
            nn.BatchNorm1d(192),
            nn.ReLU(inplace=True),
            nn.Dropout(0.2),
            nn.Linear(192, COLOR_CLASS_COUNT),
        )

    def forward(self, images: Tensor) -> Prediction:
        """Predict from normalized square `images` whose side is a multiple of 32."""
        features = self.backbone(images)
        deep_features = self.backbone.conv(features[15])
        context = self.context(deep_features.mean((2, 3)))[:, :, None, None]
        decoded = functional.relu(self.bottleneck(deep_features) + context)
        decoded = self.stride_16(decoded, features[12])
        draft_mask_logits = self.draft_mask_head(decoded)
        thumbnails = functional.avg_pool2d(images, 4)
        contrast = self.contrast(features[3], thumbnails, draft_mask_logits.detach().sigmoid())
        half_contrast = functional.avg_pool2d(contrast, 2)
        decoded = self.stride_8(decoded, torch.cat([features[6], half_contrast], dim=1))
        decoded = self.stride_4(decoded, torch.cat([features[3], contrast], dim=1))
        mask_logits = self.mask_head(decoded)

        mask = mask_logits.detach().sigmoid()
        embedding = self.backbone.classifier(pool_weighted(deep_features, mask + 0.1))
        pixels = self.pixel_encoder(functional.avg_pool2d(thumbnails, 2))
        color_features = [
            pool_weighted(pixels, mask),
            pool_weighted(pixels, 1 - mask),
            pool_weighted(features[6], mask),
            pool_weighted(features[12], mask),
        ]
        color_logits = self.color_head(torch.cat(color_features, dim=1))
        return Prediction(mask_logits, self.type_head(embedding), color_logits, draft_mask_logits)
