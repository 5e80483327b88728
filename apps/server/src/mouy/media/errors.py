from mouy.core.errors import ApiError


class UnsupportedMediaError(ApiError):
    status_code = 415
    code = "unsupported_media"


class ImageTooLargeError(ApiError):
    status_code = 422
    code = "image_too_large"


class VoiceTooLongError(ApiError):
    status_code = 422
    code = "voice_too_long"
