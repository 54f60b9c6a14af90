"""Production settings for stores."""
