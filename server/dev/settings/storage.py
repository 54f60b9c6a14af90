"""Dev settings for storage: Django's default file system storage, in a git-ignored directory."""

from config.settings.environment import BASE_DIR, env

# One directory for each database: the daily purge deletes the files of households that its own
# database lacks, so a browser test run would otherwise delete the demo household's photos.
_database_name = env.db("DATABASE_URL", default="postgres:///starnest")["NAME"]
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media" / _database_name))
