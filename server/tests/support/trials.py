from datetime import UTC, datetime, timedelta

from sniffwell.trials import jobs
from sniffwell.trials.models import TrialApplication, TrialEvent
from tests.support.members import create_member
from tests.support.pets import create_pet
from tests.support.products import create_product
from tests.support.responses import get_body

# The schedule of the default event. The test clock starts on the Wednesday of its week.
APPLY_UNTIL = datetime(2026, 3, 8, 18, tzinfo=UTC)
ANNOUNCE_AT = datetime(2026, 3, 9, 12, tzinfo=UTC)
REVIEW_DUE_AT = datetime(2026, 3, 23, 12, tzinfo=UTC)

DELIVERY_ADDRESS = {
    "recipientName": "Alice Moreno",
    "street": "18 Maple Lane",
    "unit": "Apt 4",
    "city": "Portland",
    "region": "OR",
    "postalCode": "97205",
    "phoneNumber": "503-555-0142",
}


def build_event_fields(product, **overrides):
    """Describe an open event with 2 slots. overrides use the API's field names."""
    return {
        "productId": product["id"],
        "title": "Try Northpaw Salmon",
        "conditions": ["For adult dogs"],
        "slots": 2,
        "weekStart": "2026-03-02",
        "applyUntil": APPLY_UNTIL.isoformat(),
        "announceAt": ANNOUNCE_AT.isoformat(),
        **overrides,
    }


def create_draft(moderator, product=None, **overrides):
    fields = build_event_fields(product or create_product(moderator.client), **overrides)
    return get_body(moderator.post("/moderator/trials", json=fields))


def post_publication(moderator, event):
    path = f"/moderator/trials/{event['id']}/publish"
    return moderator.post(path, json={"version": event["version"]})


def create_event(moderator, product=None, **overrides):
    return get_body(post_publication(moderator, create_draft(moderator, product, **overrides)))


def get_event(caller, event):
    return get_body(caller.get(f"/trials/{event['id']}"))


def post_application(member, event, pet=None, **fields):
    body = {"petId": (pet or create_pet(member))["id"], **fields}
    return member.post(f"/trials/{event['id']}/apply", json=body)


def create_application(member, event, pet=None, **fields):
    return get_body(post_application(member, event, pet, **fields))


def create_applicants(client, event, count):
    members = [create_member(client) for _ in range(count)]
    for member in members:
        create_application(member, event)
    return members


def get_latest_application(member):
    return get_body(member.get("/trial-applications"))["items"][0]


def get_application_status(member):
    return get_latest_application(member)["status"]


def get_member_status(member):
    return get_body(member.get("/me/trial-status"))


def list_applicants(moderator, event, **parameters):
    path = f"/moderator/trials/{event['id']}/applications"
    return get_body(moderator.get(path, params=parameters))["items"]


def post_draw(moderator, event):
    return moderator.post(f"/moderator/trials/{event['id']}/draw")


def put_delivery_address(member, application, **overrides):
    path = f"/trial-applications/{application['id']}/delivery-address"
    return member.put(path, json={**DELIVERY_ADDRESS, **overrides})


def post_extension(moderator, application, day_count=7):
    body = {"reviewDueAt": application["reviewDueAt"], "dayCount": day_count}
    return moderator.post(f"/moderator/trial-applications/{application['id']}/extend", json=body)


def run_trial_jobs(dependencies):
    jobs.draw_due_trial_events(dependencies)
    jobs.send_trial_notifications(dependencies)
    jobs.send_trial_winner_emails(dependencies)
    jobs.delete_expired_delivery_addresses(dependencies)


def create_won_trial(member, product, pet):
    """Make member the winner of an event that is announced now, and return the application."""
    dependencies = member.client.app.state.dependencies
    now, today = dependencies.clock.get_now(), dependencies.clock.get_today()
    event = TrialEvent(
        product_id=int(product["id"]),
        title=f"Try {product['name']}",
        conditions=[],
        slots=1,
        week_start=today - timedelta(days=today.weekday() + 7),
        apply_until=now - timedelta(days=1),
        announce_at=now,
        review_due_days=14,
        is_published=True,
        applicant_count=1,
    )
    application = TrialApplication(
        event=event, user_id=int(member.id), pet_id=int(pet["id"]), created_at=event.apply_until
    )
    with dependencies.database.create_session.begin() as session:
        session.add(application)
    jobs.draw_due_trial_events(dependencies)
    return get_latest_application(member)
