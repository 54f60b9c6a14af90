from rest_framework import serializers

from starnest.accounts.serializers import InvitationCodeSerializer


class InvitationAcceptanceSerializer(InvitationCodeSerializer):
    confirm_household_deletion = serializers.BooleanField(
        default=False, help_text="Required of a sole owner, whose household is deleted."
    )
