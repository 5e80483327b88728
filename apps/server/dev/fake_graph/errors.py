from dev.fake_channel import FakeApiError


def build_graph_error(code: int, subcode: int | None = None, message: str = "") -> FakeApiError:
    error = {"message": message, "type": "OAuthException", "code": code, "fbtrace_id": "fake"}
    body = {"error": {**error, "error_subcode": subcode} if subcode else error}
    return FakeApiError(500 if code in (1, 2) else 400, body)
