"""Composes review texts that fit a product, a rating and a pet."""

import re
import tomllib
from collections.abc import Iterable, Iterator
from itertools import chain, cycle, islice
from pathlib import Path
from random import Random
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator

from sniffwell.core.pagination import PAGE_SIZE
from sniffwell.nutrition.analysis import FoodForm
from sniffwell.pets.models import Pet
from sniffwell.products.enums import ProductCategory
from sniffwell.products.models import Product
from sniffwell.reviews.keyword_extraction import extract_keywords

MAX_PRAISE_COUNT = 3
PRONOUNS = [
    {"he": "he", "He": "He", "his": "his", "His": "His", "him": "him"},
    {"he": "she", "He": "She", "his": "her", "His": "Her", "him": "her"},
]

Sentences = Annotated[list[str], BeforeValidator(lambda text: text.splitlines())]


class GeneralSentences(BaseModel, extra="forbid"):
    openings: Sentences
    positive_closings: Sentences
    neutral_closings: Sentences
    negative_closings: Sentences


class Topic(BaseModel, extra="forbid"):
    categories: list[ProductCategory] = list(ProductCategory)
    food_form: FoodForm | None = None
    name_pattern: str = ""
    praise: Sentences
    drawbacks: Sentences = []
    complaints: Sentences = []

    def matches_product(self, product: Product) -> bool:
        return (
            product.category in self.categories
            and self.food_form in (None, product.food_form)
            and re.search(self.name_pattern, product.name) is not None
        )


def _read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads(Path(__file__).with_name(file_name).read_text("utf-8"))


GENERAL_SENTENCES = GeneralSentences(**_read_toml("general_sentences.toml"))
TOPICS = [
    Topic(**table)
    for file_name in ["edible_sentences.toml", "supply_sentences.toml"]
    for table in _read_toml(file_name).values()
]


class ReviewTextGenerator:
    """Generates one product's texts. No sentence recurs before the others of its kind are used."""

    def __init__(self, random: Random, product: Product, review_count: int) -> None:
        topics = [topic for topic in TOPICS if topic.matches_product(product)]
        self._random = random
        self._praise = self._cycle_sentences(topic.praise for topic in topics)
        self._drawbacks = self._cycle_sentences(topic.drawbacks for topic in topics)
        self._complaints = self._cycle_sentences(topic.complaints for topic in topics)
        self._openings = self._cycle_sentences([GENERAL_SENTENCES.openings])
        self._positive_closings = self._cycle_sentences([GENERAL_SENTENCES.positive_closings])
        self._neutral_closings = self._cycle_sentences([GENERAL_SENTENCES.neutral_closings])
        self._negative_closings = self._cycle_sentences([GENERAL_SENTENCES.negative_closings])
        # The praise must suffice for one page of reviews.
        praise_count = sum(len(topic.praise) for topic in topics)
        praise_per_review = praise_count / min(review_count, PAGE_SIZE)
        self._max_praise_count = min(max(int(2 * praise_per_review) - 1, 1), MAX_PRAISE_COUNT)

    def generate_text(self, rating: int, pet: Pet) -> str:
        breed = "mixed breed" if pet.breed.name == "Mixed" else pet.breed.name
        template = " ".join(self._select_sentences(rating))
        return template.format(name=pet.name, breed=breed, **PRONOUNS[pet.id % len(PRONOUNS)])

    def _select_sentences(self, rating: int) -> list[str]:
        sentences = [next(self._openings)] if self._random.random() < 0.5 else []
        if rating <= 2:
            return [*sentences, next(self._complaints), next(self._negative_closings)]
        if rating == 3:
            return [*sentences, next(self._drawbacks), next(self._neutral_closings)]
        sentences += islice(self._praise, self._random.randint(1, self._max_praise_count))
        if rating == 4 and self._random.random() < 0.6:
            drawback = next(self._drawbacks)
            # A drawback about the same subject would contradict the praise.
            if not extract_keywords(drawback).keys() & extract_keywords(" ".join(sentences)):
                return [*sentences, drawback]
        if len(sentences) == 1 or self._random.random() < 0.3:
            sentences.append(next(self._positive_closings))
        return sentences

    def _cycle_sentences(self, sentence_lists: Iterable[list[str]]) -> Iterator[str]:
        sentences = list(chain.from_iterable(sentence_lists))
        self._random.shuffle(sentences)
        return cycle(sentences)
