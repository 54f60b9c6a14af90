from starnest.core.errors import ApiError


class HouseholdDeletionUnconfirmed(ApiError):
    code = "household_deletion_unconfirmed"
    status_code = 409
    default_detail = "The account is a sole owner, so confirm_household_deletion must be true."
