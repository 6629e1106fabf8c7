"""The `GarmentAnalyzer` that runs the project's own model in the server's process."""

from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from app.vision.analyzer import GarmentAnalysis
from app.vision.arrays import ByteArray, FloatArray
from app.vision.color_clusters import find_color_clusters, sample_garment_pixels
from app.vision.color_statistics import compute_color_statistics
from app.vision.cutout import crop_to_alpha, encode_png, remove_halo, render_alpha
from app.vision.framing import Region
from app.vision.garment_colors import choose_garment_colors, has_studio_background
from app.vision.labels import CATEGORY_BY_TYPE_NAME
from app.vision.mask_cleanup import clean_mask_logits, is_mask_plausible
from app.vision.model import GarmentModel, Prediction
from app.vision.networks import DEFAULT_MODEL_DIRECTORY
from app.vision.transparency import flatten_photo, get_existing_cutout_alpha
from app.vision.type_ranking import rank_types

MIN_GARMENT_PIXEL_COUNT = 256


def cut_out_garment(pixels: ByteArray, logits: FloatArray, region: Region) -> ByteArray | None:
    """Return the RGBA cut-out, or None when `logits` cover too few pixels."""
    alpha = render_alpha(logits, region, (pixels.shape[1], pixels.shape[0]))
    if cv2.countNonZero(alpha) < MIN_GARMENT_PIXEL_COUNT:
        return None
    cutout = crop_to_alpha(pixels, alpha)
    remove_halo(cutout)
    return cutout


class OnnxGarmentAnalyzer:
    """Thread-safe: a call keeps no state outside its own arrays."""

    def __init__(
        self, model_directory: Path = DEFAULT_MODEL_DIRECTORY, thread_count: int = 1
    ) -> None:
        # OpenCV's pool is process-wide, and would otherwise use every core for each request.
        cv2.setNumThreads(thread_count)
        self._thread_count = thread_count
        self._model = GarmentModel(model_directory, thread_count)

    def analyze(self, photo: Image.Image) -> GarmentAnalysis:
        no_garment = GarmentAnalysis(cutout_png=None, ranked_types=[], colors=[])
        pixels = flatten_photo(photo)
        prediction = self._model.predict_garment(pixels)
        if prediction is None or not (likely_types := rank_types(prediction.type_probabilities)):
            return no_garment

        logits = clean_mask_logits(prediction.mask_logits, CATEGORY_BY_TYPE_NAME[likely_types[0]])
        existing_alpha = get_existing_cutout_alpha(photo)
        is_usable = existing_alpha is not None or is_mask_plausible(prediction.mask_logits)
        # The type is the slowest step, so it starts first and runs beside the others.
        with ThreadPoolExecutor(self._thread_count) as executor:
            type_probabilities = executor.submit(self._model.classify_type, prediction, logits)
            if existing_alpha is None:
                cutout = executor.submit(
                    cut_out_garment, pixels, logits, prediction.region
                ).result()
            else:
                cutout = crop_to_alpha(np.asarray(photo.convert("RGB")), existing_alpha)
            if cutout is None:
                return no_garment
            png = executor.submit(encode_png, cutout)
            colors = executor.submit(self._find_colors, prediction, cutout, pixels)
        if not (ranked_types := rank_types(type_probabilities.result())):
            return no_garment
        return GarmentAnalysis(png.result() if is_usable else None, ranked_types, colors.result())

    def _find_colors(
        self, prediction: Prediction, cutout: ByteArray, pixels: ByteArray
    ) -> list[str]:
        oklab = sample_garment_pixels(cutout)
        statistics = compute_color_statistics(oklab, pixels)
        return choose_garment_colors(
            find_color_clusters(oklab),
            self._model.classify_color(prediction, statistics),
            has_studio_background(pixels),
        )
