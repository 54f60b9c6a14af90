"""Production settings for storage."""
