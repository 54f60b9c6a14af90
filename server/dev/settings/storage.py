"""Dev settings for storage."""
