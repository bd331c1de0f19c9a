"""Periodic jobs. Every server process runs all of them, so each one is idempotent."""

from collections.abc import Callable, Mapping
from datetime import UTC, datetime, timedelta

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler

from sniffwell.account.jobs import delete_pending_content
from sniffwell.auth.jobs import delete_expired_credentials
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.jobs import delete_expired_rate_limit_counters
from sniffwell.error_reports.jobs import delete_expired_error_reports
from sniffwell.idempotency.jobs import delete_expired_idempotency_records
from sniffwell.live_updates.jobs import delete_expired_live_updates
from sniffwell.media.jobs import delete_expired_uploads
from sniffwell.products.jobs import refresh_search_index
from sniffwell.trials.jobs import (
    delete_expired_delivery_addresses,
    draw_due_trial_events,
    send_trial_notifications,
    send_trial_winner_emails,
)

JobIntervals = Mapping[Callable[[Dependencies], None], timedelta]

JOB_THREAD_COUNT = 2
JOB_INTERVALS: JobIntervals = {
    delete_expired_credentials: timedelta(hours=1),
    delete_expired_delivery_addresses: timedelta(minutes=1),
    delete_expired_error_reports: timedelta(hours=1),
    delete_expired_idempotency_records: timedelta(hours=1),
    delete_expired_live_updates: timedelta(minutes=5),
    delete_expired_rate_limit_counters: timedelta(hours=1),
    delete_expired_uploads: timedelta(minutes=1),
    delete_pending_content: timedelta(seconds=2),
    draw_due_trial_events: timedelta(seconds=10),
    refresh_search_index: timedelta(seconds=10),
    send_trial_notifications: timedelta(seconds=10),
    send_trial_winner_emails: timedelta(minutes=1),
}


def create_scheduler(
    dependencies: Dependencies, job_intervals: JobIntervals
) -> BackgroundScheduler:
    """Schedule each job to run at start-up, which catches up after downtime, then periodically."""
    scheduler = BackgroundScheduler(
        timezone=UTC, executors={"default": ThreadPoolExecutor(JOB_THREAD_COUNT)}
    )
    for job, interval in job_intervals.items():
        scheduler.add_job(
            job,
            "interval",
            args=[dependencies],
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    return scheduler
