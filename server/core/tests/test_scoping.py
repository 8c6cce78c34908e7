from accounts.models import Member
from core.scoping import get_visible_rows
from core.tests.factories import MachineFactory, RouteFactory
from machines.models import Machine


def test_manager_sees_only_their_organization(manager):
    own_machine = MachineFactory(organization=manager.organization)
    MachineFactory()

    assert list(get_visible_rows(Machine, manager)) == [own_machine]


def test_driver_sees_only_machines_on_their_routes(driver):
    assigned_machine, _ = MachineFactory.create_batch(2, organization=driver.organization)
    RouteFactory(organization=driver.organization, driver=driver, machines=[assigned_machine])

    assert list(get_visible_rows(Machine, driver)) == [assigned_machine]


def test_driver_sees_no_rows_of_a_model_without_a_filter(driver):
    assert not get_visible_rows(Member, driver).exists()
