from sqlalchemy import select

from sniffwell.trials.models import DeliveryAddress
from sniffwell.trials.review_obligations import complete_trial_application
from tests.support.pets import create_pet
from tests.support.products import create_product
from tests.support.responses import get_body
from tests.support.trials import (
    ANNOUNCE_AT,
    create_application,
    create_event,
    create_won_trial,
    get_event,
    list_applicants,
    post_draw,
    put_delivery_address,
)


def test_deletion_withdraws_open_applications(client, member, moderator):
    event = create_event(moderator)
    create_application(member, event)

    member.delete("/me")

    assert list_applicants(moderator, event) == []
    assert get_event(client, event)["applicantCount"] == 0


def test_deletion_erases_the_address_of_a_pending_win(client, member, session):
    application = create_won_trial(member, create_product(client), create_pet(member))
    get_body(put_delivery_address(member, application))

    member.delete("/me")

    assert session.scalars(select(DeliveryAddress)).all() == []


def test_deletion_anonymizes_a_reviewed_application(member, moderator, clock, session):
    event = create_event(moderator)
    application = create_application(member, event, message="Mochi loves fish.")
    clock.now = ANNOUNCE_AT
    post_draw(moderator, event)
    get_body(put_delivery_address(member, application))
    complete_trial_application(session, clock, int(member.id), int(event["productId"]))
    session.commit()

    member.delete("/me")

    [applicant] = list_applicants(moderator, event)
    assert applicant["status"] == "reviewed"
    assert [applicant[field] for field in ("message", "petName", "deliveryAddress")] == [None] * 3
