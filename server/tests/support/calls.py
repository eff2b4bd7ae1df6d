"""Sends an operation's request against the shared dataset, and undoes what it changes."""

import json
import shutil
from contextlib import contextmanager
from urllib.parse import urlencode

from django.conf import settings
from django.core.cache import cache
from django.db import transaction

from accounts.tests.clients import create_client
from tests.access_table import get_permitted_viewer
from tests.support.sample_inputs import build_sample_input


@contextmanager
def roll_back_changes(dataset):
    """Restore the rows, photo files and throttle counters on exit."""
    # Not `atomic`, inside which a service's own `atomic(durable=True)` raises.
    savepoint_id = transaction.savepoint()
    try:
        yield
    finally:
        transaction.savepoint_rollback(savepoint_id)
        shutil.copytree(dataset.media_directory, settings.MEDIA_ROOT, dirs_exist_ok=True)
        cache.clear()


def send_request(dataset, operation, viewer, data=None):
    """Send `data`, by default the sample input, as the query or body of `operation`."""
    data = build_sample_input(dataset, operation) if data is None else data
    method, path = operation.format(**dataset.ids).split()
    client = create_client(dataset.users.get(viewer))
    if method == "GET":
        return client.get(f"{path}?{urlencode(encode_text_values(data), doseq=True)}")
    if "file" in data:
        return client.post(path, encode_text_values(data), format="multipart")
    return client.generic(method, path, json.dumps(data), "application/json")


def send_edited_field(dataset, operation, field, edit_value):
    """Send the sample input as a permitted viewer, with `edit_value` applied to one `field`."""
    data = parent = build_sample_input(dataset, operation)
    *parent_keys, key = (int(part) if part.isdigit() else part for part in field.split("."))
    for parent_key in parent_keys:
        parent = parent[parent_key]
    parent[key] = edit_value(parent[key] if isinstance(parent, list) else parent.get(key, ""))
    return send_request(dataset, operation, get_permitted_viewer(operation), data)


def send_field_value(dataset, operation, field, value):
    return send_edited_field(dataset, operation, field, lambda _sample_value: value)


def encode_text_values(data):
    """Encode form or query text as bytes, since the client's encoders refuse a lone surrogate."""
    return {
        name: [value.encode(errors="surrogatepass")] if isinstance(value, str) else value
        for name, value in data.items()
    }
