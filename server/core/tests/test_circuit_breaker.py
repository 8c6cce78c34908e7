from redis import RedisError

from core.circuit_breaker import call_redis


def raise_redis_error():
    raise RedisError


def test_calls_are_skipped_for_5_seconds_after_a_failure(time_machine):
    time_machine.move_to("2027-01-11T12:00:00Z", tick=False)
    assert call_redis(raise_redis_error) is None

    time_machine.shift(4)
    assert call_redis(lambda: "PONG") is None
    time_machine.shift(1)
    assert call_redis(lambda: "PONG") == "PONG"
