from uuid import UUID

from django.db.models import F, OuterRef, Prefetch, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from rest_framework.exceptions import ValidationError

from core.errors import ConflictError
from machines.slot_codes import get_natural_order
from visits.models import Correction, Visit, VisitLine, VisitPhoto


def load_summaries(visits: QuerySet[Visit]) -> QuerySet[Visit]:
    """Add what VisitSummarySerializer reads."""
    lines = VisitLine.objects.filter(visit=OuterRef("id")).values("visit")
    photos = VisitPhoto.objects.order_by("created_at")
    return visits.prefetch_related(Prefetch("photos", photos)).annotate(
        machine_name=F("machine__name"),
        driver_name=F("driver__display_name"),
        units_filled=Coalesce(Subquery(lines.annotate(total=Sum("filled")).values("total")), 0),
    )


def load_details(visits: QuerySet[Visit]) -> QuerySet[Visit]:
    """Add what VisitSerializer reads."""
    lines = VisitLine.objects.order_by(*get_natural_order("slot__code")).annotate(
        slot_code=F("slot__code"),
        product_name=F("product__name"),
        swapped_from_product_name=F("swapped_from_product__name"),
    )
    return load_summaries(visits).prefetch_related(Prefetch("lines", lines))


def get_corrections(visit: Visit) -> QuerySet[Correction]:
    """Return the corrections that changed the visit, oldest first."""
    is_price_of_visit = Q(
        price_record__in={line.price_record_id for line in visit.lines.all()},
        created_at__gte=visit.received_at,
    )
    return (
        Correction.objects.filter(Q(visit=visit) | is_price_of_visit)
        .prefetch_related("corrected_by", "slot", "price_record__product")
        .order_by("created_at")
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
