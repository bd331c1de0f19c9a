import pytest
from sqlalchemy import select

from sniffwell.audit_log.models import AuditEntry
from sniffwell.media.jobs import delete_expired_uploads
from tests.support.donations import (
    build_campaign_body,
    create_campaign,
    get_campaign,
    grant_points,
    post_donation,
)
from tests.support.media import upload_image
from tests.support.responses import get_body, get_error


def put_campaign(moderator, campaign, **overrides):
    body = build_campaign_body(version=campaign["version"], **overrides)
    return moderator.put(f"/moderator/campaigns/{campaign['id']}", json=body)


@pytest.mark.parametrize(
    ("status", "expected_titles"), [("active", ["Mar 8", "Mar 9"]), ("ended", ["Mar 6", "Mar 5"])]
)
def test_list_starts_with_nearest_end(client, clock, moderator, status, expected_titles):
    for day in (5, 9, 6, 8):
        create_campaign(moderator, title=f"Mar {day}", endsAt=f"2026-03-0{day}T12:00:00Z")
    clock.advance_time(days=2)

    items = get_body(client.get("/campaigns", params={"status": status}))["items"]

    assert [item["title"] for item in items] == expected_titles


def test_member_cannot_use_moderator_routes(member, moderator):
    campaign = create_campaign(moderator)

    responses = [
        member.post("/moderator/campaigns", json=build_campaign_body()),
        put_campaign(member, campaign),
        member.post(f"/moderator/campaigns/{campaign['id']}/end"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_new_campaign_must_end_in_future(moderator):
    body = build_campaign_body(endsAt="2026-03-04T12:00:00Z")

    response = moderator.post("/moderator/campaigns", json=body)

    assert [error["field"] for error in response.json()["fieldErrors"]] == ["endsAt"]


def test_edit_of_stale_version_is_refused(moderator):
    campaign = create_campaign(moderator)
    put_campaign(moderator, campaign, title="First edit")

    assert get_error(put_campaign(moderator, campaign, title="Second")) == (409, "EDIT_CONFLICT")


def test_donation_during_edit_is_kept(member, moderator):
    campaign = create_campaign(moderator)
    grant_points(member, 100)
    post_donation(member, campaign, 100)

    assert get_body(put_campaign(moderator, campaign, title="Spring meals"))["raisedPoints"] == 100


def test_text_edit_leaves_ended_campaign_ended(clock, moderator):
    campaign = create_campaign(moderator)
    clock.advance_time(days=8)

    assert get_body(put_campaign(moderator, campaign, title="Thank you"))["status"] == "ended"


def test_later_ends_at_reopens_ended_campaign(clock, moderator):
    campaign = create_campaign(moderator)
    clock.advance_time(days=8)

    response = put_campaign(moderator, campaign, endsAt="2026-04-01T00:00:00Z")

    assert get_body(response)["status"] == "active"


def test_moderator_ends_campaign_early(client, moderator):
    campaign = create_campaign(moderator)

    moderator.post(f"/moderator/campaigns/{campaign['id']}/end")

    assert get_campaign(client, campaign)["status"] == "ended"


def test_changes_are_recorded_in_audit_log(moderator, session):
    put_campaign(moderator, create_campaign(moderator), goalPoints=60000)

    entries = session.scalars(select(AuditEntry).order_by(AuditEntry.id))
    assert [
        (entry.action, entry.before.get("goalPoints"), entry.after["goalPoints"])
        for entry in entries
    ] == [("campaignCreated", None, 50000), ("campaignUpdated", 50000, 60000)]


def test_photo_outlives_moderator_account(client, dependencies, moderator):
    campaign = create_campaign(moderator, photoUrl=upload_image(moderator))

    moderator.delete("/me").raise_for_status()
    delete_expired_uploads(dependencies)

    assert client.get(campaign["photoUrl"]).status_code == 200
