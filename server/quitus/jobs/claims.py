import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import InstrumentedAttribute

from quitus.context import get_now
from quitus.database import db

logger = logging.getLogger(__name__)

CLAIM_TIMEOUT = timedelta(minutes=10)

DueColumn = InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]


def process_next_due_row(
    due_column: DueColumn, process_row: Callable[[UUID], None], **claim_values: Any
) -> bool:
    """Claim the row that has been due longest, process it and commit. Return False if none is.

    `process_row` must set `due_column`. If it raises or the worker dies, the row is due again
    after CLAIM_TIMEOUT, and the other rows go on meanwhile.
    """
    row_id = claim_due_row(due_column, claim_values)
    if row_id is None:
        return False
    try:
        process_row(row_id)
        db.session.commit()
    except Exception:
        db.session.rollback()
        logger.exception("Failed to process %s of row %s", due_column, row_id)
    return True


def claim_due_row(due_column: DueColumn, claim_values: dict[str, Any]) -> UUID | None:
    """Postpone one due row in its own transaction, which takes no landlord lock."""
    model: Any = due_column.class_
    now = get_now()
    due_row_id = (
        select(model.id)
        .where(due_column <= now)
        .order_by(due_column)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    row_id: UUID | None = db.session.scalar(
        update(model)
        .where(model.id == due_row_id)
        .values({due_column.key: now + CLAIM_TIMEOUT, **claim_values})
        .returning(model.id),
        execution_options={"synchronize_session": False},
    )
    db.session.commit()
    return row_id
