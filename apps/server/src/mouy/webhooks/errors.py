from mouy.core.errors import UnauthorizedError


class WebhookForbiddenError(UnauthorizedError):
    status_code = 403
