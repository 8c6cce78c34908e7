from uuid import UUID

from django.db.models import OuterRef, Prefetch, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from rest_framework.exceptions import ValidationError

from core.errors import ConflictError
from visits.models import Visit, VisitLine, VisitPhoto


def load_summaries(visits: QuerySet[Visit]) -> QuerySet[Visit]:
    """Preload the cached properties that VisitSummarySerializer reads."""
    lines = VisitLine.objects.filter(visit=OuterRef("id")).values("visit")
    units_filled = Coalesce(Subquery(lines.annotate(total=Sum("filled")).values("total")), 0)
    photos = Prefetch("photos", VisitPhoto.objects.all(), to_attr="photo_list")
    # django-stubs reports the preloading of a cached property as a redefinition.
    return visits.prefetch_related(photos).annotate(units_filled=units_filled)  # type: ignore[no-redef]


def check_not_voided(visit: Visit) -> None:
    if visit.is_voided:
        raise ConflictError(f"Visit {visit.id} is voided.", "visit_voided")


def get_correctable_line(visit: Visit, slot_id: UUID) -> VisitLine:
    check_not_voided(visit)
    line = visit.lines.select_related("slot").filter(slot_id=slot_id).first()
    if line is None:
        raise ValidationError(
            {"slot_id": f"The visit has no line with slotId = {slot_id}."}, code="unknown_slot"
        )
    return line
