"""Draws the demo household's pictures: layered hills under a gradient sky.

`python -m dev.demo.landscapes DIRECTORY` writes them to files for the browser tests.
"""

import io
import math
import random
import sys
from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageColor, ImageDraw, ImageOps

PICTURE_COUNT = 12
LANDSCAPE_SIZE = (1920, 1080)
PORTRAIT_SIZE = (1080, 1440)
PORTRAIT_INDEXES = {3, 6, 8, 11}

RIDGE_COUNT = 5
TREE_COUNT = 14
STAR_COUNT = 140
# Pillow draws polygons without antialiasing, so the picture is drawn larger and then reduced.
SUPERSAMPLING = 2


@dataclass(frozen=True)
class Palette:
    zenith: str
    horizon: str
    sun: str
    far_ridge: str
    near_ridge: str
    has_stars: bool = False


PALETTES = [
    Palette("#5B3A8C", "#FFB27A", "#FFF1C9", "#D9798A", "#2A1745"),
    Palette("#4FA3E0", "#E3F4FA", "#FFFBE6", "#9CCBC4", "#1F5B45"),
    Palette("#0B1040", "#4B4E9E", "#F4F1FF", "#454A94", "#0C0E2B", has_stars=True),
    Palette("#F2855E", "#FFE3A3", "#FFFFFF", "#F0A868", "#7A2E2A"),
    Palette("#7FB6D9", "#FCE4EC", "#FFF8F0", "#C9CCEA", "#35507E"),
    Palette("#127C8A", "#F6EBB4", "#FFFDF0", "#86C2A5", "#0B3C49"),
]


def draw_demo_pictures() -> Iterator[bytes]:
    for index in range(PICTURE_COUNT):
        size = PORTRAIT_SIZE if index in PORTRAIT_INDEXES else LANDSCAPE_SIZE
        yield draw_landscape(size=size, seed=index)


def draw_landscape(*, size: tuple[int, int], seed: int) -> bytes:
    """Return a JPEG of `size`. `seed` selects the palette and the shapes."""
    generator = random.Random(seed)
    palette = PALETTES[seed % len(PALETTES)]
    image = _draw_sky((size[0] * SUPERSAMPLING, size[1] * SUPERSAMPLING), palette, generator)
    for index in range(RIDGE_COUNT):
        _draw_ridge(image, palette, generator, nearness=index / (RIDGE_COUNT - 1))

    output = io.BytesIO()
    image.reduce(SUPERSAMPLING).save(output, "JPEG", quality=92)
    return output.getvalue()


def _draw_sky(size: tuple[int, int], palette: Palette, generator: random.Random) -> Image.Image:
    width, height = size
    gradient = ImageOps.colorize(
        Image.linear_gradient("L"), palette.zenith, palette.horizon, whitepoint=150
    )
    image = gradient.resize(size, Image.Resampling.BILINEAR)
    draw = ImageDraw.Draw(image, "RGBA")
    for _ in range(STAR_COUNT if palette.has_stars else 0):
        position = (generator.uniform(0, width), generator.uniform(0, height / 2))
        draw.circle(position, generator.uniform(1, 4), fill=palette.sun)

    sun_center = (width * generator.uniform(0.25, 0.75), height * generator.uniform(0.22, 0.34))
    for relative_radius, alpha in ((0.2, 16), (0.15, 22), (0.11, 34), (0.075, 255)):
        draw.circle(
            sun_center, min(size) * relative_radius, fill=(*ImageColor.getrgb(palette.sun), alpha)
        )
    return image


def _draw_ridge(
    image: Image.Image, palette: Palette, generator: random.Random, *, nearness: float
) -> None:
    """Draw one ridge. `nearness` runs from 0 (jagged and pale) to 1 (smooth and wooded)."""
    width, height = image.size
    phases = [generator.uniform(0, math.tau) for _ in range(5)]
    roughness = 0.5 - 0.25 * nearness

    def get_elevation(x: float) -> float:
        waves = (
            roughness**octave * math.sin(x / height * 4 * 2.1**octave + phase)
            for octave, phase in enumerate(phases)
        )
        return height * (0.5 + 0.38 * nearness + (0.06 - 0.025 * nearness) * sum(waves))

    far_color, near_color = (
        ImageColor.getrgb(palette.far_ridge),
        ImageColor.getrgb(palette.near_ridge),
    )
    color = tuple(
        round(far + (near - far) * nearness)
        for far, near in zip(far_color, near_color, strict=True)
    )
    draw = ImageDraw.Draw(image)
    outline = [(x, get_elevation(x)) for x in range(0, width + 8, 8)]
    draw.polygon([*outline, (width, height), (0, height)], fill=color)

    for _ in range(TREE_COUNT if nearness > 0.7 else 0):
        x = generator.uniform(0, width)
        tier_height = height * generator.uniform(0.02, 0.05) * nearness**2
        for tier in range(3):
            base = get_elevation(x) + tier_height * (0.2 - 0.6 * tier)
            half_width = tier_height * (0.6 - 0.13 * tier)
            draw.polygon(
                [(x - half_width, base), (x + half_width, base), (x, base - tier_height * 1.2)],
                fill=color,
            )


if __name__ == "__main__":
    for file_index, content in enumerate(draw_demo_pictures(), start=1):
        Path(sys.argv[1], f"IMG_{file_index:04}.jpg").write_bytes(content)
