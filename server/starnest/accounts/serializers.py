from typing import Any

from rest_framework import serializers

from starnest.core.fields import TextField


class CredentialsSerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)
    password = TextField(max_length=128, trim_whitespace=False)


class AccountSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    household_id = serializers.UUIDField(allow_null=True)
    is_owner = serializers.BooleanField()
    has_password = serializers.BooleanField(source="has_usable_password")


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    account = AccountSerializer()
