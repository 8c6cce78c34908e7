from django.utils import timezone

from core.tests.factories import SlotFactory
from machines.tests.responses import get_slot_values
from visits.tests.uploads import build_line, build_swap_line, upload_count, upload_visit


def test_save_keeps_a_swap_recorded_meanwhile(manager_client, patch_machine, machine, product):
    slot = SlotFactory(machine=machine, level=8)
    upload_visit(manager_client, machine, [build_swap_line(slot, product, counted=3)])

    response = patch_machine(slots=[{"id": slot.id, "capacity": 12, "level": 8}])

    assert get_slot_values(response, "productId", "plannedProductId", "level") == [
        (str(product.id), None, 10)
    ]


def test_leveling_visit_counts_as_history(manager_client, patch_machine, machine, product):
    slot = SlotFactory(machine=machine, level=8)
    upload_visit(manager_client, machine, [build_line(slot, counted=8, filled=0)], kind="leveling")

    response = patch_machine(slots=[{"id": slot.id, "productId": product.id}])

    assert get_slot_values(response, "hasVisits", "plannedProductId") == [(True, str(product.id))]


def test_removed_slot_accepts_its_first_visit_late(manager_client, patch_machine, machine):
    slot = SlotFactory(machine=machine, level=8)
    completed_at = timezone.now()
    patch_machine(slots=[])

    assert upload_count(manager_client, slot, 3, completed_at)["unitsSold"] == 5


def test_earlier_visit_may_fill_to_the_previous_capacity(manager_client, patch_machine, machine):
    slot = SlotFactory(machine=machine, capacity=10)
    completed_at = timezone.now()
    patch_machine(slots=[{"id": slot.id, "capacity": 6}])

    assert upload_count(manager_client, slot, 3, completed_at)["unitsFilled"] == 7
