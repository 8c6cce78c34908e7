from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import Count, Exists, Expression, OuterRef, Prefetch, Q, QuerySet
from django.db.models.functions import Lower

from accounts.models import Organization
from core.search import build_search_filter
from machines.models import Machine, Slot
from machines.rules import MachineStatus, SlotStock, get_machine_status
from machines.slot_codes import get_natural_order
from routes.models import RouteStop


@dataclass(frozen=True)
class MachineSummary:
    machine: Machine
    slot_count: int
    status: MachineStatus


def lock_machine(machine_id: UUID) -> Machine:
    return Machine.objects.select_for_update(no_key=True).get(id=machine_id)


def lock_machines(machine_ids: Iterable[UUID]) -> list[Machine]:
    machines = Machine.objects.filter(id__in=machine_ids).order_by("id")
    return list(machines.select_for_update(no_key=True))


def lock_organization_machines(organization_id: UUID) -> None:
    machines = Machine.objects.filter(organization_id=organization_id).order_by("id")
    list(machines.select_for_update(no_key=True).values_list("id"))


def list_machine_id_batches(organization_id: UUID, batch_size: int) -> list[list[UUID]]:
    machines = Machine.objects.filter(organization_id=organization_id)
    machine_ids = list(machines.values_list("id", flat=True))
    starts = range(0, len(machine_ids), batch_size)
    return [machine_ids[start : start + batch_size] for start in starts]


def prefetch_active_slots(machines: QuerySet[Machine]) -> QuerySet[Machine]:
    active_slots = Slot.objects.filter(archived=False).order_by(*get_natural_order())
    return machines.prefetch_related(Prefetch("slots", active_slots, to_attr="active_slots"))


def load_slot_stock(
    machines: Sequence[Machine], ordering: Sequence[Expression] = ()
) -> defaultdict[UUID, list[SlotStock]]:
    """Return the active slots by machine id, in one query."""
    slots = Slot.objects.filter(machine__in=machines, archived=False).order_by(*ordering)
    slots_by_machine_id = defaultdict(list)
    for machine_id, *values in slots.values_list("machine_id", *SlotStock._fields):
        slots_by_machine_id[machine_id].append(SlotStock(*values))
    return slots_by_machine_id


def filter_machines(
    machines: QuerySet[Machine],
    *,
    today: date,
    archived: bool = False,
    search: str = "",
    needs_service: bool | None = None,
    route_id: UUID | None = None,
    has_route: bool | None = None,
) -> QuerySet[Machine]:
    """Return the machines that match every given filter, ordered by name."""
    matches_search = build_search_filter(search, "name", "location_text")
    machines = machines.filter(matches_search, archived=archived)
    if needs_service is not None:
        is_due = Q(archived=False, service_due_on__lte=today)
        machines = machines.filter(is_due if needs_service else ~is_due)
    if route_id is not None:
        machines = machines.filter(route_stops__route_id=route_id)
    if has_route is not None:
        is_on_route = Exists(
            RouteStop.objects.filter(machine=OuterRef("id"), route__archived=False)
        )
        machines = machines.filter(is_on_route if has_route else ~is_on_route)
    return machines.order_by(Lower("name"), "id")


def summarize_machines(
    machines: Sequence[Machine], *, organization: Organization, today: date
) -> list[MachineSummary]:
    slots_by_machine_id = load_slot_stock(machines)
    summaries = []
    for machine in machines:
        slots = slots_by_machine_id[machine.id]
        status = get_machine_status(
            machine=machine, slots=slots, organization=organization, today=today
        )
        summaries.append(MachineSummary(machine, len(slots), status))
    return summaries


def count_machines(machines: QuerySet[Machine], *, today: date) -> dict[str, int]:
    return machines.filter(archived=False).aggregate(
        machine_count=Count("id"),
        needs_service_count=Count("id", filter=Q(service_due_on__lte=today)),
    )
