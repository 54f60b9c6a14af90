"""Dev settings for email."""
