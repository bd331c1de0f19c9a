from datetime import timedelta

from sniffwell.core.dependencies import Dependencies
from sniffwell.core.jobs import delete_in_batches
from sniffwell.idempotency.models import IdempotencyRecord

RECORD_RETENTION = timedelta(days=30)


def delete_expired_idempotency_records(dependencies: Dependencies) -> None:
    is_expired = IdempotencyRecord.created_at <= dependencies.clock.get_now() - RECORD_RETENTION
    delete_in_batches(dependencies.database, IdempotencyRecord, is_expired)
