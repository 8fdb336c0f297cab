"""Replacement of the file URLs in rendered HTML by data URIs."""

import re
from base64 import b64encode
from collections.abc import Callable
from io import BytesIO

from PIL import Image, ImageOps

from quitus.files.types import MIME_TYPES

FileLoader = Callable[[str], bytes]

# User text cannot match: its quotation marks are escaped.
IMAGE_SOURCE_PATTERN = re.compile(r'src="(/files/[\w-]+\.(jpg|png))(?:\?maxDimension=(\d+))?"')
JPEG_QUALITY = 60


def build_data_uri(data: bytes, mime_type: str) -> str:
    return f"data:{mime_type};base64,{b64encode(data).decode()}"


def resize_to_jpeg(data: bytes, max_dimension: int) -> bytes:
    output = BytesIO()
    with Image.open(BytesIO(data)) as image:
        image.thumbnail((max_dimension, max_dimension))
        # The copy has no EXIF data, so the orientation is applied to its pixels.
        upright_image = flatten_on_white(ImageOps.exif_transpose(image))
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def flatten_on_white(image: Image.Image) -> Image.Image:
    if image.has_transparency_data:
        image = Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA"))
    return image.convert("RGB")


def embed_images(html: str, load_file: FileLoader) -> str:
    """Inline each `src="<file URL>"`, downscaled when the URL ends in `?maxDimension=<pixels>`."""

    def build_source(match: re.Match[str]) -> str:
        file_url, extension, max_dimension = match.groups()
        data = load_file(file_url)
        if max_dimension:
            data, extension = resize_to_jpeg(data, int(max_dimension)), "jpg"
        return f'src="{build_data_uri(data, MIME_TYPES[extension])}"'

    return IMAGE_SOURCE_PATTERN.sub(build_source, html)
