"""Write openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from typing import Any

from pydantic.json_schema import models_json_schema

from dev.environment import parse_settings
from dev.stack import build_dev_environment
from mouy.app import create_app
from mouy.core.errors import ApiError
from mouy.core.schemas import Event

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"
REFERENCE_TEMPLATE = "#/components/schemas/{model}"


def add_protocol_schemas(document: dict[str, Any]) -> dict[str, Any]:
    """Add the types that no HTTP route declares: WebSocket events and the error codes."""
    schemas = document["components"]["schemas"]
    event_classes = sorted(Event.__subclasses__(), key=lambda event_class: event_class.__name__)
    references, definitions = models_json_schema(
        [(event_class, "serialization") for event_class in event_classes],
        ref_template=REFERENCE_TEMPLATE,
    )
    for name, schema in definitions.get("$defs", {}).items():
        schemas.setdefault(name, schema)
    schemas["RealtimeEvent"] = {"oneOf": list(references.values())}
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(ApiError.registered_codes)}
    schemas["ErrorResponse"]["properties"]["code"] = {
        "$ref": REFERENCE_TEMPLATE.format(model="ErrorCode")
    }
    return document


def export_openapi() -> None:
    app = create_app(parse_settings(build_dev_environment()))
    document = json.dumps(add_protocol_schemas(app.openapi()), indent=2, ensure_ascii=False)
    OPENAPI_PATH.write_text(document + "\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()
