"""Every router of the API. Importing this module also registers every table."""

from sniffwell.account.router import router as account_router
from sniffwell.audit_log.moderator_router import router as audit_log_router
from sniffwell.auth.router import router as auth_router
from sniffwell.catalogue_requests.moderator_router import (
    router as catalogue_requests_moderator_router,
)
from sniffwell.catalogue_requests.router import router as catalogue_requests_router
from sniffwell.community.router import router as community_router
from sniffwell.core.health import router as health_router
from sniffwell.dictionary.moderator_router import router as dictionary_moderator_router
from sniffwell.dictionary.router import router as dictionary_router
from sniffwell.donations.moderator_router import router as donations_moderator_router
from sniffwell.donations.router import router as donations_router
from sniffwell.error_reports.moderator_router import router as error_reports_moderator_router
from sniffwell.error_reports.router import router as error_reports_router
from sniffwell.inquiries.moderator_router import router as inquiries_moderator_router
from sniffwell.inquiries.router import router as inquiries_router
from sniffwell.live_updates.router import router as live_updates_router
from sniffwell.media.router import router as media_router
from sniffwell.moderator_console.moderator_router import router as moderator_console_router
from sniffwell.notifications.router import router as notifications_router
from sniffwell.pets.router import router as pets_router
from sniffwell.points.router import router as points_router
from sniffwell.products.moderator_router import router as products_moderator_router
from sniffwell.products.router import router as products_router
from sniffwell.public_pages.deletion_router import router as public_pages_deletion_router
from sniffwell.public_pages.router import router as public_pages_router
from sniffwell.recommendations.router import router as recommendations_router
from sniffwell.reports.moderator_router import router as reports_moderator_router
from sniffwell.reports.router import router as reports_router
from sniffwell.reviews.router import router as reviews_router
from sniffwell.suspensions.moderator_router import router as suspensions_moderator_router
from sniffwell.suspensions.router import router as suspensions_router
from sniffwell.trials.moderator_router import router as trials_moderator_router
from sniffwell.trials.router import router as trials_router

ROUTERS = [
    # Routes are matched in order, so the most requested router comes first.
    products_router,
    account_router,
    audit_log_router,
    auth_router,
    catalogue_requests_moderator_router,
    catalogue_requests_router,
    community_router,
    dictionary_moderator_router,
    dictionary_router,
    donations_moderator_router,
    donations_router,
    error_reports_moderator_router,
    error_reports_router,
    health_router,
    inquiries_moderator_router,
    inquiries_router,
    live_updates_router,
    media_router,
    moderator_console_router,
    notifications_router,
    pets_router,
    points_router,
    products_moderator_router,
    public_pages_deletion_router,
    public_pages_router,
    recommendations_router,
    reports_moderator_router,
    reports_router,
    reviews_router,
    suspensions_moderator_router,
    suspensions_router,
    trials_moderator_router,
    trials_router,
]
