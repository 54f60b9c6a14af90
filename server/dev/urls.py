from django.urls import include, path

from config import urls as production_urls

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/", include("dev.routes.controls")),
    path("dev/", include("dev.routes.google")),
    path("dev/", include("dev.routes.outbox")),
    path("dev/", include("dev.routes.subscription")),
    path("dev/", include("dev.routes.weather")),
]

handler400 = production_urls.handler400
handler404 = production_urls.handler404
handler500 = production_urls.handler500
