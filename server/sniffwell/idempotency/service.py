from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from sniffwell.idempotency.models import IdempotencyRecord


def find_idempotency_record(session: Session, user_id: int, key: str) -> IdempotencyRecord | None:
    return session.scalar(select(IdempotencyRecord).filter_by(user_id=user_id, key=key))


def delete_idempotency_records(session: Session, user_id: int) -> None:
    session.execute(delete(IdempotencyRecord).where(IdempotencyRecord.user_id == user_id))
