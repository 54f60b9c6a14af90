from starnest.core.errors import ApiError


class HouseholdRequired(ApiError):
    code = "household_required"
    status_code = 403
    default_detail = "The caller does not belong to a household."


class HouseholdExists(ApiError):
    code = "household_exists"
    status_code = 409
    default_detail = "The account already belongs to a household."
