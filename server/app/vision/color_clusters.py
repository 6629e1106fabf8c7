"""Groups a garment's pixels by fabric color, ignoring folds and shadows."""

from dataclasses import dataclass
from itertools import combinations

import cv2
import numpy as np

from app.colors import convert_srgb_to_oklab
from app.vision.arrays import ByteArray, FloatArray

SAMPLE_COUNT = 2000
INITIAL_CLUSTER_COUNT = 6
ITERATION_COUNT = 6
# Added to lightness before division, so that sensor noise in dark fabric stays small.
LIGHTNESS_OFFSET = 0.25
LOG_LIGHTNESS_WEIGHT = 0.26
MERGE_DISTANCE = 0.075
# The fabric's color is taken from this lightness range, which excludes shadows and highlights.
LIT_QUANTILES = (0.4, 0.9)


@dataclass(frozen=True)
class ColorCluster:
    oklab: FloatArray
    share: float


def sample_garment_pixels(cutout: ByteArray) -> FloatArray:
    """Return OKLab rows for about `SAMPLE_COUNT` of the most opaque pixels of RGBA `cutout`."""
    alpha = cv2.extractChannel(cutout, 3)
    stride = max(1, int(np.sqrt(cv2.countNonZero(alpha) / SAMPLE_COUNT)))
    rows, columns = np.mgrid[: alpha.shape[0] : stride, : alpha.shape[1] : stride]
    # A regular grid could land on only one color of a striped fabric.
    jitter = np.random.default_rng(0).integers(stride, size=(2, *rows.shape))
    pixels = cutout[(rows + jitter[0]) % alpha.shape[0], (columns + jitter[1]) % alpha.shape[1]]
    return convert_srgb_to_oklab(pixels[pixels[..., 3] == pixels[..., 3].max()][:, :3] / 255)


def discount_shading(oklab: FloatArray) -> FloatArray:
    """Map OKLab to a space where a shadow, which scales L, a and b alike, is a short distance."""
    lightness = oklab[:, :1] + LIGHTNESS_OFFSET
    return np.hstack([LOG_LIGHTNESS_WEIGHT * np.log(lightness), oklab[:, 1:] / lightness])


def assign_clusters(points: FloatArray) -> list[FloatArray]:
    """Return the indices of each cluster, by k-means from quantiles of the principal axis."""
    centered_points = points - points.mean(axis=0)
    principal_axis = np.linalg.eigh(centered_points.T @ centered_points)[1][:, -1]
    groups = np.array_split(np.argsort(points @ principal_axis), INITIAL_CLUSTER_COUNT)
    for _ in range(ITERATION_COUNT):
        centers = np.array([points[group].mean(axis=0) for group in groups if len(group)])
        labels = ((centers**2).sum(axis=1) - 2 * points @ centers.T).argmin(axis=1)
        groups = [np.flatnonzero(labels == label) for label in np.unique(labels)]
    return groups


def merge_similar_clusters(points: FloatArray, groups: list[FloatArray]) -> list[FloatArray]:
    while len(groups) > 1:
        centers = [points[group].mean(axis=0) for group in groups]
        distance, first, second = min(
            (float(np.linalg.norm(centers[first] - centers[second])), first, second)
            for first, second in combinations(range(len(groups)), 2)
        )
        if distance > MERGE_DISTANCE:
            break
        other_groups = [group for index, group in enumerate(groups) if index not in (first, second)]
        groups = [*other_groups, np.concatenate([groups[first], groups[second]])]
    return groups


def average_lit_pixels(oklab: FloatArray) -> FloatArray:
    darkest, lightest = np.quantile(oklab[:, 0], LIT_QUANTILES, method="nearest")
    mean: FloatArray = oklab[(oklab[:, 0] >= darkest) & (oklab[:, 0] <= lightest)].mean(axis=0)
    return mean


def find_color_clusters(oklab: FloatArray) -> list[ColorCluster]:
    """Return the fabric colors among the result of `sample_garment_pixels`, largest share first."""
    points = discount_shading(oklab)
    groups = merge_similar_clusters(points, assign_clusters(points))
    return [
        ColorCluster(average_lit_pixels(oklab[group]), len(group) / len(oklab))
        for group in sorted(groups, key=len, reverse=True)
    ]
