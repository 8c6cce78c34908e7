"""Every endpoint with a valid request, and the status that each caller gets for it.

A $name stands for the id of a record of the organization. Its driver has no route.
"""

from typing import NamedTuple

CALLERS = ["anonymous", "no_organization", "driver", "other_manager", "manager"]


class Case(NamedTuple):
    request_line: str
    # In the order of CALLERS. The manager's status shows that the request itself is valid.
    statuses: tuple[int, ...]
    body: dict | None = None


ANY_MEMBER = (401, 403, 200, 200, 200)
ANY_MANAGER = (401, 403, 403, 200, 200)
MANAGER_CREATION = (401, 403, 403, 201, 201)
MANAGER_CREATION_WITH_REFERENCE = (401, 403, 403, 400, 201)
MANAGER_RECORD = (401, 403, 403, 404, 200)
CATALOG_RECORD = (401, 403, 200, 404, 200)
ROUTE_RECORD = (401, 403, 404, 404, 200)

PERIOD = "from=$today&to=$today"
ORGANIZATION = {"name": "Pier", "currency": "USD", "timeZone": "UTC", "displayName": "Ana"}
MACHINE = {"name": "Gym", "serviceIntervalDays": 7, "warehouseId": "$warehouse"}
SLOT = {"machineId": "$machine", "code": "Z1", "capacity": 10}
KIT = {"routeId": "$route", "date": "$today", "status": "draft", "stops": [], "lines": []}
VISIT = {
    "machineId": "$machine",
    "kind": "service",
    "startedAt": "$now",
    "completedAt": "$now",
    "lines": [],
}

CASES = [
    Case("GET /.well-known/apple-app-site-association", (200,) * 5),
    Case("GET /.well-known/assetlinks.json", (200,) * 5),
    Case("GET /health", (204,) * 5),
    Case("POST /auth/link", (204,) * 5, {"email": "ana@example.com"}),
    Case("POST /auth/logout", (401, 204, 204, 204, 204)),
    Case("GET /auth/open?token=$link_token", (200,) * 5),
    Case("POST /auth/verify", (200,) * 5, {"token": "$link_token"}),
    Case("GET /imports/template?kind=products", ANY_MANAGER),
    Case("POST /imports/upload", MANAGER_CREATION, {"kind": "products", "file": "products.csv"}),
    Case("GET /imports/$import_job", MANAGER_RECORD),
    Case("POST /imports/$import_job/preview", MANAGER_RECORD),
    Case("POST /imports/$import_job/apply", MANAGER_RECORD),
    Case("GET /invites", ANY_MANAGER),
    Case("POST /invites", MANAGER_CREATION, {"role": "manager"}),
    Case("DELETE /invites/$invite", (401, 403, 403, 404, 204)),
    Case(
        "POST /invites/redeem",
        (401, 200, 409, 409, 409),
        {"code": "$invite_code", "displayName": "Ana"},
    ),
    Case("PUT /kits/$new_id", (401, 403, 400, 400, 201), KIT),
    Case("GET /machines", ANY_MEMBER),
    Case("POST /machines", MANAGER_CREATION_WITH_REFERENCE, MACHINE),
    Case("GET /machines/counts", ANY_MEMBER),
    Case("GET /machines/$machine", ROUTE_RECORD),
    Case("PATCH /machines/$machine", MANAGER_RECORD, {"name": "Gym"}),
    Case("GET /machines/$machine/prices", MANAGER_RECORD),
    Case(
        "POST /machines/$machine/prices",
        (401, 403, 403, 404, 204),
        {"prices": [{"productId": "$product", "price": "3.00"}]},
    ),
    Case("GET /me", ANY_MEMBER),
    Case("PATCH /me", ANY_MEMBER, {"displayName": "Ana"}),
    Case("DELETE /me", (401, 204, 204, 409, 409)),
    Case("GET /members", ANY_MANAGER),
    Case("GET /members/$member", MANAGER_RECORD),
    Case("PATCH /members/$member", MANAGER_RECORD, {"role": "manager"}),
    Case("GET /notifications", ANY_MEMBER),
    Case(
        "PATCH /notifications", (401, 403, 400, 400, 200), {"ids": ["$notification"], "read": True}
    ),
    Case("GET /notifications/push-messages", ANY_MEMBER),
    Case("GET /notifications/unread-count", ANY_MEMBER),
    Case("POST /orgs", (401, 201, 409, 409, 409), ORGANIZATION),
    Case("PATCH /orgs/current", ANY_MANAGER, {"name": "Pier"}),
    Case("DELETE /orgs/current?name=Harbor+Vending", (401, 403, 403, 204, 409)),
    Case("GET /photos?machineId=$machine", ANY_MEMBER),
    Case("GET /photos/$photo", ROUTE_RECORD),
    Case("GET /products", ANY_MEMBER),
    Case("POST /products", MANAGER_CREATION, {"name": "Tea", "price": "2.00"}),
    Case("GET /products/$product", CATALOG_RECORD),
    Case("PATCH /products/$product", MANAGER_RECORD, {"name": "Tea"}),
    Case("GET /products/$product/price-overrides", MANAGER_RECORD),
    Case("GET /routes", ANY_MEMBER),
    Case(
        "POST /routes",
        MANAGER_CREATION_WITH_REFERENCE,
        {"name": "North", "weekdays": [1], "machineIds": ["$machine"]},
    ),
    Case("GET /routes/$route", ROUTE_RECORD),
    Case("PATCH /routes/$route", MANAGER_RECORD, {"name": "North"}),
    Case(f"GET /sales?{PERIOD}", ANY_MANAGER),
    Case(f"GET /sales/export?{PERIOD}", ANY_MANAGER),
    Case(f"GET /sales/machines?{PERIOD}", ANY_MANAGER),
    Case(f"GET /sales/products?{PERIOD}", ANY_MANAGER),
    Case("GET /slots", ANY_MEMBER),
    Case("POST /slots", MANAGER_CREATION_WITH_REFERENCE, SLOT),
    Case("GET /slots/$slot", ROUTE_RECORD),
    Case("PATCH /slots/$slot", MANAGER_RECORD, {"par": 5}),
    Case("GET /sync", ANY_MEMBER),
    Case("GET /visits", ANY_MEMBER),
    Case("PUT /visits/$new_id", (401, 403, 400, 400, 201), VISIT),
    Case("GET /visits/$visit", ROUTE_RECORD),
    Case("POST /visits/$visit/cash-correction", MANAGER_RECORD, {"cashCollected": "12.45"}),
    Case("POST /visits/$visit/corrections", MANAGER_RECORD, {"slotId": "$slot", "counted": 4}),
    Case(
        "POST /visits/$visit/photos",
        (401, 403, 404, 404, 201),
        {"id": "$new_id", "file": "photo.jpg"},
    ),
    Case("GET /visits/$visit/price-correction?slotId=$slot", MANAGER_RECORD),
    Case(
        "POST /visits/$visit/price-correction", MANAGER_RECORD, {"slotId": "$slot", "price": "2.50"}
    ),
    Case("POST /visits/$visit/void", MANAGER_RECORD),
    Case("GET /warehouses", ANY_MEMBER),
    Case("POST /warehouses", MANAGER_CREATION, {"name": "Depot"}),
    Case("GET /warehouses/$warehouse", CATALOG_RECORD),
    Case("PATCH /warehouses/$warehouse", MANAGER_RECORD, {"name": "Depot"}),
]
