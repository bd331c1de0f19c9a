"""Reviews with skewed popularity: many on the featured products, a few on some of the others."""

from dataclasses import dataclass
from datetime import date, timedelta
from random import Random

from dev.sample_data.context import SampleContext
from dev.sample_data.logins import ESTABLISHED_MEMBER
from dev.sample_data.products.data_files import FEATURED_PRODUCTS
from dev.sample_data.reviews.texts import ReviewTextGenerator
from dev.sample_data.scene_pictures import SceneBackground, render_scene_picture
from sniffwell.core.species import AgeGroup, Species, calculate_age_group
from sniffwell.nutrition.aafco import LifeStage
from sniffwell.pets.models import Pet
from sniffwell.points.ledger import PointSubject, award_points
from sniffwell.points.models import PointReason
from sniffwell.products.enums import ProductCategory
from sniffwell.products.models import Product
from sniffwell.reviews.aggregates import add_to_aggregates
from sniffwell.reviews.models import Review, UsagePeriod
from sniffwell.reviews.schemas import NewReviewFields
from sniffwell.reviews.service import build_review
from sniffwell.users.models import User

# The established test login reviews those of these products that suit one of its pets.
LOGIN_PRODUCT_INDEXES = {5, 6, 8, 9, 11, 17, 19, *range(21, 42)}
# Products from this index on get no reviews, which bounds the duration of the first start.
REVIEWABLE_PRODUCT_COUNT = 1500
PHOTOGRAPHED_PRODUCT_COUNT = 8
MAX_REVIEW_AGE_DAYS = 180
SPONSORED_SHARE = 0.08
# Weights of ratings 1 to 5 for an excellent, a good and a mediocre product.
RATING_WEIGHTS = [[1, 2, 4, 20, 73], [3, 5, 12, 35, 45], [18, 22, 28, 20, 12]]
PET_EMOJIS = {Species.DOG: ["🐕", "🦮"], Species.CAT: ["🐈", "🐈‍⬛"]}
PROP_EMOJIS = {ProductCategory.FOOD: "🥣", ProductCategory.GROOMING: "🛁"}


@dataclass(frozen=True)
class Reviewer:
    user: User
    pet: Pet


def load_reviews(context: SampleContext) -> None:
    today = context.dependencies.clock.get_today()
    all_reviewers = [Reviewer(member.user, member.pets[0]) for member in context.members]
    login = context.members_by_login[ESTABLISHED_MEMBER]
    for index, product in enumerate(context.products[:REVIEWABLE_PRODUCT_COUNT]):
        random = Random(index)
        reviewer_share = _choose_reviewer_share(random, index)
        if reviewer_share == 0 and index not in LOGIN_PRODUCT_INDEXES:
            continue
        candidates = [item for item in all_reviewers if _suits_pet(product, item.pet, today)]
        reviewers = random.sample(candidates, round(reviewer_share * len(candidates)))
        login_pets = [pet for pet in login.pets if _suits_pet(product, pet, today)]
        if index in LOGIN_PRODUCT_INDEXES and login_pets:
            reviewers.insert(random.randint(0, len(reviewers)), Reviewer(login.user, login_pets[0]))
        if reviewers:
            _store_reviews(context, product, _build_reviews(context, random, index, reviewers))


def _choose_reviewer_share(random: Random, product_index: int) -> float:
    if product_index < len(FEATURED_PRODUCTS):
        return 0.8 / (1 + product_index / 6)
    [share] = random.choices([0, 0.015, random.uniform(0.04, 0.12)], weights=[90, 7, 3])
    return share


def _suits_pet(product: Product, pet: Pet, today: date) -> bool:
    is_young = calculate_age_group(pet.birth_date, today) is AgeGroup.YOUNG
    unsuitable_life_stage = LifeStage.ADULT if is_young else LifeStage.GROWTH
    return (
        pet.species in product.species.pet_species
        and product.life_stage is not unsuitable_life_stage
    )


def _store_reviews(context: SampleContext, product: Product, reviews: list[Review]) -> None:
    """Run the steps of create_review on a whole batch, which is several times faster."""
    session = context.session
    session.add_all(reviews)
    session.flush()
    now = context.dependencies.clock.get_now()
    # The authors are distinct, so no award depends on another one that is not yet flushed.
    with session.no_autoflush:
        for review in reviews:
            clock = context.create_past_clock(now - review.created_at)
            subject = PointSubject(PointReason.REVIEW, review.id, product.name)
            award_points(session, clock, review.author, subject)
    add_to_aggregates(session, reviews)


def _build_reviews(
    context: SampleContext, random: Random, product_index: int, reviewers: list[Reviewer]
) -> list[Review]:
    """Build from newest to oldest, so that the first page gets the unused sentences."""
    product = context.products[product_index]
    is_featured = product_index < len(FEATURED_PRODUCTS)
    weights = RATING_WEIGHTS[product_index % 2] if is_featured else random.choice(RATING_WEIGHTS)
    text_generator = ReviewTextGenerator(random, product, len(reviewers))
    ages_in_days = sorted(random.triangular(1, MAX_REVIEW_AGE_DAYS, 1) for _ in reviewers)
    reviews: list[Review] = []
    for reviewer, age_in_days in zip(reviewers, ages_in_days, strict=True):
        [rating] = random.choices(range(1, 6), weights)
        has_photos = product_index < PHOTOGRAPHED_PRODUCT_COUNT and len(reviews) == 1
        fields = NewReviewFields(
            product_id=product.id,
            pet_id=reviewer.pet.id,
            rating=rating,
            usage_period=_choose_usage_period(random, rating),
            body=text_generator.generate_text(rating, reviewer.pet),
            photo_urls=_upload_photos(context, random, product, reviewer) if has_photos else [],
            sponsored=random.random() < SPONSORED_SHARE,
        )
        clock = context.create_past_clock(timedelta(days=age_in_days))
        reviews.append(build_review(context.session, clock, reviewer.user.id, product, fields))
    return reviews


def _choose_usage_period(random: Random, rating: int) -> UsagePeriod:
    """Owners stop early with a product that they dislike."""
    periods = list(UsagePeriod)
    return random.choice(periods[:2] if rating <= 2 else periods[1:])


def _upload_photos(
    context: SampleContext, random: Random, product: Product, reviewer: Reviewer
) -> list[str]:
    pet_emoji = random.choice(PET_EMOJIS[reviewer.pet.species])
    scenes: list[tuple[SceneBackground, str]] = [
        ("room", PROP_EMOJIS.get(product.category, "📦")),
        ("park", "🦋"),
    ]
    return [
        context.upload_picture(render_scene_picture(scene, pet_emoji, [prop]), reviewer.user.id)
        for scene, prop in scenes[: random.randint(1, len(scenes))]
    ]
