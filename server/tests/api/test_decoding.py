import pytest
from PIL import Image, ImageCms

from app.vision.decoding import decode_photo, open_photo
from tests.support.payloads import encode_image
from tests.support.photo_variants import PHOTO_VARIANTS

pytestmark = pytest.mark.filterwarnings("ignore:::PIL.TiffImagePlugin")

SRGB_PROFILE = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()


def decode_bytes(content):
    return decode_photo(open_photo(content))


def draw_corner_marker():
    """Draw a white 64 by 32 px image whose top left corner is black."""
    image = Image.new("RGB", (64, 32), "white")
    image.paste("black", (0, 0, 16, 16))
    return image


@pytest.mark.parametrize("variant", PHOTO_VARIANTS)
def test_variant_is_decoded_to_upright_rgb_without_metadata(variant):
    image = decode_bytes(PHOTO_VARIANTS[variant](draw_corner_marker()))

    corners = [(4, 4), (60, 4), (4, 28), (60, 28)]
    assert (image.mode, image.size) == ("RGB", (64, 32))
    assert [max(image.getpixel(corner)) < 64 for corner in corners] == [True, False, False, False]
    assert (image.info, dict(image.getexif())) == ({}, {})


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_long_edge_is_reduced_to_1024_pixels(image_format):
    content = encode_image(Image.new("RGB", (3000, 2250)), image_format)
    assert decode_bytes(content).size == (1024, 768)


@pytest.mark.parametrize(
    ("mode", "options"),
    [("RGBA", {}), ("RGBA", {"icc_profile": SRGB_PROFILE}), ("LA", {}), ("P", {"transparency": 0})],
)
def test_transparency_is_preserved(mode, options):
    image = decode_bytes(encode_image(Image.new(mode, (8, 8)), "PNG", **options))
    assert image.getchannel("A").getextrema() == (0, 0)


def test_16_bit_grayscale_is_scaled_to_8_bits():
    content = encode_image(Image.new("I;16", (8, 8), 0x8080), "PNG")
    assert decode_bytes(content).getpixel((0, 0)) == (128, 128, 128)


def test_embedded_profile_is_converted_to_srgb():
    swapped_profile = SRGB_PROFILE.replace(b"rXYZ", b"_XYZ")
    swapped_profile = swapped_profile.replace(b"bXYZ", b"rXYZ").replace(b"_XYZ", b"bXYZ")
    content = encode_image(Image.new("RGB", (8, 8), "red"), "PNG", icc_profile=swapped_profile)
    assert decode_bytes(content).getpixel((0, 0)) == pytest.approx((0, 0, 255), abs=2)


def test_corrupt_profile_is_ignored():
    content = encode_image(Image.new("RGB", (8, 8), "red"), "PNG", icc_profile=b"corrupt")
    assert decode_bytes(content).getpixel((0, 0)) == (255, 0, 0)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_corrupt_exif_is_ignored(image_format):
    content = encode_image(draw_corner_marker(), image_format, exif=b"Exif\0\0corrupt block")
    assert decode_bytes(content).size == (64, 32)


def test_orientation_tag_without_a_value_is_ignored():
    # One directory entry: tag 0x0112, type SHORT, and 2**24 values that the file does not hold.
    exif = b"Exif\0\0MM\0*" + bytes.fromhex("00000008 0001 0112 0003 01000001 00010000 00000000")
    assert decode_bytes(encode_image(draw_corner_marker(), exif=exif)).size == (64, 32)
