"""One request that succeeds for each JSON operation of the API, and the rows that it needs."""

from types import SimpleNamespace

from tests.bad_input.mutations import ApiRequest
from tests.support import catalogue_requests, community, dictionary, donations, reviews, trials
from tests.support.inquiries import DEVICE_INFO, create_inquiry
from tests.support.members import create_member
from tests.support.moderation import post_suspension
from tests.support.pets import build_pet_fields, create_pet
from tests.support.products import build_product_body, create_product
from tests.support.reports import create_reports
from tests.support.responses import get_body
from tests.support.sign_in import EMAIL, request_code

MULTIPART_OPERATION_IDS = {"upload_image"}
QUERIES_BY_OPERATION_ID = {
    "get_daily_portion": {"species": "dog", "birthDate": "2023-03-04", "weightKg": 10},
    "list_recommendations": {"species": "dog"},
}


def build_valid_requests(openapi, member, moderator):
    rows = _create_rows(member, moderator)
    bodies = _build_member_bodies(member.client, rows) | _build_moderator_bodies(rows)
    requests = {}
    for path, operations in openapi["paths"].items():
        for method, operation in operations.items():
            operation_id = operation["operationId"]
            if operation_id in MULTIPART_OPERATION_IDS:
                continue
            arguments = {
                "path": {"id": _find_path_id(rows, path), "type": "terms"},
                "query": QUERIES_BY_OPERATION_ID.get(operation_id, {}),
                "header": {"Idempotency-Key": "key"},
            }
            if "requestBody" in operation:
                arguments["body"] = bodies[operation_id]
            caller = moderator if path.startswith("/moderator/") else member
            if operation_id == "get_own_suspension":
                caller = rows.suspended_member
            requests[operation_id] = ApiRequest(caller, method, path, arguments)
    return requests


def _create_rows(member, moderator):
    client = member.client
    rows = SimpleNamespace(pet=create_pet(member), product=create_product(client))
    rows.other_member, rows.suspended_member = create_member(client), create_member(client)
    post_suspension(moderator, rows.suspended_member)
    donations.grant_points(member, 100)
    rows.unreviewed_product = create_product(client, name="Duck")
    rows.review = reviews.create_review(member, rows.product, rows.pet)
    rows.post = community.create_post(member)
    rows.comment = community.create_comment(member, rows.post)
    rows.other_comment = community.create_comment(rows.other_member, rows.post)
    rows.notification = get_body(member.get("/notifications"))["items"][0]
    rows.report = create_reports(client, "post", rows.post, report_count=1)
    rows.request = catalogue_requests.create_request(member, name="Lamb")
    rows.entry = dictionary.create_entry(moderator)
    rows.campaign = donations.create_campaign(moderator)
    rows.inquiry = create_inquiry(member)
    rows.draft = trials.create_draft(moderator, rows.product)
    rows.event = trials.create_event(moderator, rows.product)
    rows.applied_event = trials.create_event(moderator, rows.product)
    trials.create_application(member, rows.applied_event, rows.pet)
    rows.closed_event = trials.create_event(
        moderator, rows.product, applyUntil="2026-03-04T12:01:00Z"
    )
    rows.application = trials.create_won_trial(member, rows.unreviewed_product, rows.pet)
    client.app.state.dependencies.clock.advance_time(minutes=2)
    return rows


def _find_path_id(rows, path):
    """Return the id for the first fragment that path contains."""
    ids_by_fragment = {
        "products/": rows.product["id"],
        "/catalogue-requests/": rows.request["id"],
        "/posts/": rows.post["id"],
        "/comments/": rows.comment["id"],
        "/dictionary/": rows.entry["id"],
        "/campaigns/": rows.campaign["id"],
        "/inquiries/": rows.inquiry["id"],
        "/notifications/": rows.notification["id"],
        "/pets/": rows.pet["id"],
        "/reports/": rows.report["id"],
        "/reviews/": rows.review["id"],
        "/reinstate": rows.suspended_member.id,
        "members/": rows.other_member.id,
        "/trial-applications/": rows.application["id"],
        "/draw": rows.closed_event["id"],
        "/application": rows.applied_event["id"],
        "/moderator/trials/": rows.draft["id"],
        "/trials/": rows.event["id"],
    }
    return next((row_id for fragment, row_id in ids_by_fragment.items() if fragment in path), None)


def _build_member_bodies(client, rows):
    label = catalogue_requests.build_label_body(rows.product)
    return {
        "request_code": {"email": "new@example.com"},
        "verify_code": {"email": EMAIL, "code": request_code(client)},
        "update_account": {"nickname": "Robin"},
        "create_pet": build_pet_fields(client),
        "update_pet": build_pet_fields(client),
        "create_catalogue_request": {
            **label,
            "name": "Trout",
            "type": "correction",
            "productId": rows.product["id"],
            "originalFields": label,
        },
        "split_label": {"text": "Salmon, rice"},
        "create_post": community.build_post_fields(),
        "update_post": community.build_post_fields(),
        "create_comment": {"body": "Lovely!"},
        "update_comment": {"body": "Lovely!"},
        "create_donation": {"campaignId": rows.campaign["id"], "amount": 100},
        "create_error_report": {
            "source": "render",
            "message": "TypeError",
            "stack": "",
            "deviceInfo": DEVICE_INFO,
        },
        "create_inquiry": {"category": "question", "body": "Why?", "deviceInfo": DEVICE_INFO},
        "create_report": {
            "targetType": "comment",
            "targetId": rows.other_comment["id"],
            "reason": "abuse",
        },
        "create_review": reviews.build_review_fields(
            productId=rows.unreviewed_product["id"], petId=rows.pet["id"]
        ),
        "update_review": reviews.build_review_fields(),
        "create_trial_application": {"petId": rows.pet["id"]},
        "save_delivery_address": trials.DELIVERY_ADDRESS,
    }


def _build_moderator_bodies(rows):
    return {
        "create_product": build_product_body(name="Trout"),
        "update_product": build_product_body(name="Trout", version=1),
        "approve_catalogue_request": build_product_body(name="Lamb"),
        "reject_catalogue_request": {"staffNote": "Not on the label."},
        "create_dictionary_entry": dictionary.build_entry_fields(name="Medlar", aliases=[]),
        "update_dictionary_entry": dictionary.build_entry_fields(version=1),
        "create_campaign": donations.build_campaign_body(),
        "update_campaign": donations.build_campaign_body(version=1),
        "answer_inquiry": {"reply": "They never do."},
        "hide_content": {"targetType": "review", "targetId": rows.review["id"]},
        "suspend_member": {"reason": "Repeated advertising."},
        "create_trial_event": trials.build_event_fields(rows.product),
        "update_trial_event": trials.build_event_fields(rows.product, version=1),
        "publish_trial_event": {"version": 1},
        "extend_trial_due_date": {"reviewDueAt": rows.application["reviewDueAt"], "dayCount": 7},
    }
