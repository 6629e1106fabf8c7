"""The interface between the routes and a garment model."""

from dataclasses import dataclass
from typing import Protocol

from PIL import Image


@dataclass(frozen=True)
class GarmentAnalysis:
    """The result for one photo. The cut-out and the detection fail independently."""

    cutout_png: bytes | None
    """An RGBA PNG cropped to the garment, or None when the mask is implausible."""

    ranked_types: list[str]
    """The three most likely catalog types, or empty when the photo shows no garment."""

    colors: list[str]
    """One to three `#RRGGBB` colors, main color first, or empty when there is no garment."""


class GarmentAnalyzer(Protocol):
    def analyze(self, photo: Image.Image) -> GarmentAnalysis:
        """Analyze an upright RGB or RGBA `photo` of at most 1024 px on the long edge."""
        ...
