"""Builds banners, and sends them to the sockets of a member's installations."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from django.db.models import Count, Q, QuerySet
from django.utils import timezone
from djangorestframework_camel_case.util import camel_to_underscore, camelize

from accounts.models import DeviceSession, Member
from notifications.live import send_to_sockets
from notifications.models import Notification, NotificationType
from notifications.serializers import PushMessageSerializer
from notifications.texts import describe_alert_counts, describe_due_machine_count

MAX_MESSAGE_AGE = timedelta(days=1)
MAX_VISIT_MESSAGES = 10


@dataclass(frozen=True)
class PushMessage:
    """A banner. A tap opens its visit, or else its machine, or else the list."""

    id: str
    title: str
    body: str
    machine_id: UUID | None = None
    visit_id: UUID | None = None


def list_enabled_types(member: Member) -> list[str]:
    return [
        notification_type
        for notification_type in NotificationType.values
        if member.notify_prefs.get(camel_to_underscore(notification_type), True)
    ]


def get_pushable_notifications(member: Member) -> QuerySet[Notification]:
    return member.notifications.filter(read=False, type__in=list_enabled_types(member))


def build_visit_message(notification: Notification) -> PushMessage:
    is_completed = notification.type == NotificationType.VISIT_COMPLETED
    return PushMessage(
        id=str(notification.id),
        title=notification.machine.name,
        body=notification.text,
        machine_id=notification.machine_id,
        visit_id=notification.visit_id if is_completed else None,
    )


def build_visit_messages(notifications: QuerySet[Notification]) -> list[PushMessage]:
    latest = notifications.exclude(visit=None).select_related("machine").order_by("-created_at")
    return [build_visit_message(notification) for notification in latest[:MAX_VISIT_MESSAGES]]


def build_morning_messages(notifications: QuerySet[Notification], today: date) -> list[PushMessage]:
    """Return one summary of the alerts of today, or nothing if there are none."""
    counts = notifications.filter(alert_date=today).aggregate(
        machine_count=Count("machine", distinct=True),
        overdue_count=Count("id", filter=Q(type=NotificationType.OVERDUE)),
        empty_count=Count("id", filter=Q(type=NotificationType.EMPTY_SLOT)),
    )
    machine_count = counts.pop("machine_count")
    if machine_count == 0:
        return []
    title = describe_due_machine_count(machine_count)
    return [PushMessage(id=f"morning-{today}", title=title, body=describe_alert_counts(**counts))]


def send_messages(member: Member, messages: list[PushMessage]) -> None:
    sessions = DeviceSession.objects.filter(user_id=member.user_id).exclude(push_token="")
    for message in messages:
        content = {"type": "push", "message": camelize(PushMessageSerializer(message).data)}
        for session in sessions:
            send_to_sockets("session", session.id, content)


def push_visit_notifications(*, visit_id: UUID) -> None:
    unread = Notification.objects.filter(visit_id=visit_id, read=False, recipient__active=True)
    for notification in unread.select_related("machine", "recipient"):
        if notification.type in list_enabled_types(notification.recipient):
            send_messages(notification.recipient, [build_visit_message(notification)])


def push_morning_summaries(*, organization_id: UUID, today: date) -> None:
    for member in Member.objects.filter(active=True, organization_id=organization_id):
        send_messages(member, build_morning_messages(get_pushable_notifications(member), today))


def list_recent_messages(*, session: DeviceSession, member: Member) -> list[PushMessage]:
    """Return the banners that the installation may have missed while its socket was closed."""
    if not session.push_token:
        return []
    notifications = get_pushable_notifications(member).filter(
        created_at__gte=max(session.created_at, timezone.now() - MAX_MESSAGE_AGE)
    )
    return [
        *build_morning_messages(notifications, member.organization.get_today()),
        *reversed(build_visit_messages(notifications)),
    ]
