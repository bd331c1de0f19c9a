import pytest

from tests.support.community import create_comment, create_post, list_comments, list_post_titles
from tests.support.products import create_product
from tests.support.reports import ReportableContent
from tests.support.reviews import create_review, list_reviews


@pytest.fixture(params=["review", "post", "comment"])
def content(request, client, member, other_member):
    """A review, a post or a comment written by member."""
    if request.param == "review":
        product = create_product(client)
        review = create_review(member, product)
        return ReportableContent("review", review, 50, lambda viewer: list_reviews(viewer, product))
    if request.param == "post":
        return ReportableContent("post", create_post(member), 10, list_post_titles)
    post = create_post(other_member)
    comment = create_comment(member, post)
    return ReportableContent("comment", comment, 2, lambda viewer: list_comments(viewer, post))
