import gc
import os
from importlib import import_module

from channels.routing import ProtocolTypeRouter
from django.conf import settings
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.production")
django_application = get_asgi_application()

# These modules load models, so Django has to be set up first.
from starnest.core.body_limit import BodyLimitMiddleware  # noqa: E402
from starnest.core.thread_reuse import ThreadReuseMiddleware  # noqa: E402
from starnest.sync.consumer import VersionConsumer  # noqa: E402
from starnest.sync.routing import SyncRouter  # noqa: E402

application = ProtocolTypeRouter(
    {
        "http": BodyLimitMiddleware(ThreadReuseMiddleware(SyncRouter(django_application))),
        "websocket": VersionConsumer.as_asgi(),
    }
)

# Load every view now, then exempt all of it from garbage collection, whose pauses grow with
# the number of tracked objects.
import_module(settings.ROOT_URLCONF)
gc.freeze()
# Open sockets hold many more objects. The default of 700 would traverse them every few seconds.
gc.set_threshold(10_000)
