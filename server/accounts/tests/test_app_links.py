import pytest

from accounts.tests.links import request_link_token, verify_token


def test_open_page_links_to_the_app_and_shows_the_code(client):
    response = client.get("/auth/open?token=ABCDEFGHJKLM")

    assert 'href="fillrun://auth/open?token=ABCDEFGHJKLM"' in response.text
    assert "ABCD-EFGH-JKLM" in response.text


def test_open_page_is_neither_cached_nor_sent_as_a_referrer(client):
    response = client.get("/auth/open?token=ABCDEFGHJKLM")

    assert "no-store" in response["Cache-Control"]
    assert response["Referrer-Policy"] == "no-referrer"


def test_open_page_does_not_consume_the_link(client, db):
    token = request_link_token("maya@example.com")

    client.get("/auth/open", {"token": token})

    assert verify_token(token).status_code == 200


@pytest.mark.parametrize("token", ["", "ABCD", "<b>ABCDE</b>"])
def test_open_page_explains_a_malformed_token(client, token):
    response = client.get("/auth/open", {"token": token})

    assert response.status_code == 400
    assert "This link is incomplete" in response.text


def test_apple_association_names_the_team_and_the_app(client, settings):
    settings.APPLE_TEAM_ID = "TEAM123456"

    association = client.get("/.well-known/apple-app-site-association").json()

    assert association["applinks"]["details"] == [
        {"appIDs": ["TEAM123456.com.fillrun.app"], "components": [{"/": "/auth/open"}]}
    ]


def test_android_association_lists_the_fingerprints(client, settings):
    settings.ANDROID_CERT_FINGERPRINTS = ["AA:BB"]

    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.fillrun.app",
        "sha256_cert_fingerprints": ["AA:BB"],
    }


@pytest.mark.parametrize("file_name", ["apple-app-site-association", "assetlinks.json"])
def test_association_files_are_absent_without_their_settings(client, settings, file_name):
    settings.APPLE_TEAM_ID, settings.ANDROID_CERT_FINGERPRINTS = "", []

    assert client.get(f"/.well-known/{file_name}").status_code == 404
