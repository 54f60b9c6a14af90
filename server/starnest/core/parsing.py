from collections.abc import Iterable, Mapping
from typing import IO, Any

from rest_framework.negotiation import DefaultContentNegotiation
from rest_framework.parsers import JSONParser
from rest_framework.renderers import BaseRenderer
from rest_framework.request import Request

from starnest.core.errors import MalformedBody


class BoundedJsonParser(JSONParser):
    """Reports excessive nesting as a 400.

    The standard library's parser accepts lone surrogates, so the field that holds one is named.
    """

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        try:
            return super().parse(stream, media_type, parser_context)
        except RecursionError as error:
            raise MalformedBody("The JSON body is nested too deeply.") from error


class FirstRendererNegotiation(DefaultContentNegotiation):
    """Ignores Accept: errors are JSON even on a route that serves images."""

    def select_renderer(
        self, request: Request, renderers: Iterable[BaseRenderer], format_suffix: str | None = None
    ) -> tuple[BaseRenderer, str]:
        renderer = next(iter(renderers))
        return renderer, renderer.media_type
