import re
from typing import Any

from django.conf import settings
from django.core.validators import URLValidator
from rest_framework import serializers

from starnest.calendars.models import CalendarLink, GoogleAccount
from starnest.core.fields import TITLE_MAX_LENGTH, ColorField, TextField

URL_MAX_LENGTH = 2048
DEFAULT_RETURN_URL = "starnest://calendars"


class FeedUrlField(TextField):
    """Accepts webcal, https and http, and replaces webcal by https."""

    def __init__(self) -> None:
        message = "Enter a link that starts with webcal:// or https://."
        validator = URLValidator(schemes=["https", "http"], message=message)
        super().__init__(max_length=URL_MAX_LENGTH, validators=[validator])

    def to_internal_value(self, data: Any) -> str:
        url = super().to_internal_value(data)
        return re.sub(r"^webcals?://", "https://", url, flags=re.IGNORECASE)


class CalendarLinkSerializer(serializers.ModelSerializer[CalendarLink]):
    google_account_id = serializers.UUIDField(allow_null=True, read_only=True)
    member_id = serializers.UUIDField(allow_null=True, read_only=True)

    class Meta:
        model = CalendarLink
        fields = read_only_fields = (
            "id",
            "source",
            "google_account_id",
            "google_calendar_id",
            "name",
            "color",
            "member_id",
            "enabled",
            "hides_private_titles",
            "status",
            "error_code",
            "last_sync_at",
        )


class CalendarSettingsSerializer(serializers.Serializer[Any]):
    name = TextField(max_length=TITLE_MAX_LENGTH)
    color = ColorField()
    member_id = serializers.UUIDField(allow_null=True, required=False)
    hides_private_titles = serializers.BooleanField(required=False)


class CalendarUpdateSerializer(CalendarSettingsSerializer):
    enabled = serializers.BooleanField()


class FeedSerializer(CalendarSettingsSerializer):
    id = serializers.UUIDField(required=False)
    url = FeedUrlField()


class GoogleAccountSerializer(serializers.ModelSerializer[GoogleAccount]):
    class Meta:
        model = GoogleAccount
        fields = read_only_fields = ("id", "email")


class GoogleStatusSerializer(serializers.Serializer[Any]):
    is_available = serializers.BooleanField()
    accounts = GoogleAccountSerializer(many=True)


class GoogleConnectSerializer(serializers.Serializer[Any]):
    return_url = TextField(max_length=URL_MAX_LENGTH, default=DEFAULT_RETURN_URL)
    google_account_id = serializers.UUIDField(
        allow_null=True, default=None, help_text="The account to preselect when reconnecting."
    )

    def validate_return_url(self, return_url: str) -> str:
        scheme, separator, address = return_url.partition("://")
        is_allowed = scheme in settings.GOOGLE_RETURN_URL_SCHEMES and separator
        if not is_allowed or not re.fullmatch(r"[\w.:/-]*", address, re.ASCII):
            raise serializers.ValidationError("This address does not lead back to the app.")
        return return_url


class GoogleConsentSerializer(serializers.Serializer[Any]):
    consent_url = serializers.CharField()


class GoogleCompletionSerializer(serializers.Serializer[Any]):
    completion_code = TextField(max_length=128)
