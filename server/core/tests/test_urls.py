def test_health_needs_no_token(client):
    assert client.get("/health").status_code == 204


def test_unknown_path_has_the_error_shape(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json()["errors"][0]["code"] == "not_found"
