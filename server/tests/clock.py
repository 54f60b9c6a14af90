from datetime import UTC, datetime, timedelta

# Monday 08:00 in the default household's zone, America/New_York.
START_TIME = datetime(2027, 1, 11, 13, tzinfo=UTC)


class FrozenClock:
    now = START_TIME

    def set(self, instant):
        """Move to `instant`, a datetime or an ISO 8601 string with an offset."""
        if isinstance(instant, str):
            instant = datetime.fromisoformat(instant)
        self.now = instant.astimezone(UTC)

    def advance(self, **duration):
        self.now += timedelta(**duration)


frozen_clock = FrozenClock()


def get_frozen_time():
    return frozen_clock.now
