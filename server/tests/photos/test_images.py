import struct
import zlib

import pytest
from PIL import ExifTags, Image, ImageCms

from starnest.photos.storage import list_file_keys
from tests.photos.helpers import create_image_bytes, download_image, encode_image, upload_photo

RED = (255, 0, 0)
WHITE = (255, 255, 255)


@pytest.fixture
def store_image(owner_client, tv_client):
    """Upload bytes as a parent, and return the image that the TV receives."""

    def store(content, name="photo.jpg"):
        photo = upload_photo(owner_client, content, name).json()
        image = download_image(tv_client, photo["id"])
        assert (image.format, image.mode, image.size) == (
            "JPEG",
            "RGB",
            (photo["width"], photo["height"]),
        )
        return image

    return store


def create_marked_image(size):
    image = Image.new("RGB", size, WHITE)
    image.paste(RED, (0, 0, size[0] // 4, size[1] // 4))
    return image


def find_marked_corner(image):
    right, bottom = image.width - 10, image.height - 10
    corners = {
        "top left": (10, 10),
        "top right": (right, 10),
        "bottom left": (10, bottom),
        "bottom right": (right, bottom),
    }
    [corner] = [
        name
        for name, point in corners.items()
        if image.getpixel(point) == pytest.approx(RED, abs=20)
    ]
    return corner


def create_exif(orientation):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    return exif


def forge_png_size(width, height):
    content = create_image_bytes(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", width, height) + content[24:29]
    return content[:12] + header + struct.pack(">I", zlib.crc32(header)) + content[33:]


def truncate(content):
    return content[: len(content) * 2 // 3]


@pytest.mark.parametrize(
    ("orientation", "expected_size", "expected_corner"),
    [
        (1, (400, 300), "top left"),
        (2, (400, 300), "top right"),
        (3, (400, 300), "bottom right"),
        (4, (400, 300), "bottom left"),
        (5, (300, 400), "top left"),
        (6, (300, 400), "top right"),
        (7, (300, 400), "bottom right"),
        (8, (300, 400), "bottom left"),
    ],
)
def test_jpeg_is_stored_upright(store_image, orientation, expected_size, expected_corner):
    image = store_image(
        encode_image(create_marked_image((400, 300)), exif=create_exif(orientation))
    )

    assert (image.size, find_marked_corner(image)) == (expected_size, expected_corner)
    assert ExifTags.Base.Orientation not in image.getexif()


def test_malformed_exif_tag_does_not_prevent_rotation(store_image):
    exif = create_exif(6)
    exif[ExifTags.Base.Make] = "Camera"
    # Relabels the text of Make (0x010F) as XResolution (0x011A), which must be a number.
    malformed_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    assert store_image(create_image_bytes(exif=malformed_exif)).size == (300, 400)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_photo_with_an_unreadable_exif_header_is_stored(store_image, image_format):
    content = create_image_bytes(image_format=image_format, exif=b"Exif\0\0not a TIFF header")

    assert store_image(content).size == (400, 300)


def test_rotated_heic_is_rotated_once(store_image):
    content = encode_image(create_marked_image((400, 300)), "HEIF", exif=create_exif(6).tobytes())

    image = store_image(content)

    assert (image.size, find_marked_corner(image)) == ((300, 400), "top right")


@pytest.fixture(scope="module")
def iphone_heic():
    return create_image_bytes((4032, 3024), "HEIF", enc_params={"preset": "ultrafast"})


@pytest.mark.parametrize("name", ["IMG_0001.HEIC", "renamed.jpg"])
def test_heic_reaches_the_tv_as_a_1920_px_jpeg(store_image, iphone_heic, name):
    image = store_image(iphone_heic, name)

    assert image.size == (1920, 1440)
    assert image.getpixel((960, 720)) == pytest.approx((0, 128, 128), abs=6)


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((2160, 3840), (1080, 1920)), ((64, 48), (64, 48)), ((9000, 1), (1920, 1))],
)
def test_long_edge_is_reduced_to_1920_px_and_never_enlarged(store_image, size, expected_size):
    assert store_image(create_image_bytes(size)).size == expected_size


def test_metadata_is_removed(store_image):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSLatitudeRef] = "N"

    image = store_image(create_image_bytes(exif=exif, comment="Home", xmp=b"<x:xmpmeta/>"))

    assert [marker for marker, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize(
    ("mode", "color", "options", "expected_color"),
    [
        ("RGBA", (0, 0, 0, 0), {}, WHITE),
        ("LA", (0, 0), {}, WHITE),
        ("P", 0, {"transparency": 0}, WHITE),
        ("I;16", 32896, {}, (128, 128, 128)),
        ("1", 1, {}, WHITE),
    ],
)
def test_png_mode_is_converted_to_rgb_on_white(store_image, mode, color, options, expected_color):
    image = store_image(encode_image(Image.new(mode, (2000, 20), color), "PNG", **options))

    assert image.getpixel((5, 5)) == pytest.approx(expected_color, abs=2)


def test_cmyk_jpeg_keeps_its_color(store_image):
    image = store_image(encode_image(Image.new("CMYK", (40, 30), (0, 255, 255, 0))))

    assert image.getpixel((5, 5)) == pytest.approx(RED, abs=4)


def test_color_profile_is_applied(store_image):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"____").replace(b"bXYZ", b"rXYZ").replace(b"____", b"bXYZ")
    )

    image = store_image(encode_image(Image.new("RGB", (40, 30), RED), icc_profile=swapped_profile))

    assert image.getpixel((5, 5)) == pytest.approx((0, 0, 255), abs=4)


def test_unreadable_color_profile_is_ignored(store_image):
    image = store_image(encode_image(Image.new("RGB", (40, 30), RED), icc_profile=b"not a profile"))

    assert image.getpixel((5, 5)) == pytest.approx(RED, abs=4)


def test_baseline_jpeg_may_exceed_the_limit_of_other_files(store_image):
    assert store_image(encode_image(Image.new("L", (9248, 6936)))).size == (1920, 1440)


@pytest.mark.parametrize(
    ("create_content", "expected_status", "expected_code"),
    [
        pytest.param(lambda: b"", 422, "unsupported_image", id="empty"),
        pytest.param(lambda: b"<svg/>", 422, "unsupported_image", id="text"),
        pytest.param(
            lambda: create_image_bytes(image_format="GIF"), 422, "unsupported_image", id="GIF"
        ),
        pytest.param(lambda: truncate(create_image_bytes()), 422, "damaged_image", id="JPEG"),
        pytest.param(
            lambda: truncate(create_image_bytes(image_format="PNG")), 422, "damaged_image", id="PNG"
        ),
        pytest.param(
            lambda: create_image_bytes(image_format="HEIF")[:-5], 422, "damaged_image", id="HEIC"
        ),
        pytest.param(lambda: forge_png_size(6000, 5000), 422, "image_too_large", id="30 MP PNG"),
        pytest.param(lambda: forge_png_size(10**5, 10**5), 422, "image_too_large", id="bomb"),
        pytest.param(
            lambda: encode_image(Image.new("L", (9000, 7500))),
            422,
            "image_too_large",
            id="67 MP JPEG",
        ),
        pytest.param(
            lambda: create_image_bytes().ljust(15 * 2**20 + 1),
            413,
            "payload_too_large",
            id="over 15 MB",
        ),
    ],
)
def test_bad_file_is_refused_and_leaves_nothing(
    owner_client, household, create_content, expected_status, expected_code
):
    response = upload_photo(owner_client, create_content())

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert not household.photos.exists()
    assert list_file_keys(household.id) == []
