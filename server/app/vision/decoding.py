"""Turns uploaded bytes into the upright sRGB image, without metadata, that an analyzer takes."""

import re
import struct
from io import BytesIO

from PIL import ExifTags, Image, ImageCms

from app.errors import ApiError
from app.schemas.error import ErrorCode

MAX_PHOTO_MEGABYTES = 4
MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024
MAX_MEGAPIXELS = 25
MAX_EDGE_PIXELS = 1024

# Pillow's JPEG plugin also opens MPO, the multi-picture JPEG that some phones write.
_FORMATS = ("JPEG", "PNG", "WEBP")
_SIGNATURE = re.compile(rb"\xff\xd8|\x89PNG|RIFF.{4}WEBP", re.DOTALL)
# Pillow has no single exception type for malformed data.
_DECODER_ERRORS = (OSError, SyntaxError, ValueError, TypeError, IndexError, EOFError, struct.error)

_TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def open_photo(content: bytes) -> Image.Image:
    """Check the size and the header of `content` without decoding any pixel."""
    if not content:
        raise ApiError(ErrorCode.EMPTY_IMAGE, "The photo is an empty file.")
    if len(content) > MAX_PHOTO_BYTES:
        raise create_size_error()
    if not _SIGNATURE.match(content):
        raise ApiError(
            ErrorCode.UNSUPPORTED_IMAGE_FORMAT, "The photo is not a JPEG, PNG or WebP image."
        )
    try:
        photo = Image.open(BytesIO(content), formats=_FORMATS)
    except Image.DecompressionBombError as error:
        raise _create_pixel_count_error() from error
    except _DECODER_ERRORS as error:
        raise _create_corruption_error() from error
    if photo.width * photo.height > MAX_MEGAPIXELS * 1_000_000:
        raise _create_pixel_count_error()
    return photo


def decode_photo(photo: Image.Image) -> Image.Image:
    """Decode the result of `open_photo` to RGB or RGBA, at most `MAX_EDGE_PIXELS` on each edge."""
    try:
        photo.draft(None, (MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        photo.load()
    except _DECODER_ERRORS as error:
        raise _create_corruption_error() from error

    image = _reduce_to_max_edge(_normalize_mode(photo))
    image = _convert_to_srgb(image, photo.info.get("icc_profile"))
    transpose = _get_transpose(photo)
    if transpose is not None:
        image = image.transpose(transpose)
    image.info = {}
    return image


def create_size_error() -> ApiError:
    return ApiError(
        ErrorCode.REQUEST_TOO_LARGE, f"The upload is larger than {MAX_PHOTO_MEGABYTES} MB."
    )


def _create_pixel_count_error() -> ApiError:
    return ApiError(
        ErrorCode.TOO_MANY_PIXELS, f"The photo has more than {MAX_MEGAPIXELS} megapixels."
    )


def _create_corruption_error() -> ApiError:
    return ApiError(ErrorCode.CORRUPT_IMAGE, "The photo is truncated or corrupt.")


def _normalize_mode(photo: Image.Image) -> Image.Image:
    """Copy `photo` to a mode that Pillow resamples and that keeps its color space."""
    if photo.mode == "I;16":
        # Pillow clips 16-bit values to 255 instead of scaling them.
        return photo.point(lambda value: value / 257).convert("L")
    if photo.has_transparency_data:
        return photo.convert("RGBA")
    return photo.convert(photo.mode if photo.mode in ("L", "CMYK") else "RGB")


def _reduce_to_max_edge(image: Image.Image) -> Image.Image:
    # `Image.thumbnail` rounds the short edge of a very narrow image to zero.
    scale = min(1, MAX_EDGE_PIXELS / max(image.size))
    width, height = (max(1, round(edge * scale)) for edge in image.size)
    return image.resize((width, height), reducing_gap=2)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    output_mode = "RGBA" if image.mode == "RGBA" else "RGB"
    if not icc_profile:
        return image.convert(output_mode)
    try:
        transform = ImageCms.buildTransform(
            ImageCms.getOpenProfile(BytesIO(icc_profile)),
            ImageCms.createProfile("sRGB"),
            image.mode,
            output_mode,
        )
    except ImageCms.PyCMSError:
        # Like image viewers, ignore a profile that is corrupt or is for another color space.
        return image.convert(output_mode)
    return transform.apply(image)


def _get_transpose(photo: Image.Image) -> Image.Transpose | None:
    # `ImageOps.exif_transpose` rewrites the EXIF block, which fails on a tag of the wrong type.
    try:
        orientation = photo.getexif().get(ExifTags.Base.Orientation, 1)
    except _DECODER_ERRORS:
        return None
    return _TRANSPOSE_BY_ORIENTATION.get(orientation)
