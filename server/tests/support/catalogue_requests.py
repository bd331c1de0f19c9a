from tests.support.products import build_product_body
from tests.support.responses import get_body

LABEL_FIELD_NAMES = [
    "barcode",
    "name",
    "brand",
    "category",
    "species",
    "lifeStage",
    "rawMaterials",
    "analysis",
    "kcalPerKg",
]


def build_label_body(values, analysis=None, **changes):
    label = {name: values[name] for name in LABEL_FIELD_NAMES}
    return {**label, "analysis": label["analysis"] | (analysis or {}), **changes}


def post_request(member, product=None, **changes):
    """Request a correction of product, or a new product without one."""
    if product is None:
        body = {"type": "newProduct", **build_product_body(**changes)}
    else:
        body = {
            "type": "correction",
            "productId": product["id"],
            "originalFields": build_label_body(product),
            **build_label_body(product, **changes),
        }
    return member.post("/catalogue-requests", json=body)


def create_request(member, product=None, **changes):
    return get_body(post_request(member, product, **changes))


def list_own_requests(member):
    return get_body(member.get("/catalogue-requests"))["items"]


def list_queued_request_ids(moderator):
    return [
        item["id"] for item in get_body(moderator.get("/moderator/catalogue-requests"))["items"]
    ]


def get_request_detail(moderator, request):
    return get_body(moderator.get(f"/moderator/catalogue-requests/{request['id']}"))


def post_approval(moderator, detail, **changes):
    body = {
        "productVersion": detail["productVersion"],
        **build_label_body(detail["proposedValues"], **changes),
    }
    return moderator.post(f"/moderator/catalogue-requests/{detail['id']}/approve", json=body)


def approve_request(moderator, request, **changes):
    return get_body(post_approval(moderator, get_request_detail(moderator, request), **changes))


def post_rejection(moderator, request, staff_note="Not on the label."):
    path = f"/moderator/catalogue-requests/{request['id']}/reject"
    return moderator.post(path, json={"staffNote": staff_note})
