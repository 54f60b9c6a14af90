from django.urls import path
from rest_framework.request import Request
from rest_framework.response import Response

from dev.fakes.weather import FakeWeatherSource
from dev.routes.controls import AvailabilitySerializer
from starnest.core.base_views import PublicView
from starnest.core.validation import validate_input


class WeatherAvailabilityView(PublicView):
    def get(self, request: Request) -> Response:
        return Response({"available": FakeWeatherSource.is_available})

    def post(self, request: Request) -> Response:
        fields = validate_input(AvailabilitySerializer, request.data)
        FakeWeatherSource.is_available = fields["available"]
        return self.get(request)


urlpatterns = [path("weather", WeatherAvailabilityView.as_view())]
