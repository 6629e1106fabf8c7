"""A resumable optimization loop with weight averaging."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from numpy.random import Generator
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

logger = logging.getLogger(__name__)

WARMUP_STEP_COUNT = 100
DECAY_FRACTION = 0.6
CHECKPOINT_INTERVAL = 100
EMA_DECAY = 0.995


@dataclass(frozen=True)
class TrainingRun:
    data_directory: Path
    checkpoint_path: Path
    seed: int
    rank: int
    """The index of this process among those that train one network. Rank 0 writes checkpoints."""


def compute_learning_rate_factor(step: int, step_count: int) -> float:
    """Warm up, hold, then decay linearly over the last `DECAY_FRACTION` of the steps."""
    warmup = (step + 1) / WARMUP_STEP_COUNT
    decay = (step_count - step) / (DECAY_FRACTION * step_count)
    return min(warmup, 1, decay)


def optimize_network(
    network: nn.Module,
    optimizer: torch.optim.Optimizer,
    compute_losses: Callable[[int, Generator], Tensor],
    step_count: int,
    run: TrainingRun,
) -> None:
    """Minimize the sum of `compute_losses`, resuming from `run.checkpoint_path` if it exists.

    Each step seeds its own generators, so a resumed run draws the same batches.
    """
    average = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(EMA_DECAY), use_buffers=True)
    peak_learning_rates = [group["lr"] for group in optimizer.param_groups]
    checkpoint_path = run.checkpoint_path
    first_step = 0
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path, weights_only=True)
        network.load_state_dict(checkpoint["network"])
        optimizer.load_state_dict(checkpoint["optimizer"])
        average.module.load_state_dict(checkpoint["average"])
        first_step = checkpoint["step"]
        average.n_averaged.fill_(first_step)

    recent_losses = []
    for step in range(first_step, step_count):
        rng = np.random.default_rng([run.seed, run.rank, step])
        torch.manual_seed(int(rng.integers(2**32)))
        for group, peak in zip(optimizer.param_groups, peak_learning_rates, strict=True):
            group["lr"] = peak * compute_learning_rate_factor(step, step_count)
        losses = compute_losses(step, rng)
        optimizer.zero_grad()
        torch.autograd.backward(losses.sum())
        nn.utils.clip_grad_norm_(network.parameters(), 5)
        optimizer.step()
        average.update_parameters(network)
        recent_losses.append(losses.detach())

        if run.rank == 0 and ((step + 1) % CHECKPOINT_INTERVAL == 0 or step + 1 == step_count):
            state = {
                "network": network.state_dict(),
                "optimizer": optimizer.state_dict(),
                "average": average.module.state_dict(),
                "step": step + 1,
            }
            temporary_path = checkpoint_path.with_suffix(".tmp")
            torch.save(state, temporary_path)
            temporary_path.replace(checkpoint_path)
            mean_losses = torch.stack(recent_losses).mean(0).numpy().round(4)
            logger.info(
                "%s step %d/%d losses %s", checkpoint_path.stem, step + 1, step_count, mean_losses
            )
            recent_losses.clear()


def load_averaged_weights(network: nn.Module, checkpoint_path: Path) -> None:
    network.load_state_dict(torch.load(checkpoint_path, weights_only=True)["average"])
    network.eval()
