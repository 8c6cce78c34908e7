"""What notifications say. No text names a member, so a deleted account leaves no trace."""

from datetime import date

from visits.models import Visit, VisitKind

MAX_LISTED_SLOT_CODES = 4


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def describe_visit(visit: Visit, filled_units: int) -> str:
    if visit.kind == VisitKind.SKIPPED:
        return f"Skipped: {visit.skip_reason}"
    if visit.kind == VisitKind.LEVELING:
        return "Levels corrected."
    return f"Visit completed. {filled_units:,} filled."


def describe_overdue(last_visit_date: date | None, today: date) -> str:
    if last_visit_date is None:
        return "Overdue. Not serviced yet."
    return f"Overdue. Last serviced {format_count((today - last_visit_date).days, 'day')} ago."


def describe_empty_slots(codes: list[str]) -> str:
    if len(codes) == 1:
        return f"{codes[0]} is probably empty."
    *listed_codes, last_item = codes[:MAX_LISTED_SLOT_CODES]
    if len(codes) > MAX_LISTED_SLOT_CODES:
        last_item = f"{len(codes) - len(listed_codes)} more"
    return f"{', '.join(listed_codes)} and {last_item} are probably empty."


def describe_due_machine_count(machine_count: int) -> str:
    verb = "needs" if machine_count == 1 else "need"
    return f"{format_count(machine_count, 'machine')} {verb} service"


def describe_alert_counts(*, overdue_count: int, empty_count: int) -> str:
    counts = {"overdue": overdue_count, "with empty slots": empty_count}
    return ", ".join(f"{count:,} {label}" for label, count in counts.items() if count) + "."
