import logging
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Update, bindparam, select, update
from sqlalchemy.orm import InstrumentedAttribute

from quitus.context import get_now
from quitus.database import db

logger = logging.getLogger(__name__)

CLAIM_TIMEOUT = timedelta(minutes=10)

DueColumn = InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None]
AttemptsColumn = InstrumentedAttribute[int]


def process_next_due_row(
    due_column: DueColumn,
    process_row: Callable[[UUID], None],
    attempts_column: AttemptsColumn | None = None,
) -> bool:
    """Claim the row that has been due longest, process it and commit. Return False if none is.

    `process_row` must set `due_column`. If it raises or the worker dies, the row is due again
    after CLAIM_TIMEOUT, and the other rows go on meanwhile. The claim increments
    `attempts_column`, so that a row which crashes its worker can reach an attempt limit.
    """
    row_id = claim_due_row(due_column, attempts_column)
    if row_id is None:
        return False
    try:
        process_row(row_id)
        db.session.commit()
    except Exception:
        db.session.rollback()
        logger.exception("Failed to process %s of row %s", due_column, row_id)
    return True


def claim_due_row(due_column: DueColumn, attempts_column: AttemptsColumn | None) -> UUID | None:
    """Postpone one due row in its own transaction, which takes no landlord lock."""
    now = get_now()
    statement = build_claim_statement(due_column, attempts_column)
    row_id: UUID | None = db.session.scalar(statement, {"now": now, "expiry": now + CLAIM_TIMEOUT})
    db.session.commit()
    return row_id


@cache
def build_claim_statement(due_column: DueColumn, attempts_column: AttemptsColumn | None) -> Update:
    model: Any = due_column.class_
    due_row_id = (
        select(model.id)
        .where(due_column <= bindparam("now"))
        .order_by(due_column)
        .limit(1)
        .with_for_update(skip_locked=True)
        .scalar_subquery()
    )
    statement = (
        update(model).where(model.id == due_row_id).values({due_column: bindparam("expiry")})
    )
    if attempts_column is not None:
        statement = statement.values({attempts_column: attempts_column + 1})
    return statement.returning(model.id).execution_options(synchronize_session=False)
