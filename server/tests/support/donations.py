from sniffwell.points.ledger import PointSubject, award_points
from sniffwell.points.models import PointReason
from sniffwell.users.service import lock_user
from tests.support.responses import get_body


def build_campaign_body(**overrides):
    return {
        "title": "Winter meals",
        "shelterName": "Maple Lane Shelter",
        "shelterDescription": "Home to 60 dogs.",
        "goalPoints": 50000,
        "endsAt": "2026-03-11T12:00:00Z",
        **overrides,
    }


def create_campaign(moderator, **overrides):
    return get_body(moderator.post("/moderator/campaigns", json=build_campaign_body(**overrides)))


def get_campaign(client, campaign):
    return get_body(client.get(f"/campaigns/{campaign['id']}"))


def post_donation(member, campaign, amount, **options):
    body = {"campaignId": campaign["id"], "amount": amount}
    return member.post("/donations", json=body, **options)


def grant_points(member, amount):
    """Give member a multiple of 50 points through the ledger: 100 a trial review, 50 a review."""
    reasons = [PointReason.TRIAL_REVIEW] * (amount // 100)
    if amount % 100:
        reasons.append(PointReason.REVIEW)
    dependencies = member.client.app.state.dependencies
    with dependencies.database.create_session.begin() as session:
        user = lock_user(session, int(member.id))
        for ref_id, reason in enumerate(reasons):
            award_points(session, dependencies.clock, user, PointSubject(reason, ref_id, "Kibble"))
