"""Downloads a feed. Runs as a child process, whose timeout bounds slow headers and bodies."""

from typing import Any

import requests
from requests_hardened import Config, Manager
from requests_hardened.ip_filter import InvalidIPAddress

from starnest.calendars.feeds.child_process import FeedFailure, FeedRefusedError, run_child_process

MAX_FEED_BYTES = 10 * 1024 * 1024
MAX_REDIRECTS = 5
CHUNK_BYTES = 64 * 1024
SOCKET_TIMEOUT_SECONDS = (5, 20)
# Outlook refuses clients whose User-Agent does not look like a browser's.
USER_AGENT = (
    "Mozilla/5.0 (compatible; Starnest/1.0) AppleWebKit/537.36 (KHTML, like Gecko) "
    "Chrome/131.0 Safari/537.36"
)


def _close_redirect(response: requests.Response, **_: Any) -> None:
    """Keep requests from reading a redirect's body, which has no size limit."""
    if response.is_redirect:
        response.close()


def _check_size(byte_count: int) -> None:
    if byte_count > MAX_FEED_BYTES:
        raise FeedRefusedError(FeedFailure.TOO_LARGE, f"The body exceeds {MAX_FEED_BYTES} bytes.")


def _read_body(response: requests.Response) -> bytes:
    _check_size(response.raw.length_remaining or 0)
    body = bytearray()
    for chunk in response.iter_content(CHUNK_BYTES):
        body += chunk
        _check_size(len(body))
    return bytes(body)


def download_feed(*, url: str, allow_loopback: bool) -> bytes:
    """Return the body at `url`, checking each redirect's address. No error quotes `url`."""
    config = Config(
        ip_filter_enable=True,
        ip_filter_allow_loopback_ips=allow_loopback,
        never_redirect=False,
        default_timeout=SOCKET_TIMEOUT_SECONDS,
        user_agent_override=USER_AGENT,
    )
    try:
        with Manager(config).get_session() as session:
            # A proxy or .netrc from the environment must not apply to a user's URL.
            session.trust_env = False
            session.max_redirects = MAX_REDIRECTS
            with session.get(url, stream=True, hooks={"response": _close_redirect}) as response:
                if not response.ok:
                    raise FeedRefusedError(
                        FeedFailure.UNREACHABLE, f"The host answered {response.status_code}."
                    )
                return _read_body(response)
    except InvalidIPAddress as error:
        raise FeedRefusedError(
            FeedFailure.PRIVATE_ADDRESS, "The host resolves to a non-public address."
        ) from error
    except (requests.RequestException, ValueError) as error:
        raise FeedRefusedError(
            FeedFailure.UNREACHABLE, f"The request failed: {type(error).__name__}."
        ) from error


if __name__ == "__main__":
    run_child_process(download_feed)
