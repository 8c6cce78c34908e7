from typing import Any

from django.core.files.uploadedfile import UploadedFile
from rest_framework import serializers

from core.models import NAME_MAX_LENGTH
from core.serializers import MoneyField
from imports import limits, progress
from imports.errors import RowErrorCode
from imports.fields import Field, ImportKind
from imports.models import DecimalSeparator, ImportJob
from imports.report import RowOutcome
from machines.models import MAX_CAPACITY

MAX_COLUMNS_PER_FIELD = 5

JsonSerializer = serializers.Serializer[dict[str, Any]]


class ImportColumnSerializer(JsonSerializer):
    title = serializers.CharField()
    example = serializers.CharField()


class ColumnAssignmentSerializer(JsonSerializer):
    field = serializers.ChoiceField(Field.choices)
    column_indexes = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=limits.MAX_COLUMN_COUNT - 1),
        min_length=1,
        max_length=MAX_COLUMNS_PER_FIELD,
        help_text="The cells of several columns are joined with a space",
    )


class ImportChangeSerializer(JsonSerializer):
    field = serializers.ChoiceField(Field.choices)
    old_value = serializers.CharField()
    new_value = serializers.CharField()


class RefusalCauseSerializer(JsonSerializer):
    code = serializers.ChoiceField(RowErrorCode.choices)
    field = serializers.ChoiceField(Field.choices, allow_null=True)
    value = serializers.CharField(help_text="The text of the field's cell")


class ImportRowSerializer(JsonSerializer):
    number = serializers.IntegerField()
    outcome = serializers.ChoiceField(RowOutcome.choices)
    name = serializers.CharField()
    changes = ImportChangeSerializer(many=True)
    cause = RefusalCauseSerializer(allow_null=True)


class ImportRowCountsSerializer(JsonSerializer):
    added = serializers.IntegerField()
    changed = serializers.IntegerField()
    unchanged = serializers.IntegerField()
    refused = serializers.IntegerField()


class ImportTotalsSerializer(JsonSerializer):
    added_product_count = serializers.IntegerField()
    added_warehouse_count = serializers.IntegerField()
    added_machine_count = serializers.IntegerField()
    added_slot_count = serializers.IntegerField()
    kept_product_count = serializers.IntegerField(
        help_text="Visited slots that keep their product although their row names another"
    )


class ImportReportSerializer(JsonSerializer):
    row_counts = ImportRowCountsSerializer()
    totals = ImportTotalsSerializer()
    rows = ImportRowSerializer(
        many=True,
        help_text=f"At most {limits.MAX_LISTED_ROW_COUNT} of each outcome, and no unchanged row",
    )


class ImportJobSerializer(serializers.ModelSerializer[ImportJob]):
    progress_pct = serializers.SerializerMethodField(help_text="Of the current status")
    columns = ImportColumnSerializer(many=True)
    assignments = ColumnAssignmentSerializer(many=True)
    default_price = MoneyField(allow_null=True)
    report = ImportReportSerializer(allow_null=True)

    class Meta:
        model = ImportJob
        fields = [
            "id",
            "kind",
            "status",
            "progress_pct",
            "file_name",
            "sheet_name",
            "row_count",
            "columns",
            "assignments",
            "decimal_separator",
            "default_price",
            "default_capacity",
            "default_warehouse_name",
            "report",
            "error_code",
            "error_row_number",
        ]
        read_only_fields = fields

    def get_progress_pct(self, job: ImportJob) -> int:
        return progress.get_progress_pct(job)


class ImportKindSerializer(serializers.Serializer[None]):
    kind = serializers.ChoiceField(ImportKind.choices)


class ImportInputSerializer(ImportKindSerializer):
    file = serializers.FileField(allow_empty_file=True, help_text="CSV or XLSX")

    def validate_file(self, file: "UploadedFile[bytes]") -> "UploadedFile[bytes]":
        if len(file) > limits.MAX_FILE_BYTES:
            detail = f"file has {len(file)} bytes, and the limit is {limits.MAX_FILE_BYTES}."
            raise serializers.ValidationError(detail, code="request_too_large")
        return file


class ImportOptionsInputSerializer(serializers.Serializer[None]):
    """An option that is left out keeps its value."""

    assignments = serializers.ListField(
        child=ColumnAssignmentSerializer(), max_length=len(Field), required=False
    )
    decimal_separator = serializers.ChoiceField(
        DecimalSeparator.choices,
        allow_null=True,
        required=False,
        help_text="Decides only amounts with two readings, such as 1,250",
    )
    default_price = MoneyField(allow_null=True, required=False)
    default_capacity = serializers.IntegerField(
        min_value=1, max_value=MAX_CAPACITY, allow_null=True, required=False
    )
    default_warehouse_name = serializers.CharField(max_length=NAME_MAX_LENGTH, required=False)


class ApplyImportInputSerializer(serializers.Serializer[None]):
    skip_refused_rows = serializers.BooleanField(
        default=False, help_text="Without it, a file with a refused row is not applied"
    )
