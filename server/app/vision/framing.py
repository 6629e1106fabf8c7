"""The geometry of the two views that the model sees, shared by training and inference."""

from dataclasses import dataclass

import cv2
import numpy as np

from app.vision.arrays import ByteArray, FloatArray

NETWORK_SIZE = 256
# The segmenter sees the close-up at this size, which resolves heels and gaps between straps.
DETAIL_SIZE = 352
CLOSE_UP_SIZE = 2 * NETWORK_SIZE
CLOSE_UP_MARGIN = 1.12
# The ImageNet mean, which is zero after normalization.
PADDING_COLOR = (124, 116, 104)


def compute_close_up_extent(width: float, height: float) -> FloatArray:
    """Return the (width, height) of the close-up of a garment's bounding box.

    The short side is padded only part of the way to a square, which keeps both a hint of the
    garment's proportions and most of the resolution.
    """
    extent: FloatArray = np.sqrt(np.array([width, height]) * max(width, height)) * CLOSE_UP_MARGIN
    return extent


@dataclass(frozen=True)
class Region:
    """A rectangle in photo pixels. It may extend past the photo."""

    left: float
    top: float
    width: float
    height: float

    def locate_mask(self, mask: ByteArray) -> "Region":
        """Return the bounding box of `mask`, an array that covers this region."""
        left, top, width, height = cv2.boundingRect(mask)
        x_scale, y_scale = self.width / mask.shape[1], self.height / mask.shape[0]
        return Region(
            self.left + left * x_scale, self.top + top * y_scale, width * x_scale, height * y_scale
        )

    def expand_to_close_up(self) -> "Region":
        width, height = compute_close_up_extent(self.width, self.height).tolist()
        return Region(
            self.left - (width - self.width) / 2,
            self.top - (height - self.height) / 2,
            width,
            height,
        )


def resample_region(
    source: FloatArray,
    source_region: Region,
    target_region: Region,
    target_size: tuple[int, int],
    border_value: tuple[int, ...] = (0,),
) -> FloatArray:
    """Resample `source`, which covers `source_region`, to a (width, height) `target_region`."""
    source_density = np.divide(source.shape[1::-1], (source_region.width, source_region.height))
    scale = source_density * (target_region.width, target_region.height) / target_size
    origin = (target_region.left - source_region.left, target_region.top - source_region.top)
    # OpenCV's coordinates refer to pixel centers.
    offset = source_density * origin + (scale - 1) / 2
    return cv2.warpAffine(
        source,
        np.column_stack([np.diag(scale), offset]),
        target_size,
        flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        borderValue=border_value,
    )


def halve_image(image: ByteArray) -> ByteArray:
    return cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
