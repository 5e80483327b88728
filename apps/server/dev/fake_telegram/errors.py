from dev.fake_channel import FakeApiError


def build_telegram_error(code: int, description: str, **parameters: int) -> FakeApiError:
    body = {"ok": False, "error_code": code, "description": description}
    return FakeApiError(code, {**body, "parameters": parameters} if parameters else body)
