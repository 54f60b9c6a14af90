"""Dev settings for calendars."""
