"""Comparison and merging of label values, one field or nutrient at a time."""

from sniffwell.catalogue_requests.models import Payload
from sniffwell.catalogue_requests.schemas import LabelValues
from sniffwell.nutrition.analysis import Nutrient
from sniffwell.products.fields import LabelFields


def build_payload(fields: LabelFields) -> Payload:
    field_names = LabelFields.model_fields.keys() - {"analysis"}
    return fields.model_dump(mode="json", include=field_names) | fields.analysis.model_dump()


def build_label_values(payload: Payload) -> LabelValues:
    analysis = {nutrient.value: payload[nutrient] for nutrient in Nutrient}
    return LabelValues.model_validate({**payload, "analysis": analysis})


def subtract_payload(payload: Payload, other_payload: Payload) -> Payload:
    """Return the entries of payload whose value differs in other_payload."""
    return {name: value for name, value in payload.items() if value != other_payload[name]}
