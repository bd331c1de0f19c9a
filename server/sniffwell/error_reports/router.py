from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.core.dependencies import AppDependencies, ClientIp, RequestSession
from sniffwell.core.hashing import calculate_keyed_hash
from sniffwell.core.rate_limits import RateLimit, consume_rate_limits
from sniffwell.error_reports import service
from sniffwell.error_reports.schemas import ErrorReportFields

REPORT_LIMIT_PER_IP_PER_HOUR = 30

router = APIRouter(tags=["error_reports"])


@router.post("/error-reports", status_code=HTTPStatus.NO_CONTENT)
def create_error_report(
    body: ErrorReportFields,
    session: RequestSession,
    dependencies: AppDependencies,
    client_ip: ClientIp,
) -> None:
    ip_hash = calculate_keyed_hash(dependencies.settings, client_ip)
    limit = RateLimit("error_report", ip_hash, REPORT_LIMIT_PER_IP_PER_HOUR, timedelta(hours=1))
    consume_rate_limits(session, dependencies.clock, [limit])
    service.create_error_report(session, dependencies.clock, body)
    session.commit()
