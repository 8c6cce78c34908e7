from io import BytesIO

import pytest

from core.camel_case import CamelCaseParser, CamelCaseRenderer
from core.tests.responses import get_errors

DATA = {"visit_lines": [{"slot_id": "keep_this", "note": "keepThis"}]}
BODY = b'{"visitLines":[{"slotId":"keep_this","note":"keepThis"}]}'


def test_renderer_converts_nested_keys_and_no_values():
    assert CamelCaseRenderer().render(DATA) == BODY


def test_parser_converts_nested_keys_and_no_values():
    assert CamelCaseParser().parse(BytesIO(BODY)) == DATA


@pytest.mark.parametrize(
    "body", ["{", '{"price": NaN}', "[" * 100_000], ids=["truncated", "NaN", "deeply nested"]
)
def test_malformed_json_is_refused(manager_client, body):
    response = manager_client.post("/products", body, content_type="application/json")

    assert get_errors(response) == [(None, "parse_error")]
