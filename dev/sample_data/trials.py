"""Trial events in every status, dated relative to today."""

import tomllib
from datetime import date, datetime, timedelta
from itertools import cycle
from pathlib import Path
from random import Random

from faker import Faker
from pydantic import BaseModel
from sqlalchemy import select

from dev.sample_data.context import SampleContext, SampleMember
from dev.sample_data.logins import MODERATOR
from sniffwell.core.clock import Clock
from sniffwell.reviews.models import Review, UsagePeriod
from sniffwell.reviews.schemas import NewReviewFields
from sniffwell.reviews.service import create_review
from sniffwell.trials.delivery import is_delivery_period, save_delivery_address
from sniffwell.trials.draw import record_draw
from sniffwell.trials.editing import create_event, publish_event
from sniffwell.trials.models import TrialApplication, TrialEvent
from sniffwell.trials.notifications import send_due_notifications
from sniffwell.trials.schemas import DeliveryAddressFields, TrialEventFields

MESSAGE_SHARE = 0.4
MESSAGE_PATTERNS = [
    "{} is very picky, so you would get an honest verdict.",
    "We have been looking for something new for {}.",
    "{} has a sensitive stomach, and I keep notes on everything.",
    "A friend recommended this, and I would love to see what {} thinks.",
    "First time applying. {} says please!",
    "I can post photos from the first day to the last.",
    "Our vet suggested more variety for {}.",
    "We adopted {} in the spring and are still learning what works.",
    "No store near us carries this brand, so this is our chance.",
    "{} inspects every package that arrives. One should finally be the right one.",
    "I’d compare it side by side with what we buy now.",
    "{} has a birthday coming up!",
]


class SampleReview(BaseModel):
    rating: int
    body: str


class SampleEvent(BaseModel):
    title: str
    product_index: int
    slots: int
    conditions: list[str]
    deadline_day: int
    announcement_delay_days: int = 1
    opening_week: int = 0
    is_draft: bool = False
    applicant_share: float = 0
    logins: dict[str, bool] = {}
    reviews: list[SampleReview] = []


def load_trials(context: SampleContext) -> None:
    definitions = tomllib.loads(Path(__file__).with_suffix(".toml").read_text("utf-8"))["events"]
    # Read once, because the load can cross midnight.
    today = context.dependencies.clock.get_today()
    for sample in map(SampleEvent.model_validate, definitions):
        event = _create_event(context, sample, today)
        random = Random(sample.title)
        members = random.sample(
            context.members, round(sample.applicant_share * len(context.members))
        )
        applications = _insert_applications(context, random, event, members)
        logins = [
            member
            for login, member in context.members_by_login.items()
            if login.email in sample.logins
        ]
        login_applications = _insert_applications(context, random, event, logins)
        if event.announce_at < context.dependencies.clock.get_now():
            winners = _choose_winners(context, sample, applications, login_applications)
            _announce_winners(context, event, login_applications, winners)
            _save_delivery_addresses(context, [item for item in winners if item in applications])
            _create_reviews(context, sample.reviews, winners)


def _create_clock_at(context: SampleContext, time: datetime) -> Clock:
    return context.create_past_clock(context.dependencies.clock.get_now() - time)


def _create_event(context: SampleContext, sample: SampleEvent, today: date) -> TrialEvent:
    clock = context.dependencies.clock
    deadline_date = today + timedelta(days=sample.deadline_day)
    open_date = min(today, deadline_date - timedelta(days=1))
    monday = open_date - timedelta(days=open_date.weekday())
    announcement_date = deadline_date + timedelta(days=sample.announcement_delay_days)
    fields = TrialEventFields(
        product_id=context.products[sample.product_index].id,
        title=sample.title,
        conditions=sample.conditions,
        slots=sample.slots,
        week_start=monday + timedelta(weeks=sample.opening_week),
        apply_until=clock.get_day_start(deadline_date) + timedelta(hours=23, minutes=59),
        announce_at=clock.get_day_start(announcement_date) + timedelta(hours=12),
    )
    moderator_id = context.members_by_login[MODERATOR].user.id
    lead_time = timedelta(hours=Random(sample.title).uniform(54, 63))
    editing_clock = _create_clock_at(context, clock.get_day_start(monday) - lead_time)
    event = create_event(context.session, editing_clock, moderator_id, fields)
    if not sample.is_draft:
        publish_event(context.session, editing_clock, moderator_id, event.id, event.version)
    return event


