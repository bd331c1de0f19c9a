from datetime import timedelta

from sniffwell.core.dependencies import Dependencies
from sniffwell.core.jobs import delete_in_batches
from sniffwell.live_updates.models import LiveUpdate

LIVE_UPDATE_RETENTION = timedelta(minutes=10)


def delete_expired_live_updates(dependencies: Dependencies) -> None:
    cutoff_time = dependencies.clock.get_now() - LIVE_UPDATE_RETENTION
    delete_in_batches(dependencies.database, LiveUpdate, LiveUpdate.created_at <= cutoff_time)
