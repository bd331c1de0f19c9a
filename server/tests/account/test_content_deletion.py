from sqlalchemy import select

from sniffwell.account.jobs import CONTENT_BATCH_SIZE, delete_pending_content
from sniffwell.account.models import ContentDeletion
from sniffwell.community.models import PostTerm
from tests.support.community import (
    create_comment,
    create_post,
    get_post,
    list_comments,
    list_post_titles,
)
from tests.support.concurrency import run_in_parallel
from tests.support.live_updates import receive_topics, subscribe_to_topics
from tests.support.products import create_product, get_product
from tests.support.reports import create_reports, list_report_queue
from tests.support.reviews import create_review, hide_review, list_reviews


def delete_account_with_content(member, dependencies):
    member.delete("/me", params={"deleteContent": True})
    delete_pending_content(dependencies)


def test_content_stays_unless_its_deletion_is_requested(client, member, dependencies):
    create_post(member, title="Kept")

    member.delete("/me")
    delete_pending_content(dependencies)

    assert list_post_titles(client) == ["Kept"]


def test_content_is_anonymous_before_the_job_runs(client, member):
    post = create_post(member)

    member.delete("/me", params={"deleteContent": True})

    assert get_post(client, post)["author"]["nickname"] is None


def test_only_own_posts_are_deleted(client, member, other_member, dependencies):
    create_comment(member, create_post(member))
    create_post(other_member, title="Other")

    delete_account_with_content(member, dependencies)

    assert list_post_titles(client) == ["Other"]


def test_search_terms_of_deleted_posts_are_deleted(member, dependencies, session):
    create_post(member)

    delete_account_with_content(member, dependencies)

    assert session.scalars(select(PostTerm)).all() == []


def test_comments_beyond_one_batch_are_deleted(client, member, other_member, dependencies):
    post = create_post(other_member)
    create_comment(other_member, post, "Kept")
    for _ in range(CONTENT_BATCH_SIZE + 1):
        create_comment(member, post)

    delete_account_with_content(member, dependencies)

    assert [comment["body"] for comment in list_comments(client, post)] == ["Kept"]
    assert get_post(client, post)["commentCount"] == 1


def test_deleted_review_leaves_the_rating(client, member, other_member, dependencies):
    product = create_product(client)
    create_review(member, product, rating=1)
    create_review(other_member, product, rating=5)

    delete_account_with_content(member, dependencies)

    assert [review["rating"] for review in list_reviews(client, product)] == [5]
    assert get_product(client, product)["avgRating"] == 5


def test_hidden_review_is_not_subtracted_twice(client, member, dependencies):
    product = create_product(client)
    hide_review(client, create_review(member, product))

    delete_account_with_content(member, dependencies)

    assert get_product(client, product)["reviewCount"] == 0


def test_parallel_jobs_subtract_a_review_once(client, member, other_member, dependencies):
    product = create_product(client)
    create_review(member, product)
    create_review(other_member, product)
    member.delete("/me", params={"deleteContent": True})

    run_in_parallel(delete_pending_content, [dependencies] * 3)

    assert get_product(client, product)["reviewCount"] == 1


def test_reports_that_quote_the_content_are_deleted(client, member, moderator, dependencies):
    create_reports(client, "post", create_post(member))

    delete_account_with_content(member, dependencies)

    assert list_report_queue(moderator) == []


def test_deleted_reports_update_the_open_queue(client, member, moderator, dependencies):
    create_reports(client, "post", create_post(member))
    member.delete("/me", params={"deleteContent": True})

    with subscribe_to_topics(client, token=moderator.token) as socket:
        delete_pending_content(dependencies)

        assert receive_topics(socket) == [("reportQueue", None)]


def test_finished_deletion_leaves_the_queue(member, dependencies, session):
    delete_account_with_content(member, dependencies)

    assert session.scalars(select(ContentDeletion)).all() == []
