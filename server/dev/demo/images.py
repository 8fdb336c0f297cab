"""Signatures and photos, drawn from a seed so that the repository holds no image file."""

from io import BytesIO
from itertools import pairwise
from math import cos, pi, sin
from random import Random
from uuid import uuid4

from PIL import Image, ImageDraw, ImageFilter

from quitus.files.models import StoredFile
from quitus.files.service import store_file
from quitus.files.types import FileExtension
from quitus.landlords.models import Landlord

Point = tuple[float, float]

INK_COLOR = "#1B2559"
PHOTO_SIZE = (960, 720)
PLANK_WIDTH = 80
PLANK_LENGTH = 420


def draw_signature(name: str) -> Image.Image:
    """Draw slanted loops of varying height, underlined, at twice the final size."""
    random = Random(name)
    loop_count = random.randint(4, 8)
    loop_heights = [400, *(random.choice([110, 160, 240, 380]) for _ in range(loop_count - 1))]
    slant = random.uniform(0.05, 0.6)
    points: list[Point] = []
    for loop_index, height in enumerate(loop_heights):
        for step in range(60):
            angle = 2 * pi * step / 60
            rise = height * (1 - cos(angle)) / 2
            progress = (loop_index + step / 60) / loop_count
            x = 170 + 1200 * progress + height * 0.26 * sin(angle) + rise * slant
            points.append((x, 520 - rise - x * 0.03))
    end_x, end_y = points[-1]
    points += [(end_x + step * 8, end_y - step**2 * 0.12) for step in range(1, 32)]
    underline = [(330 + step * 24.0, 630 - 70 * sin(step / 36)) for step in range(50)]

    image = Image.new("RGBA", (1800, 720))
    canvas = ImageDraw.Draw(image)
    for stroke in (points, underline):
        for start, end in pairwise(stroke):
            canvas.line([start, end], fill=INK_COLOR, width=13)
            canvas.circle(end, 6, fill=INK_COLOR)
    return image.reduce(2)


def draw_parquet(*, is_scratched: bool) -> Image.Image:
    random = Random(0)
    width, height = PHOTO_SIZE
    image = Image.new("RGB", PHOTO_SIZE)
    canvas = ImageDraw.Draw(image)
    for top in range(0, height, PLANK_WIDTH):
        for left in range(-random.randrange(PLANK_LENGTH), width, PLANK_LENGTH):
            shade = random.randint(-16, 16)
            box = (left, top, left + PLANK_LENGTH, top + PLANK_WIDTH)
            canvas.rectangle(box, (190 + shade, 146 + shade, 98 + shade), "#7A5636", width=2)
            for grain_y in random.sample(range(top + 6, top + PLANK_WIDTH - 6), 7):
                grain = [(left + 6, grain_y), (left + PLANK_LENGTH - 6, grain_y + 3)]
                canvas.line(grain, (176 + shade, 131 + shade, 85 + shade), width=2)
    if is_scratched:
        scratch = [(220 + step * 13.0, 470 - 230 * sin(step / 34)) for step in range(42)]
        canvas.line(scratch, "#4E3420", width=9, joint="curve")
        canvas.line(scratch, "#F1E2C8", width=4, joint="curve")
    return image.filter(ImageFilter.GaussianBlur(1))


def store_image(landlord: Landlord, image: Image.Image) -> StoredFile:
    """Store a transparent image as PNG, and any other as JPEG."""
    extension: FileExtension = "png" if image.has_transparency_data else "jpg"
    output = BytesIO()
    image.save(output, "PNG" if extension == "png" else "JPEG")
    return store_file(landlord, uuid4(), extension, output)
