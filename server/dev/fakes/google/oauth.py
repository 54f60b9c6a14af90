"""The consent page and the token and revocation endpoints."""

import base64
import hashlib
import secrets
from urllib.parse import urlencode

from django.http import HttpRequest, HttpResponse, HttpResponseRedirect, JsonResponse
from django.template import Context, Template
from django.views.decorators.csrf import csrf_exempt

from dev.fakes.google.state import Consent, Failure, generate_google_token, google_state

CLIENT_ID = "fake-client-id"
CLIENT_SECRET = "fake-client-secret"

CONSENT_PAGE = """<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Google fake</title>
<link rel="icon" href="data:,">
<style>
  body { font: 16px/1.5 system-ui; max-width: 24rem; margin: 3rem auto; padding: 0 1.5rem }
  label { display: block; padding: .4rem 0 }
  fieldset { border: 1px solid #ccc; border-radius: 12px; margin: 1rem 0 }
  button { font: inherit; padding: .6rem 1.4rem }
</style>
<h1>Google fake</h1>
<p>This page replaces Google’s consent page in development.</p>
<form method="post">
  <fieldset><legend>Account</legend>{% for email in emails %}
    <label><input type="radio" name="email" value="{{ email }}"
      {% if email == selected_email %}checked{% endif %}> {{ email }}</label>{% endfor %}
  </fieldset>
  <fieldset><legend>Starnest may read</legend>{% for scope in scopes %}
    <label><input type="checkbox" name="scope" value="{{ scope }}" checked>
      {{ scope|cut:"https://www.googleapis.com/auth/" }}</label>{% endfor %}
  </fieldset>
  <button name="decision" value="allow">Allow</button>
  <button name="decision" value="deny">Cancel</button>
</form>
</html>
"""


def _build_error(error: str, status: int = 400) -> JsonResponse:
    return JsonResponse({"error": error}, status=status)


@csrf_exempt
def handle_consent(request: HttpRequest) -> HttpResponse:
    query = request.GET.dict()
    if query.get("client_id") != CLIENT_ID or query.get("code_challenge_method") != "S256":
        return _build_error("invalid_request")
    if request.method == "GET":
        emails = google_state.list_emails()
        values = {
            "emails": emails,
            "selected_email": query.get("login_hint", emails[0]),
            "scopes": query["scope"].split(),
        }
        return HttpResponse(Template(CONSENT_PAGE).render(Context(values)))

    result = {"error": "access_denied"}
    if request.POST.get("decision") == "allow":
        result = {"code": secrets.token_hex(16)}
        google_state.consents_by_code[result["code"]] = Consent(
            email=request.POST["email"],
            scope=" ".join(request.POST.getlist("scope")),
            redirect_uri=query["redirect_uri"],
            code_challenge=query["code_challenge"],
            has_refresh_token=query.get("access_type") == "offline"
            and "consent" in query.get("prompt", ""),
        )
    callback_query = urlencode(result | {"state": query["state"]})
    return HttpResponseRedirect(f"{query['redirect_uri']}?{callback_query}")


def _has_client_credentials(request: HttpRequest) -> bool:
    """The code exchange sends them as HTTP Basic, and the refresh in the form body."""
    basic_credentials = base64.b64encode(f"{CLIENT_ID}:{CLIENT_SECRET}".encode()).decode()
    form_credentials = (request.POST.get("client_id"), request.POST.get("client_secret"))
    is_basic = request.headers.get("Authorization") == f"Basic {basic_credentials}"
    return is_basic or form_credentials == (CLIENT_ID, CLIENT_SECRET)


def _build_token_reply(email: str, **fields: str) -> JsonResponse:
    access_token = generate_google_token(email)
    return JsonResponse(
        {"access_token": access_token, "expires_in": 3599, "token_type": "Bearer", **fields}
    )


def _exchange_code(request: HttpRequest) -> JsonResponse:
    consent = google_state.consents_by_code.pop(request.POST.get("code", ""), None)
    digest = hashlib.sha256(request.POST.get("code_verifier", "").encode()).digest()
    challenge = base64.urlsafe_b64encode(digest).decode().rstrip("=")
    if consent is None or consent.code_challenge != challenge:
        return _build_error("invalid_grant")
    if consent.redirect_uri != request.POST.get("redirect_uri"):
        return _build_error("redirect_uri_mismatch")

    google_state.revoked_emails.discard(consent.email)
    fields = {"scope": consent.scope}
    if consent.has_refresh_token:
        fields["refresh_token"] = generate_google_token(consent.email)
    return _build_token_reply(consent.email, **fields)


def handle_token(request: HttpRequest) -> HttpResponse:
    if google_state.failure == Failure.TOKEN_BAD_GATEWAY:
        return HttpResponse("<h1>Bad Gateway</h1>", status=502)
    if google_state.failure == Failure.TOKEN_NOT_JSON:
        return HttpResponse("<h1>Sign in to this network</h1>")
    if google_state.failure == Failure.INVALID_CLIENT or not _has_client_credentials(request):
        return _build_error("invalid_client", status=401)
    if request.POST.get("grant_type") == "authorization_code":
        return _exchange_code(request)

    email = google_state.find_token_email(request.POST.get("refresh_token", ""))
    if email is None or google_state.failure == Failure.INVALID_GRANT:
        return _build_error("invalid_grant")
    return _build_token_reply(email)


def handle_revocation(request: HttpRequest) -> HttpResponse:
    if google_state.failure == Failure.REVOKE_UNAVAILABLE:
        return _build_error("temporarily_unavailable", status=503)
    email = google_state.find_token_email(request.POST.get("token", ""))
    if email is None:
        return _build_error("invalid_token")
    google_state.revoked_emails.add(email)
    return JsonResponse({})
