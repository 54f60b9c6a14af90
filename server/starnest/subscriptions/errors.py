from starnest.core.errors import ApiError


class SubscriptionInactive(ApiError):
    code = "subscription_inactive"
    status_code = 403
    default_detail = "The household's subscription gives no access."
