import pytest
from django.core.management import call_command

from core.tests.factories import MachineFactory
from sales.tests.api import record_sale
from visits.models import Visit


@pytest.mark.django_db(transaction=True)
def test_upgrade_from_the_initial_schema_fills_the_running_totals(manager_client, machine, cola):
    other_machine = MachineFactory(organization=machine.organization)
    record_sale(manager_client, machine, cola, 1, "2025-03-03T15:00Z")
    record_sale(manager_client, other_machine, cola, 2, "2025-03-04T15:00Z", cashCollected="0")
    record_sale(manager_client, machine, cola, 3, "2025-03-05T15:00Z", cashCollected="4.50")
    record_sale(manager_client, machine, cola, 4, "2025-03-05T15:00Z", cashCollected="1.25")
    visit = record_sale(manager_client, machine, cola, 5, "2025-03-04T15:00Z", cashCollected="9")
    manager_client.post(f"/visits/{visit['id']}/void")
    expected_rows = list(Visit.objects.order_by("id").values())
    call_command("migrate", "visits", "0001", verbosity=0)

    call_command("migrate", verbosity=0)

    assert list(Visit.objects.order_by("id").values()) == expected_rows
