from uuid import UUID

from django.db.models import OuterRef, Prefetch, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from rest_framework.exceptions import ValidationError

from core.errors import ConflictError
from visits.models import Visit, VisitLine


def load_summaries(visits: QuerySet[Visit]) -> QuerySet[Visit]:
    """Preload the cached properties that VisitSummarySerializer reads."""
    lines = VisitLine.objects.filter(visit=OuterRef("id")).values("visit")
    return visits.prefetch_related(Prefetch("photos", to_attr="photo_list")).annotate(
        units_filled=Coalesce(Subquery(lines.annotate(total=Sum("filled")).values("total")), 0)
    )


def get_correctable_line(visit: Visit, slot_id: UUID) -> VisitLine:
    if visit.is_voided:
        raise ConflictError(f"Visit {visit.id} is voided.", "visit_voided")
    line = visit.lines.select_related("slot").filter(slot_id=slot_id).first()
    if line is None:
        raise ValidationError(
            {"slot_id": f"The visit has no line with slotId = {slot_id}."}, code="unknown_slot"
        )
    return line
