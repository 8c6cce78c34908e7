import re
from datetime import timedelta
from functools import partial

import pytest
from rest_framework.test import APIClient

from accounts.models import SignInLink
from accounts.tasks import delete_expired_codes
from accounts.tests.links import request_link, request_link_token, verify_token
from core.tests.concurrency import run_concurrently
from core.tests.database import dump_database
from core.tests.factories import create_client
from core.tests.responses import get_errors

pytestmark = pytest.mark.django_db


def test_mail_holds_the_link_and_the_code_as_text_and_html(mailoutbox, settings):
    settings.PUBLIC_URL = "https://fillrun.example.com"

    token = request_link_token("maya@example.com")

    assert re.fullmatch("[2-9A-HJ-NP-Z]{12}", token)
    for body in [mailoutbox[0].body, mailoutbox[0].alternatives[0].content]:
        assert f"https://fillrun.example.com/auth/open?token={token}" in body
        assert f"{token[:4]}-{token[4:8]}-{token[8:]}" in body


def test_new_user_gets_a_session_without_a_member():
    session = verify_token(request_link_token("maya@example.com")).json()

    response = APIClient().get("/me", headers={"Authorization": f"Bearer {session['token']}"})

    assert session["member"] is None
    assert get_errors(response) == [(None, "not_a_member")]


def test_address_ignores_case_and_surrounding_spaces(driver):
    token = request_link_token(f" {driver.user.email.upper()} ")

    assert verify_token(token).json()["member"]["uid"] == str(driver.id)


def test_typed_code_ignores_case_spaces_and_hyphens():
    token = request_link_token("maya@example.com").lower()

    assert verify_token(f" {token[:4]}-{token[4:8]} {token[8:]} ").status_code == 200


@pytest.mark.parametrize(
    "email", ["maya", "maya@example.com\nBcc: diego@example.com", "a@b.com,c@d.com"]
)
def test_invalid_address_is_refused(email, mailoutbox):
    assert get_errors(request_link(email)) == [("email", "invalid")]
    assert mailoutbox == []


def test_unreachable_smtp_server_is_reported(settings, closed_port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", closed_port

    client = APIClient(raise_request_exception=False)
    response = client.post("/auth/link", {"email": "maya@example.com"})

    assert (response.status_code, get_errors(response)) == (503, [(None, "mail_unavailable")])


def test_unknown_token_is_refused():
    assert get_errors(verify_token("ABCDEFGHJKLM")) == [("token", "link_unknown")]


def test_link_works_once():
    token = request_link_token("maya@example.com")
    verify_token(token)

    assert get_errors(verify_token(token)) == [("token", "link_used")]


def test_link_expires_after_15_minutes(time_machine):
    time_machine.move_to("2027-01-11T12:00:00Z", tick=False)
    first_token = request_link_token("maya@example.com")
    second_token = request_link_token("maya@example.com")

    time_machine.shift(timedelta(minutes=14, seconds=59))
    assert verify_token(first_token).status_code == 200
    time_machine.shift(timedelta(seconds=1))
    assert get_errors(verify_token(second_token)) == [("token", "link_expired")]


@pytest.mark.django_db(transaction=True)
def test_link_works_once_under_concurrent_use():
    token = request_link_token("maya@example.com")

    responses = run_concurrently(*[partial(verify_token, token)] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


def test_tokens_are_stored_hashed():
    link_token = request_link_token("maya@example.com")
    session_token = verify_token(link_token).json()["token"]

    assert link_token not in dump_database()
    assert session_token not in dump_database()


def test_logout_revokes_only_the_calling_device(driver, driver_client):
    other_device = create_client(driver.user)

    assert driver_client.post("/auth/logout").status_code == 204

    assert driver_client.get("/me").status_code == 401
    assert other_device.get("/me").status_code == 200


def test_logout_clears_the_push_token(driver_client):
    driver_client.patch("/me", {"pushToken": "installation-1"})
    assert "installation-1" in dump_database()

    driver_client.post("/auth/logout")

    assert "installation-1" not in dump_database()


def test_cleanup_deletes_links_a_day_after_their_expiry(time_machine):
    time_machine.move_to("2027-01-11T12:00:00Z", tick=False)
    request_link("old@example.com")
    time_machine.shift(timedelta(hours=1))
    request_link("recent@example.com")
    time_machine.shift(timedelta(days=1))

    delete_expired_codes()

    assert list(SignInLink.objects.values_list("email", flat=True)) == ["recent@example.com"]
