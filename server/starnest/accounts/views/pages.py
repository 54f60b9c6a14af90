import secrets

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe


@require_safe
def render_landing_page(
    request: HttpRequest, *, template_name: str, app_path: str, parameter: str
) -> HttpResponse:
    """Render a page that passes its URL fragment to `app_path` in the app, as `parameter`.

    The server never sees the fragment, so a mail scanner that opens the page consumes nothing.
    """
    nonce = secrets.token_urlsafe()
    context = {
        "nonce": nonce,
        "app_url": settings.APP_LINK_URL + app_path,
        "parameter": parameter,
        "app_store_url": settings.APP_STORE_LISTING_URL,
        "play_store_url": settings.PLAY_STORE_LISTING_URL,
    }
    response = render(request, f"accounts/pages/{template_name}", context)
    response["Content-Security-Policy"] = (
        f"default-src 'none'; style-src 'nonce-{nonce}'; script-src 'nonce-{nonce}'"
    )
    return response
