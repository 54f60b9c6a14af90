from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import serializers

from starnest.accounts.models import MagicLinkPurpose
from starnest.core.fields import TextField

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128
MAX_SECRET_LENGTH = 128


class EmailField(serializers.EmailField):
    """A trimmed address in lower case."""

    default_error_messages = {**TextField.default_error_messages, "invalid": "Enter a valid email."}

    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=254, **options)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(TextField):
    def __init__(self, **options: Any) -> None:
        super().__init__(max_length=MAX_PASSWORD_LENGTH, trim_whitespace=False, **options)


class NewPasswordField(PasswordField):
    def __init__(self) -> None:
        super().__init__(min_length=MIN_PASSWORD_LENGTH)

    def run_validators(self, value: str) -> None:
        super().run_validators(value)
        try:
            validate_password(value)
        except DjangoValidationError:
            raise serializers.ValidationError("That password is too easy to guess.") from None


class SignInSerializer(serializers.Serializer[Any]):
    email = EmailField()
    password = PasswordField()


class SignUpSerializer(SignInSerializer):
    password = NewPasswordField()


class PasswordChangeSerializer(serializers.Serializer[Any]):
    current_password = PasswordField(default="", allow_blank=True)
    new_password = NewPasswordField()


class MagicLinkSerializer(serializers.Serializer[Any]):
    email = EmailField()
    purpose = serializers.ChoiceField(MagicLinkPurpose.choices, default=MagicLinkPurpose.SIGN_IN)


class MagicLinkTokenSerializer(serializers.Serializer[Any]):
    link_token = TextField(max_length=MAX_SECRET_LENGTH)


class MagicLinkCodeSerializer(serializers.Serializer[Any]):
    email = EmailField()
    code = TextField(max_length=MAX_SECRET_LENGTH)


class ParentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    is_owner = serializers.BooleanField()


class AccountSerializer(ParentSerializer):
    household_id = serializers.UUIDField(allow_null=True)
    has_password = serializers.BooleanField(source="has_usable_password")
    needs_review = serializers.BooleanField()


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    account = AccountSerializer()


class MagicLinkSessionSerializer(SessionSerializer):
    purpose = serializers.ChoiceField(MagicLinkPurpose.choices)
    is_password_revoked = serializers.BooleanField()


class NewInvitationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(required=False)
    email = EmailField(default="", allow_blank=True, help_text="Blank for a link to share.")


class InvitationSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.CharField(allow_blank=True)
    expires_at = serializers.DateTimeField()


class CreatedInvitationSerializer(InvitationSerializer):
    code = serializers.CharField(allow_null=True, help_text="Null when it is sent by email.")
    url = serializers.URLField(allow_null=True, help_text="Null when it is sent by email.")


class InvitationCodeSerializer(serializers.Serializer[Any]):
    code = TextField(max_length=MAX_SECRET_LENGTH)


class InvitationPreviewSerializer(serializers.Serializer[Any]):
    household_id = serializers.UUIDField()
    household_name = serializers.CharField(source="household.name")
    inviter_email = serializers.EmailField(source="invited_by.email")
