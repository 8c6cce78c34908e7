from collections import defaultdict
from collections.abc import Iterator
from datetime import date, time
from itertools import islice
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db import transaction
from django.db.models import Max, Q
from django.utils import timezone

from accounts.models import Member, Organization, Role
from machines.models import Machine
from machines.queries import load_slot_stock
from machines.rules import MachineStatus, ServiceReason, get_machine_status
from machines.slot_codes import get_natural_order
from notifications.models import MorningAlertRun, Notification, NotificationType
from notifications.push import push_morning_summaries
from notifications.texts import describe_empty_slots, describe_overdue
from routes.models import RouteStop
from sync.versioning import publish_changes

ALERT_TIME = time(6)
MACHINE_BATCH_SIZE = 100
INSERT_BATCH_SIZE = 1000


def get_alert_date(organization: Organization) -> date | None:
    """Return the organization's local date, or None before its ALERT_TIME."""
    local_now = timezone.now().astimezone(ZoneInfo(organization.time_zone))
    return local_now.date() if local_now.time() >= ALERT_TIME else None


def list_due_organization_ids() -> list[UUID]:
    organizations = Organization.objects.annotate(last_run_date=Max("morningalertrun__local_date"))
    return [
        organization.id
        for organization in organizations.iterator()
        if get_alert_date(organization) not in (None, organization.last_run_date)
    ]


def create_morning_alerts(*, organization: Organization) -> None:
    """Create and push today's alerts, unless another run has done so."""
    today = get_alert_date(organization)
    if today is None:
        return
    with transaction.atomic():
        # A concurrent run waits here on the unique constraint, and then finds this row.
        _, is_first_run = MorningAlertRun.objects.get_or_create(
            organization=organization, local_date=today
        )
        if not is_first_run:
            return
        alerts = generate_alerts(organization, today)
        while batch := list(islice(alerts, INSERT_BATCH_SIZE)):
            Notification.objects.bulk_create(batch)
        publish_changes(organization.id)
    push_morning_summaries(organization_id=organization.id, today=today)


def generate_alerts(organization: Organization, today: date) -> Iterator[Notification]:
    managers = Member.objects.filter(organization=organization, role=Role.MANAGER, active=True)
    manager_ids = set(managers.values_list("id", flat=True))
    driver_ids_by_machine = get_driver_ids_by_machine(organization)
    for machine, status in iterate_due_machines(organization, today):
        text_by_type = describe_alerts(machine, status, organization, today)
        for notification_type, text in text_by_type.items():
            for recipient_id in manager_ids | driver_ids_by_machine[machine.id]:
                yield Notification(
                    organization_id=organization.id,
                    recipient_id=recipient_id,
                    type=notification_type,
                    machine_id=machine.id,
                    text=text,
                    alert_date=today,
                )


def iterate_due_machines(
    organization: Organization, today: date
) -> Iterator[tuple[Machine, MachineStatus]]:
    """Yield the machine that is most overdue last, which puts it first in the newest-first list."""
    due_machines = Machine.objects.filter(
        Q(overdue_on__lte=today) | Q(empty_on__lte=today), organization=organization, archived=False
    )
    machines = due_machines.order_by("-overdue_on", "-name").iterator()
    while batch := list(islice(machines, MACHINE_BATCH_SIZE)):
        slots_by_machine_id = load_slot_stock(batch, get_natural_order())
        for machine in batch:
            slots = slots_by_machine_id[machine.id]
            status = get_machine_status(
                machine=machine, slots=slots, organization=organization, today=today
            )
            yield machine, status


def get_driver_ids_by_machine(organization: Organization) -> defaultdict[UUID, set[UUID]]:
    stops = RouteStop.objects.filter(
        route__organization=organization, route__archived=False, route__driver__active=True
    )
    driver_ids_by_machine: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for machine_id, driver_id in stops.values_list("machine_id", "route__driver_id"):
        driver_ids_by_machine[machine_id].add(driver_id)
    return driver_ids_by_machine


def describe_alerts(
    machine: Machine, status: MachineStatus, organization: Organization, today: date
) -> dict[str, str]:
    text_by_type: dict[str, str] = {}
    if ServiceReason.OVERDUE in status.reasons:
        last_visit_at = machine.last_visit_at
        last_visit_date = organization.get_local_date(last_visit_at) if last_visit_at else None
        text_by_type[NotificationType.OVERDUE] = describe_overdue(last_visit_date, today)
    if status.empty_slot_codes:
        text_by_type[NotificationType.EMPTY_SLOT] = describe_empty_slots(status.empty_slot_codes)
    return text_by_type
