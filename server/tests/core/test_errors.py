from tests.support.api_client import CLOSED_PORT

UNREACHABLE_DATABASE_URL = f"postgresql://127.0.0.1:{CLOSED_PORT}/wayfill"


def test_unknown_path_has_the_common_error_shape(client):
    response = client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "NOT_FOUND", "message": "Not Found", "parameter": None}


def test_invalid_parameter_is_named(client):
    response = client.get("/basemap/style", params={"scheme": "sepia"})

    assert response.status_code == 422
    assert response.json()["parameter"] == "scheme"


def test_readiness_succeeds_with_a_database(client):
    assert client.get("/health/ready").status_code == 200


def test_unreachable_database_answers_503(start_client):
    response = start_client(database_url=UNREACHABLE_DATABASE_URL).get("/health/ready")

    assert response.status_code == 503
    assert response.json()["code"] == "DATABASE_UNAVAILABLE"


def test_liveness_needs_no_database(start_client):
    assert start_client(database_url=UNREACHABLE_DATABASE_URL).get("/health").status_code == 200
