"""Encodings of one picture as cameras and editors save it, each with a GPS position."""

from functools import partial

from PIL import ExifTags, Image

from tests.support.payloads import encode_image

# How a camera stores an upright picture under each EXIF orientation.
_STORED_TRANSPOSE_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_variant(image, image_format="JPEG", mode="RGB", orientation=1, **options):
    if orientation in _STORED_TRANSPOSE_BY_ORIENTATION:
        image = image.transpose(_STORED_TRANSPOSE_BY_ORIENTATION[orientation])
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    return encode_image(image.convert(mode), image_format, exif=exif, quality=90, **options)


PHOTO_VARIANTS = {
    **{f"orientation {value}": partial(encode_variant, orientation=value) for value in range(1, 9)},
    "progressive": partial(encode_variant, progressive=True),
    "grayscale": partial(encode_variant, mode="L"),
    "cmyk": partial(encode_variant, mode="CMYK"),
    "mpo": partial(
        encode_variant,
        image_format="MPO",
        orientation=6,
        save_all=True,
        append_images=[Image.new("RGB", (16, 16))],
    ),
    "png": partial(encode_variant, image_format="PNG", orientation=6),
    "webp": partial(encode_variant, image_format="WEBP", orientation=6),
}
