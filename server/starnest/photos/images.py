"""Turns an uploaded image into an upright sRGB JPEG with no metadata."""

import io
import logging
import struct
import threading
from dataclasses import dataclass

import pillow_heif
from PIL import ExifTags, Image, ImageCms, ImageOps, UnidentifiedImageError

from starnest.photos.errors import DamagedImage, ImageTooLarge, UnsupportedImage

logger = logging.getLogger(__name__)

ACCEPTED_FORMATS = ["JPEG", "PNG", "HEIF"]
MAX_EDGE_PIXELS = 1920
THUMBNAIL_EDGE_PIXELS = 480
JPEG_QUALITY = 85
UPRIGHT_ORIENTATION = 1
# Only a baseline JPEG can be decoded at a reduced scale. Other files need memory for every pixel.
MAX_BASELINE_JPEG_MEGAPIXELS = 64
MAX_OTHER_MEGAPIXELS = 25

BOX_HEADER = struct.Struct(">I4s")
SRGB_PROFILE = ImageCms.createProfile("sRGB")
DECODER_ERRORS = (
    OSError,
    ValueError,
    SyntaxError,
    EOFError,
    RuntimeError,
    IndexError,
    struct.error,
)

# Bounds the memory of a process to one decoded image.
_decoder_lock = threading.Lock()

pillow_heif.register_heif_opener()


@dataclass(frozen=True)
class ProcessedImage:
    jpeg: bytes
    thumbnail_jpeg: bytes
    width: int
    height: int


def process_image(content: bytes) -> ProcessedImage:
    """Decode `content`, whose format is detected from its bytes, and encode the stored variants."""
    with _decoder_lock:
        try:
            image = _decode_image(content)
        except UnidentifiedImageError as error:
            raise UnsupportedImage from error
        except (Image.DecompressionBombError, Image.DecompressionBombWarning) as error:
            raise ImageTooLarge from error
        except DECODER_ERRORS as error:
            raise DamagedImage from error

    thumbnail = _fit_image(image, THUMBNAIL_EDGE_PIXELS)
    return ProcessedImage(_encode_jpeg(image), _encode_jpeg(thumbnail), image.width, image.height)


def _decode_image(content: bytes) -> Image.Image:
    with Image.open(io.BytesIO(content), formats=ACCEPTED_FORMATS) as source:
        _check_pixel_count(source)
        if source.format == "HEIF":
            _check_heif_length(content)
        # Converting and transposing each copy the image, so it is reduced first.
        image = _reduce_image(source)
        orientation = _read_orientation(source)

    image = _convert_to_srgb(image)
    image.info.clear()
    # exif_transpose rewrites the EXIF block and fails on a malformed tag, so it gets only this one.
    exif = image.getexif()
    exif.clear()
    exif[ExifTags.Base.Orientation] = orientation
    return ImageOps.exif_transpose(image)


def _read_orientation(image: Image.Image) -> object:
    try:
        return image.getexif().get(ExifTags.Base.Orientation, UPRIGHT_ORIENTATION)
    except DECODER_ERRORS as error:
        logger.info("Ignoring an unreadable EXIF block: %s", error)
        return UPRIGHT_ORIENTATION


def _check_pixel_count(image: Image.Image) -> None:
    is_baseline_jpeg = image.format in ("JPEG", "MPO") and not image.info.get("progressive")
    max_megapixels = MAX_BASELINE_JPEG_MEGAPIXELS if is_baseline_jpeg else MAX_OTHER_MEGAPIXELS
    # Rounded down as on a camera's label: a "64 MP" sensor has 9248x6936, or 64.1 million, pixels.
    if image.width * image.height // 1_000_000 > max_megapixels:
        raise ImageTooLarge(
            f"The image is {image.width}x{image.height}; the limit is {max_megapixels} MP."
        )


def _check_heif_length(content: bytes) -> None:
    """Reject a file that ends inside its image data: libheif fills missing tiles with green."""
    offset = 0
    while offset + BOX_HEADER.size <= len(content):
        box_size, box_type = BOX_HEADER.unpack_from(content, offset)
        if box_size == 1:  # A 64-bit size follows the header.
            (box_size,) = struct.unpack_from(">Q", content, offset + BOX_HEADER.size)
        if box_size == 0:  # The box extends to the end of the file.
            return
        offset += box_size
        if box_type == b"mdat" and offset > len(content):
            raise DamagedImage


def _reduce_image(image: Image.Image) -> Image.Image:
    # Pillow resizes palette and 1-bit images without filtering, and clips 16-bit values.
    if image.mode in ("P", "1"):
        image = image.convert("RGBA" if image.mode == "P" else "L")
    elif image.mode == "I;16":
        image = image.point(lambda value: value / 257).convert("L")
    return _fit_image(image, MAX_EDGE_PIXELS)


def _fit_image(image: Image.Image, max_edge_pixels: int) -> Image.Image:
    # Image.thumbnail would round the short edge of a very narrow image down to 0.
    scale = min(1, max_edge_pixels / max(image.size))
    size = (max(1, round(image.width * scale)), max(1, round(image.height * scale)))
    image.draft(None, size)  # Makes the JPEG decoder scale down as far as `size` allows.
    return image.resize(size, Image.Resampling.LANCZOS)


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    icc_profile = image.info.get("icc_profile")
    if image.has_transparency_data:
        background = Image.new("RGBA", image.size, "white")
        image = Image.alpha_composite(background, image.convert("RGBA")).convert("RGB")

    if icc_profile:
        try:
            transform = ImageCms.buildTransform(
                io.BytesIO(icc_profile), SRGB_PROFILE, image.mode, "RGB"
            )
            return transform.apply(image)
        except ImageCms.PyCMSError as error:
            logger.info("Ignoring an unusable ICC profile: %s", error)
    return image.convert("RGB")


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
