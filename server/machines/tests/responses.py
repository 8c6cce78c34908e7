def get_errors(response):
    """Return the (attr, code) pairs of a 400 response."""
    assert response.status_code == 400
    return [(error["attr"], error["code"]) for error in response.json()["errors"]]


def get_slot_values(response, *keys):
    """Return the values of `keys` for each slot of a machine response."""
    return [tuple(slot[key] for key in keys) for slot in response.json()["slots"]]
