from datetime import timedelta
from functools import partial

import pytest
from django.db import connection
from django.utils import timezone

from catalog.models import Product
from core.tests.concurrency import run_concurrently, run_while_locked
from core.tests.factories import ProductFactory
from imports.models import ImportJob
from imports.tasks import advance_import, delete_expired_imports
from machines.models import Machine

VALID_CSV = "Name,Price\nCola,1.50\nWater,1.00"
PARTLY_VALID_CSV = "Name,Price\nCola,1.50\nWater,free"


def list_product_names():
    return sorted(Product.objects.values_list("name", flat=True))


@pytest.mark.parametrize("kind", ["products", "machines"])
def test_template_imports_as_it_is(importer, manager_client, kind):
    template = manager_client.get("/imports/template", {"kind": kind}).content

    assert importer.import_file(kind, template)["rowCounts"]["added"] == 3


def test_preview_saves_nothing(importer):
    importer.upload_file("products", VALID_CSV)

    assert list_product_names() == []


def test_unknown_titles_wait_for_an_assignment(importer):
    job = importer.upload_file("products", "Artikel;Preis\nCola;1,50")

    assert (job["status"], job["assignments"], job["report"]) == ("ready", [], None)
    assert job["columns"] == [
        {"title": "Artikel", "example": "Cola"},
        {"title": "Preis", "example": "1,50"},
    ]


@pytest.mark.parametrize(
    ("assignment", "expected_code"),
    [
        ({"field": "slot", "columnIndexes": [0]}, "invalid_choice"),
        ({"field": "price", "columnIndexes": [2]}, "max_value"),
    ],
)
def test_invalid_assignment_is_refused(importer, assignment, expected_code):
    job = importer.upload_file("products", VALID_CSV)

    response = importer.set_options(job, assignments=[assignment])

    assert response["errors"][0]["code"] == expected_code


def test_refused_row_blocks_the_whole_file(importer):
    response = importer.apply_job(importer.upload_file("products", PARTLY_VALID_CSV))

    assert response["errors"][0]["code"] == "has_refused_rows"
    assert list_product_names() == []


def test_manager_can_leave_out_refused_rows(importer):
    importer.apply_job(importer.upload_file("products", PARTLY_VALID_CSV), skipRefusedRows=True)

    assert list_product_names() == ["Cola"]


def test_change_since_the_preview_saves_nothing_and_renews_it(importer, organization):
    job = importer.upload_file("products", VALID_CSV)
    ProductFactory(organization=organization, name="Water", price="3.00")

    job = importer.apply_job(job)

    assert (job["status"], job["errorCode"]) == ("ready", "preview_outdated")
    assert job["report"]["rowCounts"]["changed"] == 1
    assert list_product_names() == ["Water"]


def test_database_error_in_a_later_batch_saves_nothing(importer):
    job = importer.upload_file("machines", "Machine\n" + "".join(f"M{n}\n" for n in range(60)))
    with connection.cursor() as cursor:
        cursor.execute("ALTER TABLE machines_machine ADD CHECK (name <> 'M59')")

    job = importer.apply_job(job)

    assert (job["status"], job["errorCode"]) == ("ready", "server_error")
    assert Machine.objects.count() == 0


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_of_one_file_add_its_rows_once(importer):
    job_ids = [importer.upload_file("products", VALID_CSV)["id"] for _ in range(2)]
    ImportJob.objects.update(status="applying")

    run_concurrently(*[partial(advance_import, job_id) for job_id in job_ids])

    assert list_product_names() == ["Cola", "Water"]


@pytest.mark.django_db(transaction=True)
def test_import_does_not_lock_a_machine_that_it_leaves_unchanged(importer):
    importer.import_file("machines", "Machine,Location\nLobby,Library\nGym,North")
    job = importer.upload_file("machines", "Machine,Location\nLobby,Library\nGym,South\nPool,")

    job = run_while_locked(Machine.objects.filter(name="Lobby"), partial(importer.apply_job, job))

    assert job["status"] == "applied"


@pytest.mark.parametrize(
    ("status", "elapsed_minutes", "expected"),
    [
        ("applying", 2, ("applying", None)),
        ("applying", 4, ("ready", "server_error")),
        ("reading", 4, ("failed", "server_error")),
    ],
)
def test_step_without_a_worker_fails_after_three_minutes(
    importer, time_machine, status, elapsed_minutes, expected
):
    job = importer.upload_file("products", VALID_CSV)
    ImportJob.objects.update(status=status)
    time_machine.move_to(timezone.now() + timedelta(minutes=elapsed_minutes))

    job = importer.get_job(job)

    assert (job["status"], job["errorCode"]) == expected


@pytest.mark.django_db(transaction=True)
def test_step_that_a_worker_holds_has_no_timeout(importer):
    job = importer.upload_file("products", VALID_CSV)
    an_hour_ago = timezone.now() - timedelta(hours=1)
    ImportJob.objects.update(status="applying", status_changed_at=an_hour_ago)

    job = run_while_locked(ImportJob.objects.all(), partial(importer.get_job, job))

    assert job["status"] == "applying"


def test_repeated_apply_and_task_have_no_effect(importer):
    job = importer.apply_job(importer.upload_file("products", VALID_CSV))

    advance_import(job["id"])

    assert importer.apply_job(job) == job
    assert list_product_names() == ["Cola", "Water"]


@pytest.mark.parametrize("content", [VALID_CSV, ""])
def test_upload_is_deleted_once_it_is_read(importer, tmp_path, content):
    importer.upload_file("products", content)

    assert list((tmp_path / "imports").iterdir()) == []


def test_jobs_expire_after_a_day(importer, time_machine):
    importer.upload_file("products", VALID_CSV)
    time_machine.move_to(timezone.now() + timedelta(hours=25))
    recent_job = importer.upload_file("products", VALID_CSV)

    delete_expired_imports()

    assert str(ImportJob.objects.get().id) == recent_job["id"]
