"""Request and error handling of the fake Telegram and Graph servers."""

from dataclasses import dataclass

from fastapi import FastAPI, Request
from fastapi.responses import JSONResponse

from dev.fake_channel import FakeApiError, JsonObject

WEBHOOK_TIMEOUT_SECONDS = 60


@dataclass(frozen=True)
class Upload:
    file_name: str
    content_type: str
    content: bytes


def create_fake_app() -> FastAPI:
    app = FastAPI(openapi_url=None)

    @app.exception_handler(FakeApiError)
    async def handle_api_error(_: Request, error: FakeApiError) -> JSONResponse:
        return JSONResponse(error.body, error.status_code)

    return app


async def read_parameters(request: Request) -> JsonObject:
    """Merge the query with a JSON or form body. A file's value is an Upload."""
    parameters: JsonObject = dict(request.query_params)
    if request.headers.get("content-type") == "application/json":
        return {**parameters, **await request.json()}
    async with request.form() as form:
        for name, value in form.items():
            parameters[name] = (
                value
                if isinstance(value, str)
                else Upload(value.filename or "", value.content_type or "", await value.read())
            )
    return parameters
