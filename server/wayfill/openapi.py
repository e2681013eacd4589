"""The OpenAPI document, from which the app's types are generated."""

from typing import Any

from pydantic import TypeAdapter

from wayfill.application import create_api
from wayfill.live.schemas import LiveClientMessage, LiveServerMessage


def build_openapi_document() -> dict[str, Any]:
    """Describe the HTTP API, and add the WebSocket messages, which FastAPI leaves out."""
    document = create_api().openapi()
    messages: TypeAdapter[Any] = TypeAdapter(tuple[LiveClientMessage, LiveServerMessage])
    message_schemas = messages.json_schema(ref_template="#/components/schemas/{model}")["$defs"]
    document["components"]["schemas"] = message_schemas | document["components"]["schemas"]
    return document
