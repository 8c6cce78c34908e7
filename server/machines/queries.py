from django.db.models import Prefetch, QuerySet

from machines.models import Machine, Slot


def prefetch_active_slots(machines: QuerySet[Machine]) -> QuerySet[Machine]:
    active_slots = Slot.objects.filter(archived=False).order_by("code")
    return machines.prefetch_related(Prefetch("slots", active_slots, to_attr="active_slots"))
