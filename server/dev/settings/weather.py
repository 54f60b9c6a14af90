"""Dev settings for weather."""
