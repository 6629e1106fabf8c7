"""Runs only where the optional `training` dependency group is installed."""

import numpy as np
import pytest

torch = pytest.importorskip("torch")

from app.vision.framing import CLOSE_UP_SIZE  # noqa: E402
from app.vision.labels import TYPE_CLASS_COUNT  # noqa: E402
from app.vision.model import GarmentModel  # noqa: E402
from training.classifier import (  # noqa: E402
    ClassifierEnsemble,
    EfficientNetClassifier,
    MobileNetClassifier,
)
from training.color_classifier import ColorClassifier  # noqa: E402
from training.export import export_model  # noqa: E402
from training.optimization import CHECKPOINT_INTERVAL, TrainingRun, optimize_network  # noqa: E402
from training.refiner import EdgeRefiner  # noqa: E402
from training.segmenter import Segmenter  # noqa: E402


def fit_line(checkpoint_path, max_call_count=None):
    torch.manual_seed(0)
    network = torch.nn.Linear(1, 1)
    call_count = 0

    def compute_losses(_step, rng):
        nonlocal call_count
        if call_count == max_call_count:
            raise InterruptedError
        call_count += 1
        inputs = torch.tensor(rng.random((4, 1), np.float32))
        return (network(inputs) - 2 * inputs).square().mean(0)

    optimizer = torch.optim.AdamW(network.parameters(), lr=0.01)
    run = TrainingRun(checkpoint_path.parent, checkpoint_path, seed=0, rank=0)
    optimize_network(network, optimizer, compute_losses, 150, run)
    return torch.load(checkpoint_path)["average"]


def test_resumed_run_matches_an_uninterrupted_run(tmp_path):
    expected = fit_line(tmp_path / "uninterrupted.pt")
    with pytest.raises(InterruptedError):
        fit_line(tmp_path / "resumed.pt", max_call_count=CHECKPOINT_INTERVAL + 10)

    assert fit_line(tmp_path / "resumed.pt", max_call_count=CHECKPOINT_INTERVAL) == expected


@pytest.mark.filterwarnings("ignore")
def test_exported_model_predicts_a_mask_and_types(tmp_path):
    torch.manual_seed(0)
    type_classifier = ClassifierEnsemble([MobileNetClassifier(), EfficientNetClassifier()])
    export_model(Segmenter(), EdgeRefiner(), type_classifier, ColorClassifier(), tmp_path)

    model = GarmentModel(tmp_path, thread_count=1)
    prediction = model.predict_garment(np.zeros((300, 200, 3), np.uint8))
    type_probabilities = model.classify_type(prediction, prediction.mask_logits)

    assert prediction.mask_logits.shape == (CLOSE_UP_SIZE, CLOSE_UP_SIZE)
    assert type_probabilities.shape == (TYPE_CLASS_COUNT,)
