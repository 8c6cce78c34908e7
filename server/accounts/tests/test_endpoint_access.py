import json
import re
import uuid
from string import Template

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import transaction
from django.urls import URLResolver, get_resolver, resolve
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Role
from accounts.tests.access_table import CALLERS, CASES
from accounts.tests.links import request_link_token
from core.tests.factories import MemberFactory, RouteFactory, SlotFactory, create_client
from visits.tests.uploads import encode_image, post_photo, upload_count

FILE_CONTENTS = {"photo.jpg": encode_image(), "products.csv": b"Name,Price\nLemonade,1.50\n"}
MACHINE_NAME = "Library lobby"
PRODUCT_NAME = "Rhubarb soda"
ROUTE_NAME = "Waterfront"
PRODUCT_COST = "987.65"


@pytest.fixture
def clients(new_user_client, driver_client, manager_client):
    return {
        "anonymous": APIClient(),
        "no_organization": new_user_client,
        "driver": driver_client,
        "other_manager": create_client(MemberFactory(role=Role.MANAGER).user),
        "manager": manager_client,
    }


@pytest.fixture
def placeholders(organization, manager, manager_client, settings):
    """Create one record of each kind, and return the values of the table's $names."""
    settings.APPLE_TEAM_ID, settings.ANDROID_CERT_FINGERPRINTS = "TEAM123456", ["AA:BB"]
    slot = SlotFactory(
        machine__organization=organization,
        machine__name=MACHINE_NAME,
        product__name=PRODUCT_NAME,
        product__cost=PRODUCT_COST,
    )
    member = MemberFactory(organization=organization)
    route = RouteFactory(
        organization=organization, name=ROUTE_NAME, driver=member, machines=[slot.machine]
    )
    member_client = create_client(member.user)
    visit = upload_count(member_client, slot, 3)
    invite = manager_client.post("/invites", {"role": "driver"}).json()
    import_body = {"kind": "products", "file": "products.csv"}
    return {
        "import_job": send_request(manager_client, "POST /imports/upload", import_body).json()[
            "id"
        ],
        "invite": invite["id"],
        "invite_code": invite["code"],
        "link_token": request_link_token("ana@example.com"),
        "machine": slot.machine_id,
        "member": member.id,
        "new_id": uuid.uuid4(),
        "notification": manager.notifications.get().id,
        "now": timezone.now().isoformat(),
        "photo": post_photo(member_client, visit["id"]).json()["id"],
        "product": slot.product_id,
        "route": route.id,
        "slot": slot.id,
        "today": organization.get_today(),
        "visit": visit["id"],
        "warehouse": slot.machine.warehouse_id,
    }


def send_request(client, request_line, body):
    method, url = request_line.split()
    if body and "file" in body:
        file = SimpleUploadedFile(body["file"], FILE_CONTENTS[body["file"]])
        return client.post(url, body | {"file": file}, format="multipart")
    return getattr(client, method.lower())(url, body)


def run_case(client, case, placeholders):
    """Return the status and the text of the response, and undo the request's writes."""
    request_json = Template(json.dumps([case.request_line, case.body])).substitute(placeholders)
    with transaction.atomic():
        response = send_request(client, *json.loads(request_json))
        transaction.set_rollback(True)
    # The export's stream closes the database connection, so it cannot be read in a transaction.
    text = "" if response.streaming else response.content.decode(errors="replace")
    return response.status_code, text


def list_endpoints(patterns):
    """Yield the method and the route of everything that Django's URL configuration serves."""
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from list_endpoints(pattern.url_patterns)
            continue
        view = pattern.callback
        if hasattr(view, "actions"):
            methods = view.actions
        elif hasattr(view, "view_class"):
            methods = [
                name for name in view.view_class.http_method_names if hasattr(view.view_class, name)
            ]
        else:
            methods = ["get"]
        for method in set(methods) - {"head", "options"}:
            yield method.upper(), str(pattern.pattern)


def get_endpoint(case):
    method, url = case.request_line.split()
    path = re.sub(r"\$\w+", str(uuid.uuid4()), url.partition("?")[0])
    return method, resolve(path).route


def test_table_lists_every_endpoint():
    assert {get_endpoint(case) for case in CASES} == set(
        list_endpoints(get_resolver().url_patterns)
    )


@pytest.mark.parametrize("caller", CALLERS)
def test_every_endpoint_answers_with_the_status_in_the_table(clients, placeholders, caller):
    statuses = {
        case.request_line: run_case(clients[caller], case, placeholders)[0] for case in CASES
    }

    assert statuses == {case.request_line: case.statuses[CALLERS.index(caller)] for case in CASES}


@pytest.mark.parametrize(
    ("caller", "expected"),
    [
        ("anonymous", set()),
        ("no_organization", set()),
        ("other_manager", set()),
        ("driver", {"product"}),
        ("manager", {"cost", "email", "invite", "machine", "photo", "product", "route", "slot"}),
    ],
)
def test_responses_reveal_only_what_the_caller_may_see(
    clients, placeholders, manager, caller, expected
):
    markers = {
        "cost": PRODUCT_COST,
        "email": manager.user.email,
        "machine": MACHINE_NAME,
        "product": PRODUCT_NAME,
        "route": ROUTE_NAME,
        **{name: str(placeholders[name]) for name in ["invite", "photo", "slot"]},
    }

    text = "".join(run_case(clients[caller], case, placeholders)[1] for case in CASES)

    assert {name for name, marker in markers.items() if marker in text} == expected
