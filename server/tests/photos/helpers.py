import io

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from starnest.photos.models import Photo


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_image_bytes(size=(400, 300), image_format="JPEG", **options):
    return encode_image(Image.new("RGB", size, "teal"), image_format, **options)


def upload_photo(client, content=None, name="photo.jpg", **fields):
    file = SimpleUploadedFile(name, create_image_bytes() if content is None else content)
    return client.post("/photos", {"file": file, **fields}, format="multipart")


def download_image(client, photo_id, variant="file"):
    return Image.open(io.BytesIO(client.get(f"/photos/{photo_id}/{variant}").content))


def insert_photo_rows(household, count):
    Photo.objects.bulk_create(
        Photo(household=household, object_key=f"absent/{index}.jpg", width=4, height=3)
        for index in range(count)
    )
