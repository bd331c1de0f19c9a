import pytest
from sqlalchemy import select

from sniffwell.core.content import HiddenReason
from sniffwell.trials.models import TrialExclusion
from tests.support.pets import create_pet
from tests.support.responses import get_body, get_error
from tests.support.reviews import create_review, delete_review, hide_review
from tests.support.trials import (
    create_application,
    create_event,
    get_event,
    post_application,
    post_draw,
)


@pytest.fixture
def removed_review(client, member, event):
    review = create_review(member, event["product"])
    hide_review(client, review, HiddenReason.VIOLATION)
    return review


def test_event_names_removed_review_as_ineligibility_reason(member, event, removed_review):
    assert get_event(member, event)["ineligibilityReason"] == "reviewRemoved"


def test_author_of_removed_review_cannot_apply(member, event, removed_review):
    assert get_error(post_application(member, event)) == (403, "REVIEW_REMOVED")


def test_deleting_removed_review_keeps_the_exclusion(member, event, removed_review):
    delete_review(member, removed_review)

    assert get_event(member, event)["ineligibilityReason"] == "reviewRemoved"


def test_exclusion_does_not_cover_other_products(member, moderator, removed_review):
    assert get_event(member, create_event(moderator))["ineligibilityReason"] is None


def test_exclusion_does_not_cover_other_members(other_member, event, removed_review):
    create_pet(other_member)

    assert get_event(other_member, event)["ineligibilityReason"] is None


def test_review_pending_moderation_causes_no_exclusion(client, member, event):
    hide_review(client, create_review(member, event["product"]), HiddenReason.PENDING_MODERATION)

    assert get_event(member, event)["ineligibilityReason"] is None


def test_draw_skips_applicant_whose_review_was_removed(client, member, moderator, event, clock):
    create_application(member, event)
    hide_review(client, create_review(member, event["product"]), HiddenReason.VIOLATION)
    clock.advance_time(days=5)

    assert get_body(post_draw(moderator, event))["winnerCount"] == 0


def test_account_deletion_removes_the_exclusion(member, removed_review, session):
    member.delete("/me")

    assert session.scalars(select(TrialExclusion)).all() == []
