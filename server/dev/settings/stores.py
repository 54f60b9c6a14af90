"""Dev settings for stores."""
