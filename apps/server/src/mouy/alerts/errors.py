from mouy.core.errors import ApiError


class TelegramBotRequiredError(ApiError):
    status_code = 409
    code = "telegram_bot_required"
