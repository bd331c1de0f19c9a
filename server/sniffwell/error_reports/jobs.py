from datetime import timedelta

from sniffwell.core.dependencies import Dependencies
from sniffwell.core.jobs import delete_in_batches
from sniffwell.error_reports.models import ErrorReport

ERROR_REPORT_RETENTION = timedelta(days=30)


def delete_expired_error_reports(dependencies: Dependencies) -> None:
    is_expired = ErrorReport.created_at <= dependencies.clock.get_now() - ERROR_REPORT_RETENTION
    delete_in_batches(dependencies.database, ErrorReport, is_expired)
