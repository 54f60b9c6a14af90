from django.urls import include, path

urlpatterns = [
    path("", include("starnest.sync.urls")),
    path("", include("starnest.routines.urls")),
    path("", include("starnest.core.urls")),
    path("", include("starnest.households.urls")),
    path("", include("starnest.accounts.urls")),
    path("", include("starnest.subscriptions.urls")),
    path("", include("starnest.devices.urls")),
    path("", include("starnest.rewards.urls")),
    path("", include("starnest.calendars.urls")),
    path("", include("starnest.photos.urls")),
    path("", include("starnest.privacy.urls")),
]

handler400 = "starnest.core.error_handlers.handle_bad_request"
handler404 = "starnest.core.error_handlers.handle_not_found"
handler500 = "starnest.core.error_handlers.handle_server_error"
