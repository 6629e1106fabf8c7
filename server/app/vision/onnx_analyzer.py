"""The `GarmentAnalyzer` that runs the project's own model in the server's process."""

from pathlib import Path

import cv2
import numpy as np
from PIL import Image

from app.vision.analyzer import GarmentAnalysis
from app.vision.color_clusters import find_color_clusters
from app.vision.cutout import crop_to_alpha, encode_png, remove_halo, render_alpha
from app.vision.garment_colors import choose_garment_colors, has_studio_background
from app.vision.labels import CATEGORY_BY_TYPE_NAME
from app.vision.mask_cleanup import clean_mask_logits, is_mask_plausible
from app.vision.model import DEFAULT_MODEL_PATH, GarmentModel
from app.vision.transparency import flatten_photo, get_existing_cutout_alpha
from app.vision.type_ranking import rank_types

MIN_GARMENT_PIXEL_COUNT = 256


class OnnxGarmentAnalyzer:
    """Thread-safe: a call keeps no state outside its own arrays."""

    def __init__(self, model_path: Path = DEFAULT_MODEL_PATH, thread_count: int = 1) -> None:
        # OpenCV's pool is process-wide, and would otherwise use every core for each request.
        cv2.setNumThreads(thread_count)
        self._model = GarmentModel(model_path, thread_count)

    def analyze(self, photo: Image.Image) -> GarmentAnalysis:
        no_garment = GarmentAnalysis(cutout_png=None, ranked_types=[], colors=[])
        pixels = flatten_photo(photo)
        prediction = self._model.predict_garment(pixels)
        if prediction is None or not (ranked_types := rank_types(prediction.type_probabilities)):
            return no_garment

        existing_alpha = get_existing_cutout_alpha(photo)
        if existing_alpha is None:
            category = CATEGORY_BY_TYPE_NAME[ranked_types[0]]
            logits = clean_mask_logits(prediction.mask_logits, category)
            alpha = render_alpha(logits, prediction.region, photo.size)
            if cv2.countNonZero(alpha) < MIN_GARMENT_PIXEL_COUNT:
                return no_garment
            cutout = crop_to_alpha(pixels, alpha)
            remove_halo(cutout)
        else:
            cutout = crop_to_alpha(np.asarray(photo.convert("RGB")), existing_alpha)

        is_usable = existing_alpha is not None or is_mask_plausible(prediction.mask_logits)
        colors = choose_garment_colors(
            find_color_clusters(cutout),
            prediction.color_probabilities,
            has_studio_background(pixels),
        )
        return GarmentAnalysis(encode_png(cutout) if is_usable else None, ranked_types, colors)
