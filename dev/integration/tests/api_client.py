from io import BytesIO
from uuid import uuid4

import httpx
from PIL import Image

from dev.production.environment import PROXY_HEADERS
from dev.production.processes import TIMEOUT_SECONDS


def create_client(api_url):
    """Return a client that calls the server as its TLS proxy would."""
    return httpx.Client(base_url=api_url, headers=PROXY_HEADERS, timeout=TIMEOUT_SECONDS)


def request_code(client):
    """Request a registration code for a new email address, and return the address."""
    email = f"{uuid4().hex}@example.com"
    client.post("/auth/code", json={"email": email, "purpose": "registration"}).raise_for_status()
    return email


def register_buyer(api_url, inbox):
    client = create_client(api_url)
    email = request_code(client)
    registration = {
        "email": email,
        "code": inbox.wait_for_code(email),
        "password": "correct-horse-battery",
        "displayName": "Alex Rivera",
        "role": "buyer",
    }
    credentials = client.post("/auth/register", json=registration).raise_for_status().json()
    client.headers["Authorization"] = f"Bearer {credentials['access']}"
    return client


def save_visit(client, timeout=TIMEOUT_SECONDS):
    address = {"address": "710 Ashbury St", "lat": 37.7684, "lng": -122.4463}
    saved_property = client.post("/properties", json=address, timeout=timeout).json()
    visit = {
        "id": str(uuid4()),
        "mutationId": str(uuid4()),
        "baseVersion": 0,
        "propertyId": saved_property["id"],
        "visitedOn": "2027-01-09",
        "note": "Morning sun in the kitchen.",
        "scores": {"layout": 4, "condition": 3, "light": 5, "location": None, "value": 4},
    }
    return client.post("/visits", json=visit, timeout=timeout).raise_for_status().json()


def upload_photo(client, visit):
    jpeg_file = BytesIO()
    Image.new("RGB", (64, 48)).save(jpeg_file, "JPEG")
    return client.post(
        "/photos",
        data={"id": str(uuid4()), "visitId": visit["id"]},
        files={"file": ("photo.jpg", jpeg_file.getvalue(), "image/jpeg")},
    )
