from datetime import timedelta

import pytest
from sqlalchemy import select

from sniffwell.audit_log.models import AuditEntry
from tests.support.products import create_product
from tests.support.responses import get_body, get_error
from tests.support.trials import (
    ANNOUNCE_AT,
    APPLY_UNTIL,
    build_event_fields,
    create_application,
    create_draft,
    create_event,
    get_event,
    get_latest_application,
    post_draw,
    post_extension,
    post_publication,
)


def put_event(moderator, event, **overrides):
    body = build_event_fields(event["product"], version=event["version"], **overrides)
    return moderator.put(f"/moderator/trials/{event['id']}", json=body)


def list_invalid_fields(response):
    return [error["field"] for error in response.json()["fieldErrors"]]


def test_new_event_is_a_draft_with_14_review_days(moderator):
    draft = create_draft(moderator)

    assert (draft["status"], draft["reviewDueDays"]) == ("draft", 14)


def test_event_published_before_its_monday_is_scheduled(moderator, clock):
    clock.advance_time(days=-3)

    assert create_event(moderator)["status"] == "scheduled"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("weekStart", "2026-03-03"),
        ("applyUntil", "2026-03-02T00:00:00Z"),
        ("applyUntil", "2026-03-08T18:00:00"),
        ("announceAt", "2026-03-08T18:00:00Z"),
        ("slots", 0),
        ("reviewDueDays", 91),
        ("title", " "),
    ],
)
def test_invalid_field_is_named_in_the_error(client, moderator, field, value):
    body = build_event_fields(create_product(client), **{field: value})

    assert list_invalid_fields(moderator.post("/moderator/trials", json=body)) == [field]


def test_unknown_product_is_refused(moderator):
    response = moderator.post("/moderator/trials", json=build_event_fields({"id": "0"}))

    assert get_error(response) == (404, "NOT_FOUND")


def test_edit_of_an_open_event_is_visible_to_guests(client, moderator, event):
    get_body(put_event(moderator, event, slots=30))

    assert get_event(client, event)["slots"] == 30


def test_edit_over_a_newer_version_is_a_conflict(moderator, event):
    get_body(put_event(moderator, event, slots=30))

    assert get_error(put_event(moderator, event, slots=5)) == (409, "EDIT_CONFLICT")


def test_publication_of_an_unseen_edit_is_a_conflict(moderator):
    draft = create_draft(moderator)
    get_body(put_event(moderator, draft, slots=30))

    assert get_error(post_publication(moderator, draft)) == (409, "EDIT_CONFLICT")


def test_publication_after_the_deadline_is_refused(moderator, clock):
    draft = create_draft(moderator)
    clock.now = APPLY_UNTIL

    assert list_invalid_fields(post_publication(moderator, draft)) == ["applyUntil"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("productId", "0"), ("weekStart", "2026-02-23"), ("applyUntil", "2026-03-03T00:00:00Z")],
)
def test_open_event_refuses_a_change_that_invalidates_applications(moderator, event, field, value):
    assert list_invalid_fields(put_event(moderator, event, **{field: value})) == [field]


def test_published_event_is_read_only_after_the_deadline(moderator, event, clock):
    clock.now = APPLY_UNTIL + timedelta.resolution

    responses = [put_event(moderator, event), moderator.delete(f"/moderator/trials/{event['id']}")]

    assert [get_error(response) for response in responses] == [(409, "TRIAL_STATUS_CONFLICT")] * 2


def test_event_without_applicants_can_be_deleted(moderator, event):
    moderator.delete(f"/moderator/trials/{event['id']}")

    assert get_body(moderator.get("/moderator/trials"))["items"] == []


def test_event_with_an_applicant_cannot_be_deleted(member, moderator, event):
    create_application(member, event)

    response = moderator.delete(f"/moderator/trials/{event['id']}")

    assert get_error(response) == (409, "TRIAL_STATUS_CONFLICT")


def test_every_moderator_action_is_audited(member, moderator, event, clock, session):
    create_application(member, event)
    put_event(moderator, event, slots=30)
    clock.now = ANNOUNCE_AT
    post_draw(moderator, event)
    post_extension(moderator, get_latest_application(member))
    moderator.delete(f"/moderator/trials/{create_draft(moderator)['id']}")

    entries = session.scalars(select(AuditEntry).order_by(AuditEntry.id)).all()

    assert [entry.action for entry in entries] == [
        "trialEventCreated",
        "trialEventPublished",
        "trialEventUpdated",
        "trialWinnersDrawn",
        "trialDueDateExtended",
        "trialEventCreated",
        "trialEventDeleted",
    ]
    assert (entries[2].before["slots"], entries[2].after["slots"]) == (2, 30)
