"""Reads the sample posts. Each board has a file, newest first; {pet} is the author's pet."""

import tomllib
from itertools import chain, zip_longest
from pathlib import Path

from pydantic import BaseModel

from dev.sample_data.scene_pictures import SceneBackground
from sniffwell.community.models import Board
from sniffwell.core.species import Species

# Marks a comment that the post's author writes.
AUTHOR_COMMENT_PREFIX = "author: "


class SamplePicture(BaseModel):
    background: SceneBackground
    # The subject, then the props.
    emojis: list[str]


class SamplePost(BaseModel):
    board: Board
    title: str
    body: str
    species: Species
    is_by_test_login: bool = False
    like_count: int
    pictures: list[SamplePicture] = []
    comments: list[str] = []


def read_sample_posts() -> list[SamplePost]:
    """Return the posts of all boards, interleaved, newest first."""
    posts_by_board = [_read_board_posts(board) for board in Board]
    return [post for post in chain.from_iterable(zip_longest(*posts_by_board)) if post]


def _read_board_posts(board: Board) -> list[SamplePost]:
    text = Path(__file__).with_name(f"{board}.toml").read_text("utf-8")
    return [SamplePost(board=board, **fields) for fields in tomllib.loads(text)["posts"]]
