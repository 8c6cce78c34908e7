import logging
from datetime import timedelta
from typing import Any

from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.utils import timezone
from kombu.exceptions import OperationalError
from rest_framework.exceptions import ValidationError

from accounts.models import Organization
from core.errors import ConflictError
from imports.errors import JobError, JobErrorCode
from imports.fields import TITLES_BY_KIND
from imports.header import Assignment
from imports.models import RUNNING_STATUSES, ImportJob, ImportStatus
from imports.tasks import advance_import, record_failure

logger = logging.getLogger(__name__)

FIRST_WAREHOUSE_NAME = "Main warehouse"
# How long a step may wait for a worker.
WORKER_TIMEOUT = timedelta(minutes=3)


def start_import(
    *, organization: Organization, kind: str, file: "UploadedFile[bytes]"
) -> ImportJob:
    warehouse = organization.warehouse_set.filter(archived=False).order_by("name").first()
    job = ImportJob(
        organization=organization,
        kind=kind,
        file_name=str(file.name),
        default_warehouse_name=warehouse.name if warehouse else FIRST_WAREHOUSE_NAME,
    )
    job.file.save(str(job.id), file)
    _queue_job(job)
    return job


def preview_import(*, job: ImportJob, options: dict[str, Any]) -> None:
    """Save the manager's options and preview the job again."""
    for assignment in options.get("assignments", []):
        _check_assignment(job, assignment)
    _restart_job(job, status=ImportStatus.PREVIEWING, report=None, **options)


def apply_import(*, job: ImportJob, skip_refused_rows: bool) -> None:
    """Save the previewed rows in one transaction. Repeating the call has no effect."""
    if job.status in (ImportStatus.APPLYING, ImportStatus.APPLIED):
        return
    if job.report is None:
        raise ConflictError("The import has no preview to apply.", "import_not_ready")
    refused_count = job.report["row_counts"]["refused"]
    if refused_count and not skip_refused_rows:
        detail = f"rowCounts.refused = {refused_count}, but skipRefusedRows is false."
        raise ConflictError(detail, "has_refused_rows")
    _restart_job(job, status=ImportStatus.APPLYING)


def fail_abandoned_step(*, job: ImportJob) -> None:
    """End a step that no worker holds after WORKER_TIMEOUT, as when its worker was killed."""
    cutoff = timezone.now() - WORKER_TIMEOUT
    with transaction.atomic():
        abandoned_job = (
            ImportJob.objects.select_for_update(no_key=True, skip_locked=True)
            .filter(id=job.id, status__in=RUNNING_STATUSES, status_changed_at__lt=cutoff)
            .first()
        )
        if abandoned_job:
            logger.error("Import %s has no worker with status = %s", job.id, job.status)
            record_failure(abandoned_job, JobError(JobErrorCode.SERVER_ERROR))
            job.refresh_from_db()


def _check_assignment(job: ImportJob, assignment: Assignment) -> None:
    if assignment["field"] not in TITLES_BY_KIND[job.kind]:
        detail = f"field = {assignment['field']} does not apply to kind = {job.kind}."
        raise ValidationError({"assignments": detail}, code="invalid_choice")
    if max(assignment["column_indexes"]) >= len(job.columns):
        detail = f"columnIndexes must be below the column count of {len(job.columns)}."
        raise ValidationError({"assignments": detail}, code="max_value")


def _restart_job(job: ImportJob, **changes: Any) -> None:
    ready_jobs = ImportJob.objects.filter(id=job.id, status=ImportStatus.READY)
    if not ready_jobs.update(
        status_changed_at=timezone.now(), error_code=None, error_row_number=None, **changes
    ):
        raise ConflictError(f"status = {job.status}, but must be ready.", "import_not_ready")
    job.refresh_from_db()
    _queue_job(job)


def _queue_job(job: ImportJob) -> None:
    try:
        advance_import.delay(job.id)
    except OperationalError:
        logger.exception("Could not queue import %s", job.id)
        record_failure(job, JobError(JobErrorCode.SERVER_ERROR))
    job.refresh_from_db()
