"""Posts of the last few weeks, with their comments and likes."""

from datetime import timedelta
from random import Random

from dev.sample_data.community.sample_posts import (
    AUTHOR_COMMENT_PREFIX,
    SamplePicture,
    SamplePost,
    read_sample_posts,
)
from dev.sample_data.context import SampleContext, SampleMember
from dev.sample_data.logins import ESTABLISHED_MEMBER
from dev.sample_data.scene_pictures import render_scene_picture
from sniffwell.community.comments import create_comment
from sniffwell.community.models import Post, PostLike
from sniffwell.community.posts import create_post
from sniffwell.community.schemas import CommentFields, PostFields
from sniffwell.core.database import get_row

MAX_COMMENT_INTERVAL = timedelta(hours=3)


def load_community(context: SampleContext) -> None:
    # Oldest first, since feeds are ordered by id.
    for index, sample in reversed(list(enumerate(read_sample_posts()))):
        _load_post(context, Random(index), sample, age=timedelta(hours=1 + index**1.6))


def _load_post(context: SampleContext, random: Random, sample: SamplePost, age: timedelta) -> None:
    author = _choose_author(context, random, sample)
    pet_name = next(pet.name for pet in author.pets if pet.species is sample.species)
    fields = PostFields(
        board=sample.board,
        title=sample.title.format(pet=pet_name),
        body=sample.body.format(pet=pet_name),
        photo_urls=[_upload_picture(context, author, picture) for picture in sample.pictures],
    )
    post = create_post(context.session, context.create_past_clock(age), author.user.id, fields)

    readers = [member for member in context.members if member is not author]
    commenters = random.sample(readers, len(sample.comments))
    comment_interval = min(age / (len(sample.comments) + 1), MAX_COMMENT_INTERVAL)
    for index, text in enumerate(sample.comments):
        commenter = author if text.startswith(AUTHOR_COMMENT_PREFIX) else commenters[index]
        body = text.removeprefix(AUTHOR_COMMENT_PREFIX).format(pet=pet_name)
        clock = context.create_past_clock(age - (index + 1) * comment_interval)
        create_comment(context.session, clock, commenter.user.id, post.id, CommentFields(body=body))
    _store_likes(context, post.id, random.sample(readers, sample.like_count))


def _choose_author(context: SampleContext, random: Random, sample: SamplePost) -> SampleMember:
    if sample.is_by_test_login:
        return context.members_by_login[ESTABLISHED_MEMBER]
    return random.choice(
        [member for member in context.members if member.pets[0].species is sample.species]
    )


def _upload_picture(context: SampleContext, author: SampleMember, picture: SamplePicture) -> str:
    subject_emoji, *prop_emojis = picture.emojis
    image = render_scene_picture(picture.background, subject_emoji, prop_emojis)
    return context.upload_picture(image, author.user.id)


def _store_likes(context: SampleContext, post_id: int, members: list[SampleMember]) -> None:
    """Insert the likes as one batch: a set_post_like call for each would add seconds."""
    get_row(context.session, Post, post_id).like_count = len(members)
    context.session.add_all(PostLike(post_id=post_id, user_id=member.user.id) for member in members)
