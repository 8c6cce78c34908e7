"""The steps of an import that run in a worker. Each is safe to deliver twice."""

import logging
from datetime import timedelta
from functools import partial
from typing import Any
from uuid import UUID

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from core.locks import acquire_advisory_lock
from imports.errors import JobError, JobErrorCode
from imports.fields import NAME_FIELD_BY_KIND, ImportKind
from imports.header import assign_columns
from imports.machine_import import MachineImport
from imports.models import RUNNING_STATUSES, ImportJob, ImportStatus
from imports.product_import import ProductImport
from imports.progress import clear_progress, set_progress
from imports.table import read_table

logger = logging.getLogger(__name__)

JOB_RETENTION = timedelta(days=1)


@shared_task(acks_late=True)
def advance_import(job_id: UUID) -> None:
    """Run the steps that the job's status calls for, until it waits for the manager or ends."""
    while _run_next_step(job_id):
        pass


@shared_task
def delete_expired_imports() -> None:
    expired_jobs = ImportJob.objects.filter(created_at__lt=timezone.now() - JOB_RETENTION)
    for job in expired_jobs.exclude(file=""):
        job.file.delete(save=False)
    expired_jobs.delete()


def record_failure(job: ImportJob, error: JobError) -> None:
    """End a job whose file was not read. Any other job returns to the manager, who can retry."""
    job.file.delete(save=False)
    status = ImportStatus.FAILED if job.status == ImportStatus.READING else ImportStatus.READY
    _finish_step(
        job, status, report=job.report, error_code=error.code, error_row_number=error.row_number
    )


@transaction.atomic
def _run_next_step(job_id: UUID) -> bool:
    """Return False if no step is due. The job's row lock shows that its worker is alive."""
    jobs = ImportJob.objects.select_for_update(no_key=True, of=("self",))
    job = jobs.select_related("organization").filter(id=job_id, status__in=RUNNING_STATUSES).first()
    if job is None:
        return False
    try:
        with transaction.atomic():
            if job.status == ImportStatus.READING:
                _read_file(job)
            elif job.status == ImportStatus.PREVIEWING:
                _preview_rows(job)
            else:
                _apply_rows(job)
    except JobError as error:
        record_failure(job, error)
    except Exception:
        # Whatever went wrong, the app must not keep waiting for the job.
        logger.exception("Import %s failed with status = %s", job.id, job.status)
        record_failure(job, JobError(JobErrorCode.SERVER_ERROR))
    return True


def _finish_step(job: ImportJob, next_status: ImportStatus, **results: Any) -> None:
    jobs = ImportJob.objects.filter(id=job.id, status=job.status)
    jobs.update(status=next_status, status_changed_at=timezone.now(), file="", **results)
    clear_progress(job)


def _read_file(job: ImportJob) -> None:
    with job.file.open() as file:
        table = read_table(file.read(), job.kind, partial(set_progress, job))
    job.file.delete(save=False)
    assignments = assign_columns([column["title"] for column in table.columns], job.kind)
    _finish_step(job, ImportStatus.PREVIEWING, assignments=assignments, **vars(table))


def _process_rows(job: ImportJob, *, should_save: bool) -> dict[str, Any]:
    import_class = ProductImport if job.kind == ImportKind.PRODUCTS else MachineImport
    return import_class(job, should_save=should_save).process_rows().to_json()


def _preview_rows(job: ImportJob) -> None:
    assigned_fields = [assignment["field"] for assignment in job.assignments]
    has_name_column = NAME_FIELD_BY_KIND[job.kind] in assigned_fields
    report = _process_rows(job, should_save=False) if has_name_column else None
    _finish_step(job, ImportStatus.READY, report=report)


def _apply_rows(job: ImportJob) -> None:
    # An organization's imports run one at a time, so that two cannot add the same record.
    acquire_advisory_lock(f"import:{job.organization_id}")
    report = _process_rows(job, should_save=True)
    if report != job.report:
        job.report = report
        raise JobError(JobErrorCode.PREVIEW_OUTDATED)
    _finish_step(job, ImportStatus.APPLIED, packed_rows=b"")
