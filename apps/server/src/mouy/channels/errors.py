from mouy.core.errors import ApiError


class TokenRejectedError(ApiError):
    status_code = 422
    code = "token_rejected"


class BotHasWebhookError(ApiError):
    status_code = 409
    code = "bot_has_webhook"


class ChannelInUseError(ApiError):
    status_code = 409
    code = "channel_in_use"


class ProviderUnavailableError(ApiError):
    status_code = 503
    code = "provider_unavailable"


class WebhookRefusedError(ApiError):
    status_code = 502
    code = "webhook_refused"


class MessengerNotConfiguredError(ApiError):
    status_code = 409
    code = "messenger_not_configured"


class LinkExpiredError(ApiError):
    status_code = 404
    code = "link_expired"


class PageAccessDeniedError(ApiError):
    status_code = 403
    code = "page_access_denied"
