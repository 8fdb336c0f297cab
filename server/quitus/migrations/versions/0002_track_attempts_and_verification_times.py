"""Track attempts and verification times, and rename sign_in_codes.email"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("schedules", sa.Column("attempts", sa.Integer()))
    op.execute("UPDATE schedules SET attempts = 0")
    op.alter_column("schedules", "attempts", nullable=False)

    op.add_column("store_purchases", sa.Column("verified_at", sa.DateTime(timezone=True)))
    op.execute("UPDATE store_purchases SET verified_at = created_at")
    op.alter_column("store_purchases", "verified_at", nullable=False)

    op.alter_column("sign_in_codes", "email", new_column_name="mailbox_key")
    op.execute("ALTER INDEX ix_sign_in_codes_email RENAME TO ix_sign_in_codes_mailbox_key")
