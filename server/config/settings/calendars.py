"""Production settings for calendars."""
