from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.catalogue_requests.lists import count_pending_requests
from sniffwell.core.dependencies import RequestSession
from sniffwell.inquiries.service import count_open_inquiries
from sniffwell.moderator_console.schemas import QueueCounts
from sniffwell.reports.queue import count_report_queue

router = APIRouter(prefix="/moderator", tags=["moderator_console"])


@router.get("/queue-counts")
def get_queue_counts(moderator: CurrentModerator, session: RequestSession) -> QueueCounts:
    return QueueCounts(
        reports=count_report_queue(session),
        catalogue_requests=count_pending_requests(session),
        inquiries=count_open_inquiries(session),
    )
