from starnest.core.errors import ApiError


class SubscriptionInactive(ApiError):
    code = "subscription_inactive"
    status_code = 403
    default_detail = "The household's subscription gives no access."


class InvalidPurchase(ApiError):
    code = "invalid_purchase"
    status_code = 422
    default_detail = "The store does not confirm purchase_token."


class PurchasePending(ApiError):
    code = "purchase_pending"
    status_code = 422
    default_detail = "The store has not received the payment."


class PurchaseInUse(ApiError):
    code = "purchase_in_use"
    status_code = 409
    default_detail = "The purchase belongs to another household."


class StoreUnavailable(ApiError):
    code = "store_unavailable"
    status_code = 503
    default_detail = "The store cannot be reached."
