"""Open reports: a hidden review, and a comment and a post that are still visible."""

from datetime import timedelta

from sqlalchemy import select

from dev.sample_data.context import SampleContext
from dev.sample_data.members import PetFactory
from sniffwell.community.comments import create_comment
from sniffwell.community.models import Post
from sniffwell.community.schemas import CommentFields
from sniffwell.core.species import Species
from sniffwell.pets.service import create_pet
from sniffwell.reports.models import ReportReason, ReportTargetType
from sniffwell.reports.schemas import ReportFields
from sniffwell.reports.service import REPORT_HIDE_THRESHOLD, create_report
from sniffwell.reviews.models import UsagePeriod
from sniffwell.reviews.schemas import NewReviewFields
from sniffwell.reviews.service import create_review
from sniffwell.users.service import create_user


def load_reports(context: SampleContext) -> None:
    _load_reported_review(context)
    _load_reported_comment(context)
    post_report = ReportFields(
        target_type=ReportTargetType.POST,
        target_id=_get_post_id(context, "Bird feeder: best purchase of the year"),
        reason=ReportReason.ADVERTISING,
        detail="Not sure, but the title reads like an ad.",
    )
    _create_reports(context, post_report, report_count=1, age=timedelta(minutes=15))


def _load_reported_review(context: SampleContext) -> None:
    session, clock = context.session, context.create_past_clock(timedelta(hours=20))
    author = create_user(session, clock, "dealhound@example.com", "dealhound")
    pet_fields = PetFactory(context).build_pet("Buddy", Species.DOG, "Mixed", age_years=4)
    review_fields = NewReviewFields(
        product_id=context.products[1].id,
        pet_id=create_pet(session, clock, author.id, pet_fields).id,
        rating=5,
        usage_period=UsagePeriod.UNDER_ONE_WEEK,
        body="AMAZING kibble!!! Why pay full price? Ask me for a coupon and save big on every bag.",
    )
    report = ReportFields(
        target_type=ReportTargetType.REVIEW,
        target_id=create_review(session, clock, author.id, review_fields).id,
        reason=ReportReason.ADVERTISING,
    )
    _create_reports(context, report, REPORT_HIDE_THRESHOLD, age=timedelta(hours=6))


def _load_reported_comment(context: SampleContext) -> None:
    comment = create_comment(
        context.session,
        context.create_past_clock(timedelta(hours=1)),
        context.members[-1].user.id,
        _get_post_id(context, "Barking at other dogs on leash"),
        CommentFields(body="People as clueless as you shouldn’t be allowed to own a dog."),
    )
    report = ReportFields(
        target_type=ReportTargetType.COMMENT, target_id=comment.id, reason=ReportReason.ABUSE
    )
    _create_reports(context, report, report_count=2, age=timedelta(minutes=40))


def _get_post_id(context: SampleContext, title: str) -> int:
    return context.session.scalars(select(Post.id).filter_by(title=title)).one()


def _create_reports(
    context: SampleContext, fields: ReportFields, report_count: int, age: timedelta
) -> None:
    # Dog owners, so that the cat owner who wrote the reported post is not among them.
    reporters = [member for member in context.members if member.pets[0].species is Species.DOG]
    for reporter in reporters[:report_count]:
        create_report(context.session, context.create_past_clock(age), reporter.user.id, fields)
