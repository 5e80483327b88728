from fastapi import FastAPI

from dev.fake_auth import accept_any_code, remove_code_limits
from mouy.app import create_app
from mouy.cli import initialize_process


def create_dev_app() -> FastAPI:
    app = create_app(initialize_process(), code_verifier=accept_any_code)
    app.state.context = remove_code_limits(app.state.context)
    return app
