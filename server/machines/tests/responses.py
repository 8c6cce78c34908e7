def get_slot_values(response, *keys):
    """Return the values of `keys` for each slot of a machine response."""
    return [tuple(slot[key] for key in keys) for slot in response.json()["slots"]]
