from accounts.models import Member, Role
from notifications.models import Notification, NotificationType
from visits.models import Visit, VisitKind


def notify_visit_recorded(*, visit: Visit, filled_units: int) -> None:
    """Notify the managers, except the visit's driver. Call once, in the visit's transaction."""
    managers = Member.objects.filter(
        organization_id=visit.organization_id, role=Role.MANAGER, active=True
    )
    is_skipped = visit.kind == VisitKind.SKIPPED
    Notification.objects.bulk_create(
        Notification(
            organization_id=visit.organization_id,
            recipient=manager,
            type=NotificationType.ROUTE_SKIPPED if is_skipped else NotificationType.VISIT_COMPLETED,
            machine_id=visit.machine_id,
            visit=visit,
            text=describe_visit(visit, filled_units),
        )
        for manager in managers
        if manager.id != visit.driver_id
    )


def describe_visit(visit: Visit, filled_units: int) -> str:
    if visit.kind == VisitKind.SKIPPED:
        return f"{visit.machine.name} was skipped: {visit.skip_reason}"
    return f"{visit.machine.name}: {filled_units} filled"
