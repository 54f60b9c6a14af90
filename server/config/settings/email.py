"""Production settings for email."""
