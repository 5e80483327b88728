"""Write openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path

from dev.environment import parse_settings
from dev.stack import build_dev_environment
from mouy.app import create_app
from mouy.core.openapi import add_protocol_schemas

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


def export_openapi() -> None:
    app = create_app(parse_settings(build_dev_environment()))
    document = json.dumps(add_protocol_schemas(app.openapi()), indent=2, ensure_ascii=False)
    OPENAPI_PATH.write_text(document + "\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()
