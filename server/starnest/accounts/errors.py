from starnest.core.errors import ApiError, ValidationFailed


class InvalidCredentials(ApiError):
    code = "invalid_credentials"
    status_code = 401
    default_detail = "The email or password is wrong."


class EmailTaken(ApiError):
    code = "email_taken"
    status_code = 409
    default_detail = "An account with this email exists."


class WrongCurrentPassword(ValidationFailed):
    def __init__(self) -> None:
        super().__init__(fields={"current_password": ["That isn’t your current password."]})


class InvalidSignInCode(ApiError):
    code = "invalid_sign_in_code"
    status_code = 401
    default_detail = "The link token or code is unknown, expired or used."


class InvalidInvitation(ApiError):
    code = "invalid_invitation"
    status_code = 422
    default_detail = "The invitation code is unknown, expired, withdrawn or used."


class AlreadyInHousehold(ApiError):
    code = "already_in_household"
    status_code = 409
    default_detail = "The account already belongs to the invitation's household."
