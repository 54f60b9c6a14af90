from django.urls import path

from starnest.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
