from io import BytesIO
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from properties.tests.factories import PropertyFactory


def build_mutation(visit=None, **overrides):
    """Return a body for POST /visits that edits `visit`, or else creates a visit."""
    return {
        "id": str(visit.id if visit else uuid4()),
        "mutationId": str(uuid4()),
        "baseVersion": visit.version if visit else 0,
        "propertyId": str(visit.property_id if visit else PropertyFactory().id),
        "visitedOn": "2027-01-09",
        "note": "Bright kitchen.",
        "scores": {"layout": 4, "condition": 3, "light": 5, "location": None, "value": 4},
        **overrides,
    }


def encode_image(size=(40, 30), image_format="JPEG", mode="RGB", color=0, **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def upload_photo(client, visit, content=None, **fields):
    file = SimpleUploadedFile("kitchen.jpg", content or encode_image())
    body = {"id": uuid4(), "visitId": visit.id, "file": file, **fields}
    return client.post("/photos", body, format="multipart")


def list_visits(client):
    return client.get("/visits").json()["results"]
