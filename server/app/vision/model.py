"""Combines the networks' views of one photo into a prediction."""

from dataclasses import dataclass
from pathlib import Path

import cv2
import numpy as np

from app.vision.arrays import ByteArray, FloatArray
from app.vision.framing import (
    CLOSE_UP_SIZE,
    DETAIL_SIZE,
    PADDING_COLOR,
    Region,
    halve_image,
    resample_region,
)
from app.vision.isolation import isolate_garment
from app.vision.mask_cleanup import keep_main_components
from app.vision.networks import GarmentNetworks

# Lower than the final threshold, so that the close-up includes parts that are still uncertain.
FRAMING_THRESHOLD = 0.15
FRAMING_MIN_COMPONENT_SHARE = 0.1
# Alone, the refiner follows stripes and prints near the outline, which makes it jagged.
REFINER_WEIGHT = 0.55
# The segmenter's votes on the scene, and on the close-up.
MASK_VOTE_WEIGHTS = (1, 2)
TYPE_VOTE_WEIGHTS = (1, 2)
COLOR_VOTE_WEIGHTS = (1, 1)
# The segmenter's combined vote, and the classifier's.
FINAL_TYPE_WEIGHTS = (1, 4)
FINAL_COLOR_WEIGHTS = (1, 1)
# Below this probability the classifier also votes on the mirror image, which takes as long again.
CONFIDENT_TYPE_PROBABILITY = 0.6
MIRRORED_TYPE_WEIGHTS = (1, 2, 2)
CLOSE_UP_SHAPE = (CLOSE_UP_SIZE, CLOSE_UP_SIZE)


@dataclass(frozen=True)
class Prediction:
    region: Region
    """The part of the photo that `close_up` and `mask_logits` cover."""

    close_up: ByteArray
    mask_logits: FloatArray
    type_probabilities: FloatArray
    """From the segmenter alone, which also knows photos without a garment."""

    color_probabilities: FloatArray


def compute_sigmoid(logits: FloatArray) -> FloatArray:
    probabilities: FloatArray = 0.5 + 0.5 * np.tanh(logits / 2)
    return probabilities


def average_votes(votes: list[FloatArray], weights: tuple[float, ...]) -> FloatArray:
    # The weights' type keeps the result float32, which the networks take as input.
    average: FloatArray = np.average(votes, axis=0, weights=np.array(weights, np.float32))
    return average


def combine_votes(logits: list[FloatArray], weights: tuple[float, ...]) -> FloatArray:
    combined_logits = average_votes(logits, weights)
    exponentials = np.exp(combined_logits - combined_logits.max())
    probabilities: FloatArray = exponentials / exponentials.sum()
    return probabilities


class GarmentModel:
    """Locates the garment in the whole photo, then examines a close-up of it. Thread-safe."""

    def __init__(self, model_directory: Path, thread_count: int) -> None:
        self._networks = GarmentNetworks(model_directory, thread_count)

    def predict_garment(self, pixels: ByteArray) -> Prediction | None:
        """Return the prediction for RGB `pixels`, or None when nothing resembles a garment."""
        photo_region = Region(0, 0, pixels.shape[1], pixels.shape[0])
        # An integer-ratio area filter is several times faster than one for an arbitrary ratio.
        scene = self._networks.segment_image(halve_image(cv2.resize(pixels, CLOSE_UP_SHAPE)))
        scene_mask = compute_sigmoid(scene.mask_logits)
        framing_mask = (scene_mask > FRAMING_THRESHOLD).astype(np.uint8)
        if not framing_mask.any():
            return None

        framing_mask = keep_main_components(framing_mask, FRAMING_MIN_COMPONENT_SHARE)
        region = photo_region.locate_mask(framing_mask).expand_to_close_up()
        large_image = resample_region(pixels, photo_region, region, CLOSE_UP_SHAPE, PADDING_COLOR)
        close_up = self._networks.segment_image(cv2.resize(large_image, (DETAIL_SIZE, DETAIL_SIZE)))
        mask_votes = [
            resample_region(scene_mask, photo_region, region, close_up.mask_logits.shape),
            compute_sigmoid(close_up.mask_logits),
        ]
        views = (scene, close_up)
        return Prediction(
            region,
            halve_image(large_image),
            self._refine_outline(large_image, average_votes(mask_votes, MASK_VOTE_WEIGHTS)),
            combine_votes([view.type_logits for view in views], TYPE_VOTE_WEIGHTS),
            combine_votes([view.color_logits for view in views], COLOR_VOTE_WEIGHTS),
        )

    def classify_type(self, prediction: Prediction, mask_logits: FloatArray) -> FloatArray:
        """Return type probabilities that include the classifier's vote on the masked close-up."""
        mask = compute_sigmoid(halve_image(mask_logits))
        garment = isolate_garment(prediction.close_up, mask)
        votes = [np.log(prediction.type_probabilities), self._networks.classify_type(garment)]
        probabilities = combine_votes(votes, FINAL_TYPE_WEIGHTS)
        if probabilities.max() >= CONFIDENT_TYPE_PROBABILITY:
            return probabilities
        votes.append(self._networks.classify_type(cv2.flip(garment, 1)))
        return combine_votes(votes, MIRRORED_TYPE_WEIGHTS)

    def classify_color(self, prediction: Prediction, statistics: FloatArray) -> FloatArray:
        """Return color family probabilities that include the classifier's vote on `statistics`."""
        classifier_logits = self._networks.classify_color(statistics, prediction.type_probabilities)
        votes = [np.log(prediction.color_probabilities), classifier_logits]
        return combine_votes(votes, FINAL_COLOR_WEIGHTS)

    def _refine_outline(self, image: ByteArray, coarse_mask: FloatArray) -> FloatArray:
        clipped_mask = coarse_mask.clip(1e-4, 1 - 1e-4)
        coarse_logits = cv2.resize(np.log(clipped_mask / (1 - clipped_mask)), CLOSE_UP_SHAPE)
        refined_logits = self._networks.refine_mask(image, cv2.resize(coarse_mask, CLOSE_UP_SHAPE))
        return cv2.addWeighted(refined_logits, REFINER_WEIGHT, coarse_logits, 1 - REFINER_WEIGHT, 0)
