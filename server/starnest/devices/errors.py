from starnest.core.errors import ApiError


class InvalidPairingCode(ApiError):
    code = "invalid_pairing_code"
    status_code = 422
    default_detail = "The pairing code is unknown, expired or already used."
