"""calendarList.list and events.list. Events are returned as given, whatever the time range."""

from django.http import HttpRequest, HttpResponse, JsonResponse

from dev.fakes.google.state import Failure, Resource, google_state

REQUIRED_EVENT_PARAMETERS = {"singleEvents", "timeMin", "timeMax", "timeZone"}


def _build_error(status: int, reason: str) -> JsonResponse:
    details = [{"domain": "global", "reason": reason, "message": reason}]
    error = {"code": status, "message": reason, "errors": details}
    return JsonResponse({"error": error}, status=status)


def _build_failure(request: HttpRequest) -> HttpResponse | None:
    match google_state.failure:
        case Failure.UNAVAILABLE:
            return _build_error(503, "backendError")
        case Failure.SECOND_PAGE_UNAVAILABLE if "pageToken" in request.GET:
            return _build_error(503, "backendError")
        case Failure.RATE_LIMITED:
            return _build_error(403, "rateLimitExceeded")
        case Failure.RATE_LIMITED_ONCE:
            google_state.failure = None
            return _build_error(403, "rateLimitExceeded")
        case Failure.INSUFFICIENT_PERMISSIONS:
            return _build_error(403, "insufficientPermissions")
        case Failure.NOT_JSON:
            return HttpResponse("<h1>Sign in to this network</h1>")
    return None


def _build_page(request: HttpRequest, kind: str, items: list[Resource]) -> JsonResponse:
    """The second page of a longer list is empty, as one of Google's may be."""
    size = google_state.page_size
    pages = [items[offset : offset + size] for offset in range(0, len(items), size)] or [[]]
    if len(pages) > 1:
        pages.insert(1, [])
    page_index = int(request.GET.get("pageToken", 0))
    page = {"kind": kind, "items": pages[page_index]}
    if page_index + 1 < len(pages):
        page["nextPageToken"] = str(page_index + 1)
    return JsonResponse(page)


def handle_list(request: HttpRequest, calendar_id: str | None = None) -> HttpResponse:
    """List the events of `calendar_id`, or without it the account's calendars."""
    access_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
    email = google_state.find_token_email(access_token)
    if email is None:
        return _build_error(401, "authError")
    if failure := _build_failure(request):
        return failure

    calendars = google_state.get_calendars(email, request.GET.get("timeZone", "UTC"))
    if calendar_id is None:
        entries = [{key: item[key] for key in item.keys() - {"events"}} for item in calendars]
        return _build_page(request, "calendar#calendarList", entries)
    if not request.GET.keys() >= REQUIRED_EVENT_PARAMETERS:
        return _build_error(400, "required")
    calendar = next((item for item in calendars if item["id"] == calendar_id), None)
    if calendar is None:
        return _build_error(404, "notFound")
    return _build_page(request, "calendar#events", calendar.get("events", []))
