"""Chooses a garment's colors from its pixel clusters and the model's color family.

Pixels give the shade, but depend on the light. The model names the family as a person would, so
the main color is moved toward that family until it has the right name.
"""

import numpy as np

from app.colors import (
    NAMED_COLORS,
    ColorFamily,
    convert_oklab_to_hex,
    find_named_color,
    get_anchor_coordinates,
)
from app.vision.arrays import ByteArray, FloatArray
from app.vision.color_clusters import ColorCluster
from app.vision.labels import COLOR_FAMILIES, MULTICOLOR_INDEX

MAX_COLOR_COUNT = 3
MIN_CLUSTER_SHARE = 0.15
MIN_MULTICOLOR_CLUSTER_SHARE = 0.08
MULTICOLOR_PROBABILITY = 0.4
# Standard deviations, in OKLab, of the error that lighting causes in L, a and b.
LIGHTING_ERROR = np.array([0.2, 0.05, 0.06])
# Under neutral light the error is far smaller, so pixels that match an anchor are strong evidence.
NEUTRAL_LIGHTING_ERROR = np.array([0.03, 0.005, 0.005])
NEUTRAL_LIGHTING_ODDS = 3
# How strongly a shop picture favors the family of its uncorrected pixels.
STUDIO_PIXEL_FAMILY_ODDS = 1000
STUDIO_BACKGROUND_LEVEL = 245
CORRECTION_FRACTIONS = (0.0, 0.3, 0.45, 0.6, 0.8, 1.0)
# White shows a color cast more than any other family, and has the least variation in shade.
WHITE_CORRECTION_FRACTIONS = (0.75, 1.0)
MIN_SHADE_CHROMA = 0.018
MIN_SHADE_HUE_COSINE = np.cos(np.radians(20))
MIN_SHADE_LIGHTNESS_RATIO = 0.52

_FAMILY_INDEX_BY_ANCHOR = [COLOR_FAMILIES.index(color.family) for color in NAMED_COLORS]


def has_studio_background(pixels: ByteArray) -> bool:
    """Return whether the border is mostly pure white, which rules out dim or tinted light."""
    border = np.concatenate([pixels[0], pixels[-1], pixels[:, 0], pixels[:, -1]])
    return bool(np.median(border.min(axis=1)) >= STUDIO_BACKGROUND_LEVEL)


def compute_log_density(differences: FloatArray, deviations: FloatArray) -> FloatArray:
    """Return the logarithm of a Gaussian that is 1 where `differences` is zero."""
    log_density: FloatArray = -0.5 * ((differences / deviations) ** 2).sum(axis=-1)
    return log_density


def choose_main_color(
    clusters: list[ColorCluster], family_probabilities: FloatArray, pixel_family_odds: float
) -> tuple[int, int]:
    """Return the indices of the most probable pair of a cluster and a palette anchor."""
    differences = np.array([cluster.oklab - get_anchor_coordinates() for cluster in clusters])
    pixel_families = [
        find_named_color(convert_oklab_to_hex(cluster.oklab)).family for cluster in clusters
    ]
    is_pixel_family = [
        [color.family is family for color in NAMED_COLORS] for family in pixel_families
    ]
    log_likelihoods = (
        np.log(pixel_family_odds) * np.array(is_pixel_family)
        + np.log([[cluster.share] for cluster in clusters])
        + np.log(family_probabilities[_FAMILY_INDEX_BY_ANCHOR] + 1e-6)
        + np.logaddexp(
            compute_log_density(differences, LIGHTING_ERROR),
            compute_log_density(differences, NEUTRAL_LIGHTING_ERROR)
            + np.log(NEUTRAL_LIGHTING_ODDS),
        )
    )
    return divmod(int(log_likelihoods.argmax()), len(NAMED_COLORS))


def correct_toward_anchor(oklab: FloatArray, anchor_index: int) -> str:
    """Return the hex of `oklab`, moved toward the anchor until it is in the anchor's family."""
    family = NAMED_COLORS[anchor_index].family
    direction = get_anchor_coordinates()[anchor_index] - oklab
    fractions = WHITE_CORRECTION_FRACTIONS if family is ColorFamily.WHITE else CORRECTION_FRACTIONS
    candidates = (convert_oklab_to_hex(oklab + fraction * direction) for fraction in fractions)
    return next(color for color in candidates if find_named_color(color).family is family)


def is_shade_of(first: FloatArray, second: FloatArray) -> bool:
    """Return whether two OKLab colors could be one dyed fabric in light and in deep shadow."""
    first_chroma, second_chroma = np.hypot(*first[1:]), np.hypot(*second[1:])
    darker, lighter = sorted((first[0], second[0]))
    return bool(
        min(first_chroma, second_chroma) > MIN_SHADE_CHROMA
        and first[1:] @ second[1:] > MIN_SHADE_HUE_COSINE * first_chroma * second_chroma
        and darker > MIN_SHADE_LIGHTNESS_RATIO * lighter
        and max(first_chroma, second_chroma) < 2 * min(first_chroma, second_chroma)
    )


def choose_garment_colors(
    clusters: list[ColorCluster], family_probabilities: FloatArray, is_studio_lit: bool = False
) -> list[str]:
    """Return one to three `#RRGGBB` colors of different families, main color first."""
    is_multicolor = family_probabilities[MULTICOLOR_INDEX] > MULTICOLOR_PROBABILITY
    min_share = MIN_MULTICOLOR_CLUSTER_SHARE if is_multicolor else MIN_CLUSTER_SHARE
    clusters = [cluster for cluster in clusters if cluster.share >= min_share]
    odds = STUDIO_PIXEL_FAMILY_ODDS if is_studio_lit else 1
    cluster_index, anchor_index = choose_main_color(clusters, family_probabilities, odds)
    main_oklab = clusters.pop(cluster_index).oklab
    main_color = correct_toward_anchor(main_oklab, anchor_index)

    color_by_family = {find_named_color(main_color).family: main_color}
    for cluster in clusters:
        if not is_shade_of(cluster.oklab, main_oklab):
            color = convert_oklab_to_hex(cluster.oklab)
            color_by_family.setdefault(find_named_color(color).family, color)
    return list(color_by_family.values())[:MAX_COLOR_COUNT]
