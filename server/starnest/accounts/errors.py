from starnest.core.errors import ApiError


class InvalidCredentials(ApiError):
    code = "invalid_credentials"
    status_code = 401
    default_detail = "The email or password is wrong."


class EmailTaken(ApiError):
    code = "email_taken"
    status_code = 409
    default_detail = "An account with this email exists."
