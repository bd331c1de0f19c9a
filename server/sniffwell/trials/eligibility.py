"""Who can apply and win, including the bar that follows a missed review."""

from collections.abc import Collection, Iterable, Mapping
from enum import StrEnum

from sqlalchemy import func, or_, select
from sqlalchemy.orm import Session

from sniffwell.core.clock import Clock
from sniffwell.pets.models import Pet
from sniffwell.trials.models import TrialApplication, TrialEvent, TrialExclusion
from sniffwell.trials.statuses import build_overdue_condition, has_deadline_passed
from sniffwell.users.models import Role, User

BARRED_EVENT_COUNT = 4


class IneligibilityReason(StrEnum):
    CLOSED = "closed"
    STAFF = "staff"
    SUSPENDED = "suspended"
    REVIEW_REMOVED = "reviewRemoved"
    BARRED = "barred"
    NO_MATCHING_PET = "noMatchingPet"


def find_ineligibility_reason(
    session: Session, clock: Clock, event: TrialEvent, user: User | None, pets: Iterable[Pet]
) -> IneligibilityReason | None:
    """Return why user (None for a guest) cannot apply now with any of pets."""
    if has_deadline_passed(clock, event):
        return IneligibilityReason.CLOSED
    if user is None:
        return None
    sanctions = get_sanctions_by_user_id(session, clock, event, [user.id])
    return find_member_ineligibility_reason(event, user, pets, sanctions)


def find_member_ineligibility_reason(
    event: TrialEvent, user: User, pets: Iterable[Pet], sanctions: Mapping[int, IneligibilityReason]
) -> IneligibilityReason | None:
    """Apply the rules that hold both for an application and for the draw."""
    if user.role is Role.MODERATOR:
        return IneligibilityReason.STAFF
    if user.suspended:
        return IneligibilityReason.SUSPENDED
    if user.id in sanctions:
        return sanctions[user.id]
    if not any(pet.species in event.product.species.pet_species for pet in pets):
        return IneligibilityReason.NO_MATCHING_PET
    return None


def get_sanctions_by_user_id(
    session: Session, clock: Clock, event: TrialEvent, user_ids: Collection[int]
) -> dict[int, IneligibilityReason]:
    """Return the reason for each of user_ids whom a missed or removed review keeps from event."""
    barred_user_ids = _list_barred_user_ids(session, clock, event, user_ids)
    excluded_user_ids = session.scalars(
        select(TrialExclusion.user_id).where(
            TrialExclusion.user_id.in_(user_ids), TrialExclusion.product_id == event.product_id
        )
    )
    return {
        **dict.fromkeys(barred_user_ids, IneligibilityReason.BARRED),
        **dict.fromkeys(excluded_user_ids, IneligibilityReason.REVIEW_REMOVED),
    }


def exclude_from_product_trials(session: Session, user_id: int, product_id: int) -> None:
    """Make the locked user ineligible for every trial of the product. A repeat changes nothing."""
    session.merge(TrialExclusion(user_id=user_id, product_id=product_id))


def _list_barred_user_ids(
    session: Session, clock: Clock, event: TrialEvent, user_ids: Collection[int]
) -> set[int]:
    """Return those of user_ids for whom event is among the next events after a missed due date."""
    # A due date before this deadline is followed by BARRED_EVENT_COUNT events that precede event.
    earliest_barring_due_at = session.scalar(
        select(TrialEvent.apply_until)
        .where(
            TrialEvent.is_published,
            TrialEvent.apply_until <= event.apply_until,
            or_(TrialEvent.apply_until < event.apply_until, TrialEvent.id < event.id),
        )
        .order_by(TrialEvent.apply_until.desc())
        .offset(BARRED_EVENT_COUNT - 1)
        .limit(1)
    )
    statement = select(TrialApplication.user_id).where(
        TrialApplication.user_id.in_(user_ids),
        TrialApplication.review_due_at < event.apply_until,
        build_overdue_condition(clock.get_now()),
    )
    if earliest_barring_due_at is not None:
        statement = statement.where(TrialApplication.review_due_at >= earliest_barring_due_at)
    return set(session.scalars(statement))


def count_remaining_barred_events(session: Session, clock: Clock, user_id: int) -> int:
    """Count the events of the member's bar that are open, scheduled or not yet published."""
    now = clock.get_now()
    latest_missed_due_at = session.scalar(
        select(func.max(TrialApplication.review_due_at)).where(
            TrialApplication.user_id == user_id, build_overdue_condition(now)
        )
    )
    if latest_missed_due_at is None:
        return 0
    elapsed_event_ids = session.scalars(
        select(TrialEvent.id)
        .where(
            TrialEvent.is_published,
            TrialEvent.apply_until > latest_missed_due_at,
            TrialEvent.apply_until < now,
        )
        .limit(BARRED_EVENT_COUNT)
    ).all()
    return BARRED_EVENT_COUNT - len(elapsed_event_ids)
