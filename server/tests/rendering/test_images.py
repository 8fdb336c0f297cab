"""Photos as phones and galleries save them."""

from io import BytesIO
from typing import Any

import pytest
from PIL import ExifTags, Image

from quitus.files.validation import identify_file
from quitus.rendering.images import resize_to_jpeg

SIZE = (80, 40)


def encode_image(image: Image.Image, image_format: str, **options: Any) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def resize_image(data: bytes) -> Image.Image:
    return Image.open(BytesIO(resize_to_jpeg(data, 40)))


GRAY = Image.new("RGB", SIZE, (128, 128, 128))
GRAY_PHOTOS = {
    "progressive": encode_image(GRAY, "JPEG", progressive=True),
    "gain map": encode_image(GRAY, "MPO", save_all=True, append_images=[GRAY.resize((8, 4))]),
    "motion photo": encode_image(GRAY, "JPEG") + b"\0\0\0\x18ftypmp42" + bytes(4096),
    "corrupt exif": encode_image(GRAY, "JPEG", exif=b"Exif\0\0truncated"),
    "grayscale": encode_image(GRAY.convert("L"), "JPEG"),
    "cmyk scan": encode_image(GRAY.convert("CMYK"), "JPEG"),
    "palette": encode_image(GRAY.quantize(), "PNG"),
    "screenshot": encode_image(GRAY.convert("RGBA"), "PNG"),
}


@pytest.mark.parametrize("name", GRAY_PHOTOS)
def test_photo_is_accepted_and_keeps_its_color(name: str) -> None:
    data = GRAY_PHOTOS[name]

    assert identify_file(BytesIO(data)) in ("jpg", "png")
    assert resize_image(data).getpixel((20, 10)) == pytest.approx((128, 128, 128), abs=3)


def test_portrait_photo_is_printed_upright() -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    assert resize_image(encode_image(GRAY, "JPEG", exif=exif)).size == (20, 40)


def test_printed_photo_holds_no_location() -> None:
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}

    assert not resize_image(encode_image(GRAY, "JPEG", exif=exif)).getexif()


def test_transparent_pixels_are_printed_white() -> None:
    data = encode_image(Image.new("RGBA", SIZE), "PNG")

    assert resize_image(data).getpixel((0, 0)) == (255, 255, 255)
