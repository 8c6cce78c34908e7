from functools import partial
from uuid import UUID

from django.db import transaction

from accounts.models import Member, Role
from core.circuit_breaker import call_redis
from notifications.live import send_to_sockets
from notifications.models import Notification, NotificationType
from notifications.tasks import send_visit_push
from notifications.texts import describe_visit
from visits.models import Visit, VisitKind


def notify_visit_recorded(*, visit: Visit, filled_units: int) -> None:
    """Notify the managers, except the visit's driver. Call once, in the visit's transaction."""
    managers = Member.objects.filter(
        organization_id=visit.organization_id, role=Role.MANAGER, active=True
    )
    is_skipped = visit.kind == VisitKind.SKIPPED
    notifications = Notification.objects.bulk_create(
        Notification(
            organization_id=visit.organization_id,
            recipient_id=manager_id,
            type=NotificationType.ROUTE_SKIPPED if is_skipped else NotificationType.VISIT_COMPLETED,
            machine_id=visit.machine_id,
            visit=visit,
            text=describe_visit(visit, filled_units),
        )
        for manager_id in managers.values_list("id", flat=True)
        if manager_id != visit.driver_id
    )
    if notifications:
        transaction.on_commit(partial(queue_visit_push, visit.id))


def queue_visit_push(visit_id: UUID) -> None:
    call_redis(lambda: send_visit_push.delay(visit_id))


def mark_notifications(
    *,
    member: Member,
    read: bool,
    ids: list[UUID] | None = None,
    notification_type: str | None = None,
) -> None:
    """Set read on the member's notifications that match both filters; None matches all."""
    notifications = member.notifications.exclude(read=read)
    if ids is not None:
        notifications = notifications.filter(id__in=ids)
    if notification_type is not None:
        notifications = notifications.filter(type=notification_type)
    if notifications.update(read=read):
        send_to_sockets("member", member.id, {"type": "notificationsChanged"})
