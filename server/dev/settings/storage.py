"""Dev settings for storage: Django's default file system storage, in a git-ignored directory."""

from config.settings.environment import BASE_DIR, env

MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
