"""Strings that occur only in the owner's data, so that finding one proves a disclosure."""

MARKERS = {
    "user_id": "0badc0de-0000-4000-8000-00000000beef",
    "name": "Namemarker",
    "email": "emailmarker@example.com",
    "address": "Addressmarker",
    "note": "Notemarker",
    "caption": "Captionmarker",
    "photo_metadata": "Metadatamarker",
    "question": "Questionmarker",
    "share_token": "feedfacefeedfacefeedfacefeedface",
}


def find_markers(text):
    """Return the name of each marker that `text` holds, in any letter case."""
    return {name for name, marker in MARKERS.items() if marker.lower() in text.lower()}


def find_response_markers(response):
    """Return the markers in the headers and body of `response`, which may be an image."""
    return find_markers(response.serialize().decode("latin-1"))
