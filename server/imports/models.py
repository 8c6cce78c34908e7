from django.db import models
from django.utils import timezone

from core.models import NAME_MAX_LENGTH, OrganizationModel, create_money_field
from imports.errors import JobErrorCode
from imports.fields import ImportKind


class ImportStatus(models.TextChoices):
    READING = "reading"
    PREVIEWING = "previewing"
    READY = "ready"
    APPLYING = "applying"
    APPLIED = "applied"
    FAILED = "failed"


RUNNING_STATUSES = [ImportStatus.READING, ImportStatus.PREVIEWING, ImportStatus.APPLYING]


class DecimalSeparator(models.TextChoices):
    POINT = "."
    COMMA = ","


class ImportJob(OrganizationModel):
    """An uploaded spreadsheet, the manager's options for it, and the result of its last run.

    Its status goes from reading to previewing, or to failed for an unusable file. While it is
    ready, the manager can change the options, which previews it again, or apply it.
    """

    kind = models.CharField(max_length=16, choices=ImportKind)
    status = models.CharField(max_length=16, choices=ImportStatus, default=ImportStatus.READING)
    status_changed_at = models.DateTimeField(default=timezone.now)
    created_at = models.DateTimeField(auto_now_add=True)
    file_name = models.TextField()
    # Deleted as soon as it has been read.
    file = models.FileField(upload_to="imports")

    # The fields of imports.table.Table.
    sheet_name = models.TextField(blank=True)
    columns = models.JSONField(default=list)
    packed_rows = models.BinaryField(default=b"")
    row_count = models.PositiveIntegerField(default=0)

    # A list of imports.header.Assignment.
    assignments = models.JSONField(default=list)
    decimal_separator = models.CharField(max_length=1, choices=DecimalSeparator, null=True)  # noqa: DJ001 (null in the API)
    # The defaults apply only to new records whose row lacks the value.
    default_price = create_money_field(null=True)
    default_capacity = models.PositiveSmallIntegerField(null=True)
    default_warehouse_name = models.CharField(max_length=NAME_MAX_LENGTH)

    # The result of imports.report.Report.to_json. Null while no column supplies the name.
    report = models.JSONField(null=True)
    error_code = models.CharField(max_length=32, choices=JobErrorCode, null=True)  # noqa: DJ001 (null in the API)
    error_row_number = models.PositiveIntegerField(null=True)
