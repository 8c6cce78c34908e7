def get_errors(response):
    """Return the (attr, code) pairs of an error response."""
    return [(error["attr"], error["code"]) for error in response.json()["errors"]]