def _insert_applications(
    context: SampleContext, random: Random, event: TrialEvent, members: list[SampleMember]
) -> list[TrialApplication]:
    """Insert the rows directly: the checks of create_application would add seconds to the load."""
    clock = context.dependencies.clock
    opened_at = clock.get_day_start(event.week_start)
    open_duration = min(clock.get_now(), event.apply_until) - opened_at
    message_patterns = cycle(random.sample(MESSAGE_PATTERNS, len(MESSAGE_PATTERNS)))
    applications = []
    for member in members:
        pets = [pet for pet in member.pets if pet.species in event.product.species.pet_species]
        if pets:
            has_message = random.random() < MESSAGE_SHARE
            application = TrialApplication(
                event=event,
                user=member.user,
                pet=pets[0],
                message=next(message_patterns).format(pets[0].name) if has_message else None,
                created_at=opened_at + random.random() * open_duration,
            )
            applications.append(application)
    applications.sort(key=lambda application: application.created_at)
    context.session.add_all(applications)
    event.applicant_count += len(applications)
    context.session.flush()
    return applications


def _choose_winners(
    context: SampleContext,
    sample: SampleEvent,
    applications: list[TrialApplication],
    login_applications: list[TrialApplication],
) -> list[TrialApplication]:
    """Return the winners. Those who have not reviewed the product come first, test logins last."""
    product_id = context.products[sample.product_index].id
    statement = select(Review.author_id).filter_by(product_id=product_id)
    reviewer_ids = set(context.session.scalars(statement))
    candidates = sorted(applications, key=lambda application: application.user_id in reviewer_ids)
    login_winners = [item for item in login_applications if sample.logins[str(item.user.email)]]
    return candidates[: sample.slots - len(login_winners)] + login_winners


def _announce_winners(
    context: SampleContext,
    event: TrialEvent,
    login_applications: list[TrialApplication],
    winners: list[TrialApplication],
) -> None:
    """Only the test logins get a notification, and nobody gets an email."""
    clock = _create_clock_at(context, event.announce_at)
    record_draw(context.session, clock, event, application_ids=[], winners=winners)
    for winner in winners:
        winner.send_email_at = None
    for application in login_applications:
        application.notify_result_at = event.announce_at
        send_due_notifications(context.session, clock, application, event.announce_at)


def _save_delivery_addresses(context: SampleContext, winners: list[TrialApplication]) -> None:
    clock = context.dependencies.clock
    faker = Faker("en_US")
    faker.seed_instance(1)
    for winner in winners:
        if is_delivery_period(clock, winner):
            fields = DeliveryAddressFields(
                recipient_name=faker.name(),
                street=faker.street_address(),
                city=faker.city(),
                region=faker.state_abbr(),
                postal_code=faker.zipcode(),
            )
            save_delivery_address(context.session, clock, winner.user_id, winner.id, fields)


def _create_reviews(
    context: SampleContext, reviews: list[SampleReview], winners: list[TrialApplication]
) -> None:
    for index, (review, winner) in enumerate(zip(reviews, winners, strict=False)):
        fields = NewReviewFields(
            product_id=winner.event.product_id,
            pet_id=winner.pet_id,
            rating=review.rating,
            usage_period=UsagePeriod.ONE_TO_FOUR_WEEKS,
            body=review.body,
        )
        reviewed_at = winner.event.announce_at + timedelta(days=8, hours=3 * index)
        create_review(
            context.session, _create_clock_at(context, reviewed_at), winner.user_id, fields
        )
