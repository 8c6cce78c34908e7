"""Sends a proxy's and a load balancer's requests to uvicorn with production settings."""

from contextlib import closing
from http.client import HTTPConnection

import pytest

from config.tests.production import PRODUCTION_ENVIRONMENT
from core.tests.processes import start_web_process

TIMEOUT_SECONDS = 120
PROXY_HEADERS = {
    "Host": "fillrun.example.com",
    "X-Forwarded-For": "192.0.2.1, 192.0.2.2",
    "X-Forwarded-Proto": "https",
}


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "web.log"


@pytest.fixture(scope="module")
def port(log_path):
    with (
        log_path.open("w") as log_file,
        start_web_process(env=PRODUCTION_ENVIRONMENT, stdout=log_file, stderr=log_file) as port,
    ):
        yield port


def get_response(port, path, headers, body=None):
    with closing(HTTPConnection("127.0.0.1", port, timeout=TIMEOUT_SECONDS)) as connection:
        connection.request("POST" if body else "GET", path, body, headers)
        return connection.getresponse()


def test_health_answers_plain_http_by_ip_address(port):
    assert get_response(port, "/health", {}).status == 204


def test_plain_http_is_redirected_to_the_public_url(port):
    assert get_response(port, "/me", {}).headers["Location"] == "https://fillrun.example.com/me"


def test_forwarded_https_request_is_served_with_hsts(port):
    response = get_response(port, "/me", PROXY_HEADERS)

    assert response.status == 401
    assert response.headers["Strict-Transport-Security"].startswith("max-age=31536000")


def test_other_host_is_refused_with_json(port):
    response = get_response(port, "/me", PROXY_HEADERS | {"Host": "other.example.com"})

    assert (response.status, response.headers["Content-Type"]) == (400, "application/json")


def test_proxy_can_finish_sending_an_oversized_body(port):
    headers = PROXY_HEADERS | {"Connection": "close"}

    assert get_response(port, "/products", headers, b" " * 10_000_000).status == 413


def test_client_address_is_the_one_that_the_proxy_appended(port, log_path):
    get_response(port, "/members", PROXY_HEADERS)

    assert '192.0.2.2:0 - "GET /members' in log_path.read_text()


@pytest.mark.parametrize(
    ("path", "expected_text"),
    [
        ("/auth/open?token=ABCDEFGHJKLM", "GET /auth/open?token=[redacted] "),
        ("/auth/open?a=1&token=ABCDEFGHJKLM&b=2", "GET /auth/open?a=1&token=[redacted]&b=2 "),
        ("/auth/open%3Ftoken=ABCDEFGHJKLM", "Not Found: /auth/open?token=[redacted]"),
    ],
)
def test_log_omits_the_link_token(port, log_path, path, expected_text):
    get_response(port, path, PROXY_HEADERS)

    assert expected_text in log_path.read_text()
    assert "ABCDEFGHJKLM" not in log_path.read_text()
