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
from machines.queries import prefetch_active_slots
from machines.rules import ServiceReason, get_machine_status
from notifications.models import MorningAlertRun, Notification, NotificationType
from notifications.push import push_morning_summaries
from notifications.texts import describe_empty_slots, describe_overdue
from routes.models import RouteStop
from sync.versioning import publish_changes

ALERT_TIME = time(6)
MACHINE_CHUNK_SIZE = 200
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
    machines = Machine.objects.filter(
        Q(overdue_on__lte=today) | Q(empty_on__lte=today), organization=organization, archived=False
    )
    for machine in prefetch_active_slots(machines).iterator(MACHINE_CHUNK_SIZE):
        for notification_type, text in describe_alerts(machine, organization, today).items():
            for recipient_id in manager_ids | driver_ids_by_machine[machine.id]:
                yield Notification(
                    organization_id=organization.id,
                    recipient_id=recipient_id,
                    type=notification_type,
                    machine_id=machine.id,
                    text=text,
                    alert_date=today,
                )


def get_driver_ids_by_machine(organization: Organization) -> defaultdict[UUID, set[UUID]]:
    stops = RouteStop.objects.filter(
        route__organization=organization, route__archived=False, route__driver__active=True
    )
    driver_ids_by_machine: defaultdict[UUID, set[UUID]] = defaultdict(set)
    for machine_id, driver_id in stops.values_list("machine_id", "route__driver_id"):
        driver_ids_by_machine[machine_id].add(driver_id)
    return driver_ids_by_machine


def describe_alerts(machine: Machine, organization: Organization, today: date) -> dict[str, str]:
    slots = machine.active_slots  # type: ignore[attr-defined]  # Set by prefetch_active_slots.
    status = get_machine_status(
        machine=machine, slots=slots, organization=organization, today=today
    )
    text_by_type: dict[str, str] = {}
    if ServiceReason.OVERDUE in status.reasons:
        last_visit_at = machine.last_visit_at
        last_visit_date = organization.get_local_date(last_visit_at) if last_visit_at else None
        text_by_type[NotificationType.OVERDUE] = describe_overdue(last_visit_date, today)
    if status.empty_slot_codes:
        text_by_type[NotificationType.EMPTY_SLOT] = describe_empty_slots(status.empty_slot_codes)
    return text_by_type
