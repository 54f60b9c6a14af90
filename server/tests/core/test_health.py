def test_health_reports_the_database_and_redis(anonymous_client):
    response = anonymous_client.get("/health")

    assert response.json() == {"database": "ok", "redis": "not_configured"}


def test_every_answer_carries_the_server_time(anonymous_client):
    response = anonymous_client.get("/no-such-route")

    assert response["X-Server-Time"] == "2027-01-11T13:00:00.000+00:00"
