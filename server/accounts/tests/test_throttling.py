from datetime import timedelta

import pytest
from django.utils import timezone
from rest_framework.throttling import SimpleRateThrottle

from accounts.tests.links import request_link, verify_token
from core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def lower_throttle_rates(monkeypatch):
    rates = {"auth": "3/day", "link": "2/day", "user": "5/day"}
    monkeypatch.setattr(SimpleRateThrottle, "THROTTLE_RATES", rates)


def test_guessing_link_tokens_is_throttled():
    statuses = [verify_token("ABCDEFGHJKLM").status_code for _ in range(4)]

    assert statuses == [400, 400, 400, 429]


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_are_all_counted():
    statuses = run_concurrently(*[lambda: verify_token("ABCDEFGHJKLM").status_code] * 8)

    assert sorted(statuses) == [400, 400, 400, 429, 429, 429, 429, 429]


def test_throttle_ends_after_the_announced_wait(time_machine):
    *_, refusal = [verify_token("ABCDEFGHJKLM") for _ in range(4)]

    time_machine.move_to(timezone.now() + timedelta(seconds=int(refusal["Retry-After"]) + 1))

    assert verify_token("ABCDEFGHJKLM").status_code == 400


def test_guessing_invite_codes_is_throttled(new_user_client):
    body = {"code": "ABCDEF", "displayName": "Diego"}

    statuses = [new_user_client.post("/invites/redeem", body).status_code for _ in range(4)]

    assert statuses == [400, 400, 400, 429]


def test_mails_to_one_address_are_throttled_across_clients():
    statuses = [
        request_link(email, REMOTE_ADDR=f"192.0.2.{index}").status_code
        for index, email in enumerate(["a@example.com", "A@example.com", " a@EXAMPLE.com"])
    ]

    assert statuses == [204, 204, 429]


def test_throttled_client_does_not_use_up_the_mails_of_an_address():
    for name in ["a", "b", "c", "maya", "maya"]:
        request_link(f"{name}@example.com")

    assert request_link("maya@example.com", REMOTE_ADDR="192.0.2.1").status_code == 204


def test_forwarded_header_is_ignored_without_a_proxy():
    statuses = [
        request_link(f"{index}@example.com", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}").status_code
        for index in range(4)
    ]

    assert statuses == [204, 204, 204, 429]


def test_other_calls_are_throttled_per_user(driver_client, manager_client):
    statuses = [driver_client.get("/me").status_code for _ in range(6)]

    assert statuses == [200, 200, 200, 200, 200, 429]
    assert manager_client.get("/me").status_code == 200
