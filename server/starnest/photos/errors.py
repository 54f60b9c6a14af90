from starnest.core.errors import ApiError


class UnsupportedImage(ApiError):
    code = "unsupported_image"
    status_code = 422
    default_detail = "The content of `file` is not a JPEG, PNG or HEIC image."


class DamagedImage(ApiError):
    code = "damaged_image"
    status_code = 422
    default_detail = "The image in `file` is truncated or cannot be decoded."


class ImageTooLarge(ApiError):
    code = "image_too_large"
    status_code = 422
    default_detail = "The image in `file` exceeds the pixel limit."


class PhotoLimitReached(ApiError):
    code = "photo_limit_reached"
    status_code = 422
