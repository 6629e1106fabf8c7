"""Array type aliases. OpenCV's stubs do not preserve dtypes, so the aliases document them."""

from typing import Any, TypeAlias

from numpy.typing import NDArray

ByteArray: TypeAlias = NDArray[Any]
"""uint8 values in [0, 255]."""

FloatArray: TypeAlias = NDArray[Any]
"""Floating-point values."""
