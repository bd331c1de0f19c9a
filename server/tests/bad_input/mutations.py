"""Derives requests from the OpenAPI description that differ from a valid one in one field."""

import json
from dataclasses import dataclass, replace
from urllib.parse import quote

from tests.bad_input.values import list_bad_values
from tests.support.members import Member


@dataclass(frozen=True)
class ApiRequest:
    caller: Member
    method: str
    path_template: str
    # By location: "path", "query", "header" and, if the operation has one, "body".
    arguments: dict


def encode_parameter(value):
    return quote(str(value), safe="", errors="surrogatepass")


def send_api_request(request):
    path, query, headers = (
        {name: encode_parameter(value) for name, value in request.arguments[location].items()}
        for location in ("path", "query", "header")
    )
    query_string = "&".join(f"{name}={value}" for name, value in query.items())
    return request.caller.send_request(
        request.method,
        f"{request.path_template.format(**path)}?{query_string}",
        headers={"Content-Type": "application/json", **headers},
        # The client's own encoder refuses NaN and lone surrogates.
        content=json.dumps(request.arguments["body"]) if "body" in request.arguments else None,
    )


def generate_mutations(openapi, request, random):
    """Yield (description, request) for each bad value of each parameter and body field."""
    operation = openapi["paths"][request.path_template][request.method]
    schemas_by_location = {
        (parameter["in"], parameter["name"]): parameter["schema"]
        for parameter in operation.get("parameters", [])
    }
    if "requestBody" in operation:
        content = operation["requestBody"]["content"]
        schemas_by_location["body",] = content["application/json"]["schema"]
    for root_location, root_schema in schemas_by_location.items():
        for location, schema in _list_fields(openapi, root_location, root_schema):
            for value in list_bad_values(str(location[-1]), schema, random):
                arguments = _replace_value(request.arguments, location, value)
                yield f"{location}={value!a:.60}", replace(request, arguments=arguments)


def _list_fields(openapi, location, schema):
    if "$ref" in schema:
        schema_name = schema["$ref"].rpartition("/")[2]
        yield from _list_fields(openapi, location, openapi["components"]["schemas"][schema_name])
    elif "anyOf" in schema:
        for variant in schema["anyOf"]:
            yield from _list_fields(openapi, location, variant)
    elif schema["type"] != "null":
        yield location, schema
        if "items" in schema:
            yield from _list_fields(openapi, (*location, 0), schema["items"])
        for name, property_schema in schema.get("properties", {}).items():
            yield from _list_fields(openapi, (*location, name), property_schema)


def _replace_value(container, location, value):
    if not location:
        return value
    key, *remaining_location = location
    if key == 0:
        return [_replace_value(None, remaining_location, value)]
    container = container or {}
    return {**container, key: _replace_value(container.get(key), remaining_location, value)}
