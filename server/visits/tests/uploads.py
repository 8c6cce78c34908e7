"""Uploads visits through the API, for the tests of every app."""

import uuid
from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone
from PIL import Image


def build_line(slot, *, counted, **fields):
    """Return a line that fills slot to its capacity. fields replaces camelCase keys."""
    return {
        "slotId": str(slot.id),
        "productId": str(slot.product_id),
        "expected": slot.level,
        "counted": counted,
        "filled": slot.capacity - counted + fields.get("removed", 0),
        "removed": 0,
        "swappedFromProductId": None,
        **fields,
    }


def build_swap_line(slot, product, *, counted, **fields):
    """Return a line that removes the old stock and fills slot with product."""
    swap_fields = {
        "productId": str(product.id),
        "swappedFromProductId": slot.product_id and str(slot.product_id),
        "removed": counted,
    }
    return build_line(slot, counted=counted, **swap_fields | fields)


def build_visit(machine, lines=(), *, completed_at=None, **fields):
    """Return the body of a service visit. completed_at is a datetime or an ISO 8601 string."""
    timestamp = str(completed_at or timezone.now())
    return {
        "machineId": str(machine.id),
        "kind": "service",
        "startedAt": timestamp,
        "completedAt": timestamp,
        "lines": list(lines),
        **fields,
    }


def put_visit(client, body, visit_id=None):
    return client.put(f"/visits/{visit_id or uuid.uuid4()}", body)


def upload_visit(client, machine, lines=(), **fields):
    """Upload a new visit, assert that it is accepted and return the response's JSON."""
    response = put_visit(client, build_visit(machine, lines, **fields))
    assert response.status_code == 201, response.json()
    return response.json()


def upload_count(client, slot, counted, completed_at=None, **line_fields):
    """Upload a service visit with one line, as build_line makes it."""
    line = build_line(slot, counted=counted, **line_fields)
    return upload_visit(client, slot.machine, [line], completed_at=completed_at)


def encode_image(size=(64, 48), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("L", size).save(output, image_format, **options)
    return output.getvalue()


def post_photo(client, visit_id, content=None, *, photo_id=None):
    file = SimpleUploadedFile("photo.jpg", content or encode_image(), "image/jpeg")
    body = {"id": photo_id or uuid.uuid4(), "file": file}
    return client.post(f"/visits/{visit_id}/photos", body, format="multipart")
