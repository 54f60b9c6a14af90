from config.settings.base import *
from config.settings.calendars import *
from config.settings.email import *
from config.settings.environment import env
from config.settings.storage import *
from config.settings.stores import *
from config.settings.weather import *

SECRET_KEY = env.str("SECRET_KEY")
DATABASES = {"default": env.db("DATABASE_URL")}
