import pytest

from config.tests.production import run_manage_command


def test_deployment_check_finds_no_issue():
    result = run_manage_command("check", "--deploy")

    assert (result.stdout, result.stderr) == (
        "System check identified no issues (0 silenced).\n",
        "",
    )


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        (
            {"SECRET_KEY": "", "MEDIA_ROOT": "", "REDIS_URL": ""},
            "Missing environment variables: SECRET_KEY, MEDIA_ROOT, REDIS_URL.",
        ),
        ({"PUBLIC_URL": "http://example.com"}, "PUBLIC_URL must be a URL with the scheme https."),
        ({"PUBLIC_URL": "https://example.com/api"}, "must have a host and no path."),
        ({"DATABASE_URL": "sqlite:///fillrun"}, "DATABASE_URL must be a URL with the scheme"),
        ({"USER_THROTTLE_RATE": "600"}, "USER_THROTTLE_RATE = 600 must be a rate such as"),
        ({"STORAGE_OPTIONS": "bucket=photos"}, "STORAGE_OPTIONS must be a JSON object."),
    ],
)
def test_invalid_environment_stops_the_start(overrides, expected_message):
    result = run_manage_command("check", **overrides)

    assert expected_message in result.stderr.splitlines()[-1]


def test_storage_backend_and_options_replace_media_root():
    script = (
        "from django.core.files.storage import default_storage as storage;"
        "print(storage.__class__.__name__, storage.location)"
    )

    result = run_manage_command(
        *["shell", "--no-imports", "--command", script],
        MEDIA_ROOT="",
        STORAGE_BACKEND="django.core.files.storage.InMemoryStorage",
        STORAGE_OPTIONS='{"location": "/photos"}',
    )

    assert result.stdout == "InMemoryStorage /photos\n"
