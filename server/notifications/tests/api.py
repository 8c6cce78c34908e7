from visits.tests.uploads import upload_visit

SKIP_FIELDS = {"kind": "skipped", "skipReason": "Site closed"}


def upload_skip(client, machine):
    return upload_visit(client, machine, **SKIP_FIELDS)


def list_notifications(client, **query):
    return client.get("/notifications", query).json()["results"]


def list_texts(client, **query):
    return [row["text"] for row in list_notifications(client, **query)]


def register_push_token(client, push_token="installation-1"):
    assert client.patch("/me", {"pushToken": push_token}).status_code == 200
