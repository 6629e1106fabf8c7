"""Trains one `GarmentNetwork`, on whole scenes or on close-ups."""

from dataclasses import dataclass
from pathlib import Path

import torch
from numpy.random import Generator
from torch import Tensor
from torch.utils.data import default_collate

from app.vision.framing import CLOSE_UP_SIZE, SCENE_SIZE
from training.losses import compute_category_loss, compute_class_loss, compute_mask_loss
from training.network import GarmentNetwork, normalize_images
from training.optimization import optimize_network
from training.samples import SampleGenerator

BACKBONE_WEIGHTS_PATH = Path("weights/mobilenetv3-large-1cd25616.pth")
BATCH_SIZE = 24
# The high-resolution blocks cost the most time and gain the least from fine-tuning.
FROZEN_BLOCK_COUNT = 5


@dataclass(frozen=True)
class View:
    size: int
    is_close_up: bool
    mask_loss_weight: float
    step_count: int


SCENE_VIEW = View(SCENE_SIZE, is_close_up=False, mask_loss_weight=5, step_count=5000)
CLOSE_UP_VIEW = View(CLOSE_UP_SIZE // 2, is_close_up=True, mask_loss_weight=4, step_count=3900)


def train_network(view: View, data_directory: Path, checkpoint_path: Path, seed: int) -> None:
    torch.manual_seed(seed)
    samples = SampleGenerator(data_directory)
    network = GarmentNetwork()
    network.backbone.load_imagenet_weights(data_directory / BACKBONE_WEIGHTS_PATH)
    network.backbone.features[:FROZEN_BLOCK_COUNT].requires_grad_(False).eval()
    network.to(memory_format=torch.channels_last)

    head_parameters = [
        parameter
        for name, parameter in network.named_parameters()
        if not name.startswith("backbone.")
    ]
    optimizer = torch.optim.AdamW(
        [
            {"params": network.backbone.parameters(), "lr": 4e-4},
            {"params": head_parameters, "lr": 2e-3},
        ],
        weight_decay=0.05,
        fused=True,
    )

    def compute_losses(rng: Generator) -> Tensor:
        batch = default_collate(
            [samples.draw_sample(view.size, view.is_close_up, rng) for _ in range(BATCH_SIZE)]
        )
        prediction = network(normalize_images(batch.image))
        masks = batch.mask[:, None] / 255
        mask_loss, draft_mask_loss = (
            compute_mask_loss(logits, masks, batch.has_reliable_mask)
            for logits in (prediction.mask_logits, prediction.draft_mask_logits)
        )
        return torch.stack(
            [
                view.mask_loss_weight * mask_loss,
                0.5 * draft_mask_loss,
                compute_class_loss(prediction.type_logits, batch.type_index),
                0.5 * compute_category_loss(prediction.type_logits, batch.type_index),
                compute_class_loss(prediction.color_logits, batch.color_index),
            ]
        )

    optimize_network(network, optimizer, compute_losses, view.step_count, seed, checkpoint_path)
