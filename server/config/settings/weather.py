"""Production settings for weather."""
