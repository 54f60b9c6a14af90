from collections.abc import Callable

from django.http import HttpRequest, HttpResponse

from starnest.core.clock import format_server_time

Handler = Callable[[HttpRequest], HttpResponse]


def add_server_time(get_response: Handler) -> Handler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        response = get_response(request)
        response["X-Server-Time"] = format_server_time()
        response.setdefault("Cache-Control", "no-store")
        return response

    return handle_request
