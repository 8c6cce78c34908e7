from io import BytesIO
from typing import BinaryIO
from uuid import UUID

from django.core.files.base import ContentFile
from django.db import transaction
from PIL import Image, ImageOps
from rest_framework.exceptions import PermissionDenied, ValidationError

from accounts.models import Member
from core.errors import ConflictError
from routes.access import can_upload_for_machine, get_machine_driver_ids
from sync.versioning import publish_changes
from visits.models import Visit, VisitPhoto

MAX_PHOTOS_PER_VISIT = 5
MAX_PIXEL_COUNT = 25_000_000
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 85


def add_photo(
    *, member: Member, visit: Visit, photo_id: UUID, file: BinaryIO
) -> tuple[VisitPhoto, bool]:
    """Store the photo once per photo_id. Return it and whether this call created it."""
    is_author = member.is_manager or visit.driver_id == member.id
    if not is_author or not can_upload_for_machine(member=member, machine_id=visit.machine_id):
        raise PermissionDenied(f"The member may not add photos to visit {visit.id}.")
    content = _reencode_jpeg(file)

    with transaction.atomic():
        Visit.objects.select_for_update(no_key=True).get(id=visit.id)
        photo, is_created = VisitPhoto.objects.get_or_create(
            id=photo_id, defaults={"organization_id": visit.organization_id, "visit": visit}
        )
        if photo.visit_id != visit.id:
            raise ConflictError(f"id = {photo_id} belongs to another visit.", "photo_conflict")
        if is_created:
            if visit.photos.count() > MAX_PHOTOS_PER_VISIT:
                raise ConflictError(
                    f"The visit already has {MAX_PHOTOS_PER_VISIT} photos.", "too_many_photos"
                )
            photo.file.save(f"{photo_id}.jpg", ContentFile(content))
            publish_changes(
                visit.organization_id, driver_ids=get_machine_driver_ids(visit.machine_id)
            )
    return photo, is_created


def _reencode_jpeg(file: BinaryIO) -> bytes:
    """Return file as an upright JPEG of at most MAX_EDGE_PIXELS, without metadata."""
    output = BytesIO()
    try:
        with Image.open(file, formats=["JPEG"]) as image:
            # Image.open has read only the header, so nothing is decoded before this check.
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError
            image.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
            upright_image = ImageOps.exif_transpose(image).convert("RGB")
    except Image.DecompressionBombError:
        raise ValidationError(
            {"file": f"The image has more than {MAX_PIXEL_COUNT} pixels."}, code="too_many_pixels"
        ) from None
    except (OSError, SyntaxError, ValueError):
        raise ValidationError(
            {"file": "The file is not a valid JPEG image."}, code="invalid_image"
        ) from None
    upright_image.info.clear()
    upright_image.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()
