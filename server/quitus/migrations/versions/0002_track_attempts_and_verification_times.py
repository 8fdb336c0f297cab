"""Track attempts and verification times, rename sign_in_codes.email, and clamp totals to 0"""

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

    op.create_index(
        "ix_rent_periods_without_rent",
        "rent_periods",
        ["landlord_id"],
        postgresql_where=sa.text("rent_cents = 0"),
    )

    # Phones pull only the rows whose changed_version is above the last version that they read.
    op.execute(
        """
        UPDATE landlords SET sync_version = sync_version + 1
        WHERE id IN (SELECT landlord_id FROM rent_periods WHERE total_cents < 0)
        """
    )
    op.execute(
        """
        UPDATE rent_periods SET total_cents = 0, changed_version = landlords.sync_version
        FROM landlords
        WHERE landlords.id = rent_periods.landlord_id AND total_cents < 0
        """
    )
