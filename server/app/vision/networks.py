"""Runs the ONNX networks of the garment model."""

from pathlib import Path
from typing import NamedTuple

import onnxruntime

from app.vision.arrays import ByteArray, FloatArray

DEFAULT_MODEL_DIRECTORY = Path(__file__).with_name("weights")


class Segmentation(NamedTuple):
    mask_logits: FloatArray
    """Half the size of the image."""

    type_logits: FloatArray
    color_logits: FloatArray


def open_session(path: Path, thread_count: int) -> onnxruntime.InferenceSession:
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = thread_count
    # Otherwise an idle session's threads keep spinning, and slow down the next session.
    options.add_session_config_entry("session.force_spinning_stop", "1")
    return onnxruntime.InferenceSession(path, options, providers=["CPUExecutionProvider"])


class GarmentNetworks:
    """Images are square and RGB. Thread-safe."""

    def __init__(self, model_directory: Path, thread_count: int) -> None:
        self._segmenter = open_session(model_directory / "segmenter.onnx", thread_count)
        self._refiner = open_session(model_directory / "refiner.onnx", thread_count)
        # Two cores are left for PNG encoding and color analysis, which run at the same time.
        self._type_classifier = open_session(
            model_directory / "type_classifier.onnx", max(1, thread_count - 2)
        )
        self._color_classifier = open_session(model_directory / "color_classifier.onnx", 1)

    def segment_image(self, image: ByteArray) -> Segmentation:
        masks, types, colors, _ = self._segmenter.run(None, {"images": image[None]})
        return Segmentation(masks[0, 0], types[0], colors[0])

    def refine_mask(self, image: ByteArray, coarse_mask: FloatArray) -> FloatArray:
        """Return logits for `coarse_mask`, probabilities that have the size of `image`."""
        inputs = {"images": image[None], "coarse_masks": coarse_mask[None, None]}
        logits: FloatArray = self._refiner.run(None, inputs)[0][0, 0]
        return logits

    def classify_type(self, isolated_garment: ByteArray) -> FloatArray:
        inputs = {"images": isolated_garment[None]}
        logits: FloatArray = self._type_classifier.run(None, inputs)[0][0]
        return logits

    def classify_color(self, statistics: FloatArray, type_probabilities: FloatArray) -> FloatArray:
        inputs = {"statistics": statistics[None], "type_probabilities": type_probabilities[None]}
        logits: FloatArray = self._color_classifier.run(None, inputs)[0][0]
        return logits
