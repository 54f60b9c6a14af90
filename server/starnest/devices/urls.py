from django.urls import path

from starnest.devices import views

urlpatterns = [
    path("tv/device", views.CurrentTvView.as_view()),
    path("tv/device/code", views.PairingCodeView.as_view()),
    path("tv/devices", views.TvDeviceListView.as_view()),
    path("tv/devices/<uuid:id>", views.TvDeviceDetailView.as_view()),
    path("tv/pair", views.PairTvView.as_view()),
]
