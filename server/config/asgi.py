import gc
import os

from channels.routing import ProtocolTypeRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules load models, so Django has to be set up first.
from starnest.core.body_limit import BodyLimitMiddleware  # noqa: E402

application = ProtocolTypeRouter({"http": BodyLimitMiddleware(django_application)})

gc.freeze()
