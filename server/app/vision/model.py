"""Runs the two stages of the ONNX model."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np
import onnxruntime

from app.vision.arrays import ByteArray, FloatArray
from app.vision.framing import CLOSE_UP_SIZE, PADDING_COLOR, SCENE_SIZE, Region, resample_region
from app.vision.mask_cleanup import keep_main_components

DEFAULT_MODEL_PATH = Path(__file__).with_name("garment_model.onnx")
OUTPUT_NAMES = ("mask_logits", "type_logits", "color_logits")
PRIOR_MASK_SIZE = CLOSE_UP_SIZE // 4
# The close-up shows the details that decide the type; the scene shows more of the lighting.
SCENE_TYPE_WEIGHT = 0.2
SCENE_COLOR_WEIGHT = 0.5
# Lower than the final threshold, so that the close-up includes parts that are still uncertain.
FRAMING_THRESHOLD = 0.35
FRAMING_MIN_COMPONENT_SHARE = 0.1


@dataclass(frozen=True)
class Prediction:
    region: Region
    """The part of the photo that `mask_logits` covers."""

    mask_logits: FloatArray
    type_probabilities: FloatArray
    color_probabilities: FloatArray


def compute_sigmoid(logits: FloatArray) -> FloatArray:
    probabilities: FloatArray = 0.5 + 0.5 * np.tanh(logits / 2)
    return probabilities


def combine_votes(
    scene_logits: FloatArray, close_up_logits: FloatArray, scene_weight: float
) -> FloatArray:
    logits = scene_weight * scene_logits + (1 - scene_weight) * close_up_logits
    exponentials = np.exp(logits - logits.max())
    probabilities: FloatArray = exponentials / exponentials.sum()
    return probabilities


class GarmentModel:
    """Locates the garment in the whole photo, then examines a close-up of it. Thread-safe."""

    def __init__(self, model_path: Path, thread_count: int) -> None:
        options = onnxruntime.SessionOptions()
        options.intra_op_num_threads = thread_count
        self._session = onnxruntime.InferenceSession(
            model_path, options, providers=["CPUExecutionProvider"]
        )

    def predict_garment(self, pixels: ByteArray) -> Prediction | None:
        """Return the prediction for RGB `pixels`, or None when nothing resembles a garment."""
        photo_region = Region(0, 0, pixels.shape[1], pixels.shape[0])
        # An integer-ratio area filter is several times faster than one for an arbitrary ratio.
        doubled_scene = cv2.resize(pixels, (2 * SCENE_SIZE, 2 * SCENE_SIZE))
        scene = cv2.resize(doubled_scene, (SCENE_SIZE, SCENE_SIZE), interpolation=cv2.INTER_AREA)
        scene_logits, scene_types, scene_colors = self._run_stage(scene, prior_mask=None)
        scene_mask = compute_sigmoid(scene_logits)
        framing_mask = (scene_mask > FRAMING_THRESHOLD).astype(np.uint8)
        if not framing_mask.any():
            return None

        framing_mask = keep_main_components(framing_mask, FRAMING_MIN_COMPONENT_SHARE)
        region = photo_region.locate_mask(framing_mask).expand_to_close_up()
        mask_logits, close_up_types, close_up_colors = self._run_stage(
            resample_region(pixels, photo_region, region, (CLOSE_UP_SIZE,) * 2, PADDING_COLOR),
            resample_region(scene_mask, photo_region, region, (PRIOR_MASK_SIZE,) * 2),
        )
        return Prediction(
            region,
            mask_logits,
            combine_votes(scene_types, close_up_types, SCENE_TYPE_WEIGHT),
            combine_votes(scene_colors, close_up_colors, SCENE_COLOR_WEIGHT),
        )

    def _run_stage(self, image: ByteArray, prior_mask: FloatArray | None) -> list[FloatArray]:
        """Run the close-up stage if `prior_mask` is given, and otherwise the scene stage."""
        unused_mask = np.zeros((PRIOR_MASK_SIZE, PRIOR_MASK_SIZE), np.float32)
        inputs = {
            "is_close_up": np.array(prior_mask is not None),
            "image": image,
            "prior_mask": unused_mask if prior_mask is None else prior_mask,
        }
        outputs: list[FloatArray] = self._session.run(OUTPUT_NAMES, inputs)
        return outputs
