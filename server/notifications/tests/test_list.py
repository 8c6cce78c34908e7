from datetime import timedelta

import pytest

from core.tests.responses import get_errors
from notifications.models import Notification, NotificationType
from notifications.tasks import delete_old_notifications
from notifications.tests.api import list_texts, upload_skip


@pytest.fixture
def create_notifications(manager, machine, time_machine):
    """Return a function that creates a notification a day, with the texts "0", "1" and so on."""
    time_machine.move_to("2027-01-01T12:00:00Z", tick=False)

    def create_notification(index):
        time_machine.shift(timedelta(days=1))
        return Notification.objects.create(
            organization=manager.organization,
            recipient=manager,
            type=NotificationType.OVERDUE,
            machine=machine,
            text=str(index),
        )

    return lambda count: [create_notification(index) for index in range(count)]


def test_list_is_paged_newest_first(create_notifications, manager_client):
    create_notifications(52)

    assert list_texts(manager_client)[:2] == ["51", "50"]
    assert list_texts(manager_client, page=2) == ["1", "0"]


def test_list_takes_two_queries(create_notifications, manager_client, django_assert_num_queries):
    create_notifications(5)

    with django_assert_num_queries(2):
        manager_client.get("/notifications")


def test_marked_notification_leaves_the_unread_list(create_notifications, manager_client):
    first, _ = create_notifications(2)

    manager_client.patch("/notifications", {"ids": [first.id], "read": True})

    assert list_texts(manager_client, read="false") == ["1"]


def test_unread_notifications_are_counted_by_type(
    create_notifications, machine, driver_client, manager_client
):
    first, *_ = create_notifications(3)
    upload_skip(driver_client, machine)
    manager_client.patch("/notifications", {"ids": [first.id], "read": True})

    assert manager_client.get("/notifications/unread-count").json() == {
        "unreadCount": 3,
        "unreadCountByType": {"overdue": 2, "routeSkipped": 1},
    }


def test_list_is_filtered_by_type(create_notifications, machine, driver_client, manager_client):
    create_notifications(2)
    upload_skip(driver_client, machine)

    assert list_texts(manager_client, type="routeSkipped") == ["Skipped: Site closed"]


def test_marking_a_type_leaves_the_other_types_unread(
    create_notifications, machine, driver_client, manager_client
):
    create_notifications(2)
    upload_skip(driver_client, machine)

    manager_client.patch("/notifications", {"type": "overdue", "read": True})

    assert list_texts(manager_client, read="false") == ["Skipped: Site closed"]


@pytest.mark.parametrize(("fields", "expected"), [({}, 0), ({"ids": []}, 2)])
def test_only_omitted_ids_mark_all(create_notifications, manager_client, fields, expected):
    create_notifications(2)

    response = manager_client.patch("/notifications", {"read": True, **fields})

    assert response.json()["unreadCount"] == expected


def test_read_is_required(manager_client):
    assert get_errors(manager_client.patch("/notifications", {})) == [("read", "required")]


def test_notifications_are_private(create_notifications, driver_client):
    [notification] = create_notifications(1)

    response = driver_client.patch("/notifications", {"ids": [notification.id], "read": True})

    assert get_errors(response) == [("ids", "does_not_exist")]
    assert list_texts(driver_client) == []


def test_cleanup_keeps_90_days(create_notifications, manager_client, time_machine):
    create_notifications(2)
    time_machine.shift(timedelta(days=90))

    delete_old_notifications()

    assert list_texts(manager_client) == ["1"]
