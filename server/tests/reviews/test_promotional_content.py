import pytest

from sniffwell.reviews.promotional_content import contains_link_or_email


@pytest.mark.parametrize(
    "text",
    [
        "See HTTP://example.test",
        "See www.example.test",
        "Cheaper at example.com.",
        "Code at example.me/deal",
        "Buy it at example.de/kibble",
        "Write to deals@example.test",
        "ｅｘａｍｐｌｅ．ｃｏｍ",
        "example.com에서 구매",
    ],
)
def test_link_or_email_is_detected(text):
    assert contains_link_or_email(text)


@pytest.mark.parametrize(
    "text",
    [
        "Good.Comes in a big bag.Me too",
        "$3.50/lb, 2 scoops @ 7.30 a.m./p.m.",
        "Awww.So cute",
    ],
)
def test_ordinary_punctuation_is_not_link(text):
    assert not contains_link_or_email(text)
