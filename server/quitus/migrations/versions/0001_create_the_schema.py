"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "google_sign_in_codes",
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("code_challenge", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("code_hash", name=op.f("pk_google_sign_in_codes")),
    )
    op.create_table(
        "landlords",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("auth_subject", sa.Text(), nullable=False),
        sa.Column("sign_in_email", sa.Text(), nullable=False),
        sa.Column("mailbox_key", sa.Text(), nullable=False),
        sa.Column("full_name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("signature_url", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("document_language", sa.String(32), nullable=False),
        sa.Column("app_language", sa.String(32), nullable=False),
        sa.Column("payment_instructions", sa.Text(), nullable=False),
        sa.Column("reminder_time", sa.Text(), nullable=False),
        sa.Column("remind_day_before", sa.Boolean(), nullable=False),
        sa.Column("remind_on_due_date", sa.Boolean(), nullable=False),
        sa.Column("remind_when_late", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sync_version", sa.BigInteger(), nullable=False),
        sa.Column("min_sync_version", sa.BigInteger(), nullable=False),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_landlords")),
        sa.UniqueConstraint("auth_subject", name=op.f("uq_landlords_auth_subject")),
        sa.UniqueConstraint("mailbox_key", name=op.f("uq_landlords_mailbox_key")),
    )
    op.create_table(
        "pending_erasures",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_erasures")),
    )
    op.create_index(
        op.f("ix_pending_erasures_due_at"), "pending_erasures", ["due_at"], unique=False
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("guess_count", sa.Integer(), nullable=False),
        sa.Column("is_usable", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_codes")),
    )
    op.create_index(op.f("ix_sign_in_codes_email"), "sign_in_codes", ["email"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_auth_sessions_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_landlord_id"), "auth_sessions", ["landlord_id"], unique=False
    )
    op.create_table(
        "exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("completed_work_count", sa.Integer(), nullable=False),
        sa.Column("total_work_count", sa.Integer(), nullable=False),
        sa.Column("document_count", sa.Integer(), nullable=False),
        sa.Column("photo_count", sa.Integer(), nullable=False),
        sa.Column("missing_photo_count", sa.Integer(), nullable=False),
        sa.Column("byte_count", sa.BigInteger(), nullable=False),
        sa.Column("file_name", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_exports_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_exports")),
    )
    op.create_index(op.f("ix_exports_due_at"), "exports", ["due_at"], unique=False)
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("extension", sa.String(32), nullable=False),
        sa.Column("sha256", sa.Text(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"], ["landlords.id"], name=op.f("fk_files_landlord_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(op.f("ix_files_landlord_id"), "files", ["landlord_id"], unique=False)
    op.create_table(
        "idempotent_replies",
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_line", sa.Text(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("body", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_idempotent_replies_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("landlord_id", "key", name=op.f("pk_idempotent_replies")),
    )
    op.create_index(
        op.f("ix_idempotent_replies_created_at"), "idempotent_replies", ["created_at"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rent_period_id", sa.Uuid(), nullable=True),
        sa.Column("document_id", sa.Uuid(), nullable=True),
        sa.Column("tenant_id", sa.Uuid(), nullable=True),
        sa.Column("lease_id", sa.Uuid(), nullable=True),
        sa.Column("data", postgresql.JSONB(), nullable=False),
        sa.Column("push_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_notifications_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_landlord_id_changed_version"),
        "notifications",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_landlord_id_created_at_id"),
        "notifications",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_push_due_at"), "notifications", ["push_due_at"], unique=False
    )
    op.create_table(
        "properties",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("type", sa.String(32), nullable=False),
        sa.Column("furnished", sa.Boolean(), nullable=False),
        sa.Column("surface_m2", sa.Double(), nullable=True),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("energy_class", sa.String(32), nullable=True),
        sa.Column("owner_name", sa.Text(), nullable=True),
        sa.Column("owner_address", sa.Text(), nullable=True),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_properties_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_properties")),
    )
    op.create_index(
        op.f("ix_properties_landlord_id_changed_version"),
        "properties",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_properties_landlord_id_created_at_id"),
        "properties",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "schedules",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("next_run_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("notices_issued_on", sa.Date(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_schedules_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_schedules")),
    )
    op.create_index(op.f("ix_schedules_next_run_at"), "schedules", ["next_run_at"], unique=False)
    op.create_table(
        "store_purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("store", sa.String(32), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("plan", sa.String(32), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("next_check_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_store_purchases_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_store_purchases")),
        sa.UniqueConstraint(
            "store", "purchase_id", name=op.f("uq_store_purchases_store_purchase_id")
        ),
    )
    op.create_index(
        op.f("ix_store_purchases_landlord_id"), "store_purchases", ["landlord_id"], unique=False
    )
    op.create_index(
        op.f("ix_store_purchases_next_check_at"), "store_purchases", ["next_check_at"], unique=False
    )
    op.create_table(
        "subscriptions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("plan", sa.String(32), nullable=False),
        sa.Column("trial_ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("will_renew", sa.Boolean(), nullable=False),
        sa.Column("store", sa.String(32), nullable=True),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_subscriptions_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subscriptions")),
    )
    op.create_index(
        op.f("ix_subscriptions_landlord_id_changed_version"),
        "subscriptions",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_subscriptions_landlord_id_created_at_id"),
        "subscriptions",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "tenants",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email_suspect", sa.Boolean(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_tenants_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tenants")),
    )
    op.create_index(
        op.f("ix_tenants_landlord_id_changed_version"),
        "tenants",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_tenants_landlord_id_created_at_id"),
        "tenants",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("collection", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_tombstones_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_landlord_id_changed_version"),
        "tombstones",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=False),
        sa.Column("platform", sa.String(32), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_devices_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_devices_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
        sa.UniqueConstraint("push_token", name=op.f("uq_devices_push_token")),
    )
    op.create_index(
        op.f("ix_devices_auth_session_id"), "devices", ["auth_session_id"], unique=False
    )
    op.create_index(op.f("ix_devices_landlord_id"), "devices", ["landlord_id"], unique=False)
    op.create_table(
        "leases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("due_day", sa.Integer(), nullable=False),
        sa.Column("notice_lead_days", sa.Integer(), nullable=False),
        sa.Column("auto_send_notice", sa.Boolean(), nullable=False),
        sa.Column("auto_send_notice_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("auto_send_receipt", sa.Boolean(), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("terms", postgresql.JSONB(), nullable=False),
        sa.Column("created_on", sa.Date(), nullable=False),
        sa.Column("first_month", sa.Text(), nullable=False),
        sa.Column("revision_date", sa.Date(), nullable=True),
        sa.Column("revision_quarter", sa.Integer(), nullable=True),
        sa.Column("deposit_cents", sa.Integer(), nullable=True),
        sa.Column("deposit_received_on", sa.Date(), nullable=True),
        sa.Column("keys_returned_on", sa.Date(), nullable=True),
        sa.Column("exit_matches_entry", sa.Boolean(), nullable=True),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_leases_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_leases_property_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leases")),
    )
    op.create_index(
        op.f("ix_leases_landlord_id_changed_version"),
        "leases",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leases_landlord_id_created_at_id"),
        "leases",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_leases_property_id"), "leases", ["property_id"], unique=False)
    op.create_table(
        "inspections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("lease_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("format", sa.String(32), nullable=False),
        sa.Column("entry_inspection_id", sa.Uuid(), nullable=True),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("version", sa.Uuid(), nullable=False),
        sa.Column("conflict_of_id", sa.Uuid(), nullable=True),
        sa.Column("draft", postgresql.JSONB(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("signed_content", sa.Text(), nullable=True),
        sa.Column("content_hash", sa.Text(), nullable=True),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["entry_inspection_id"],
            ["inspections.id"],
            name=op.f("fk_inspections_entry_inspection_id"),
        ),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_inspections_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["lease_id"], ["leases.id"], name=op.f("fk_inspections_lease_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspections")),
    )
    op.create_index(
        op.f("ix_inspections_entry_inspection_id"),
        "inspections",
        ["entry_inspection_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_landlord_id_changed_version"),
        "inspections",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_inspections_landlord_id_created_at_id"),
        "inspections",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_inspections_lease_id"), "inspections", ["lease_id"], unique=False)
    op.create_table(
        "rent_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("lease_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("period_end", sa.Date(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=False),
        sa.Column("grace_end_date", sa.Date(), nullable=True),
        sa.Column("rent_cents", sa.Integer(), nullable=False),
        sa.Column("charges_cents", sa.Integer(), nullable=False),
        sa.Column("adjustments", postgresql.JSONB(), nullable=False),
        sa.Column("tenant_ids", postgresql.JSONB(), nullable=False),
        sa.Column("backfilled", sa.Boolean(), nullable=False),
        sa.Column("total_cents", sa.Integer(), nullable=False),
        sa.Column("paid_cents", sa.BigInteger(), nullable=False),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_rent_periods_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["lease_id"], ["leases.id"], name=op.f("fk_rent_periods_lease_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rent_periods")),
        sa.UniqueConstraint("lease_id", "month", name=op.f("uq_rent_periods_lease_id_month")),
    )
    op.create_index(op.f("ix_rent_periods_due_date"), "rent_periods", ["due_date"], unique=False)
    op.create_index(
        op.f("ix_rent_periods_landlord_id_changed_version"),
        "rent_periods",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_rent_periods_landlord_id_created_at_id"),
        "rent_periods",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(32), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("issued_on", sa.Date(), nullable=False),
        sa.Column("lease_id", sa.Uuid(), nullable=False),
        sa.Column("property_id", sa.Uuid(), nullable=False),
        sa.Column("tenant_ids", postgresql.JSONB(), nullable=False),
        sa.Column("rent_period_id", sa.Uuid(), nullable=True),
        sa.Column("inspection_id", sa.Uuid(), nullable=True),
        sa.Column("payment_ids", postgresql.JSONB(), nullable=False),
        sa.Column("snapshot", postgresql.JSONB(), nullable=False),
        sa.Column("pdf_url", sa.Text(), nullable=True),
        sa.Column("voided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inspection_id"], ["inspections.id"], name=op.f("fk_documents_inspection_id")
        ),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_documents_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(["lease_id"], ["leases.id"], name=op.f("fk_documents_lease_id")),
        sa.ForeignKeyConstraint(
            ["property_id"], ["properties.id"], name=op.f("fk_documents_property_id")
        ),
        sa.ForeignKeyConstraint(
            ["rent_period_id"], ["rent_periods.id"], name=op.f("fk_documents_rent_period_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
        sa.UniqueConstraint("landlord_id", "number", name=op.f("uq_documents_landlord_id_number")),
    )
    op.create_index(
        op.f("ix_documents_inspection_id"), "documents", ["inspection_id"], unique=False
    )
    op.create_index(
        op.f("ix_documents_landlord_id_changed_version"),
        "documents",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_landlord_id_created_at_id"),
        "documents",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_documents_landlord_id_kind_issued_on"),
        "documents",
        ["landlord_id", "kind", "issued_on"],
        unique=False,
    )
    op.create_index(op.f("ix_documents_lease_id"), "documents", ["lease_id"], unique=False)
    op.create_index(op.f("ix_documents_property_id"), "documents", ["property_id"], unique=False)
    op.create_index(
        op.f("ix_documents_rent_period_id"), "documents", ["rent_period_id"], unique=False
    )
    op.create_index(
        "uq_documents_live_receipt",
        "documents",
        ["rent_period_id"],
        unique=True,
        postgresql_where=sa.text("kind = 'receipt' AND voided_at IS NULL"),
        sqlite_where=sa.text("kind = 'receipt' AND voided_at IS NULL"),
    )
    op.create_table(
        "payments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("rent_period_id", sa.Uuid(), nullable=False),
        sa.Column("amount_cents", sa.Integer(), nullable=False),
        sa.Column("paid_on", sa.Date(), nullable=False),
        sa.Column("method", sa.String(32), nullable=False),
        sa.Column("payer_name", sa.Text(), nullable=True),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_payments_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["rent_period_id"], ["rent_periods.id"], name=op.f("fk_payments_rent_period_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payments")),
    )
    op.create_index(
        op.f("ix_payments_landlord_id_changed_version"),
        "payments",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_landlord_id_created_at_id"),
        "payments",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_payments_rent_period_id"), "payments", ["rent_period_id"], unique=False
    )
    op.create_table(
        "send_logs",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("landlord_id", sa.Uuid(), nullable=False),
        sa.Column("document_id", sa.Uuid(), nullable=False),
        sa.Column("state", sa.String(32), nullable=False),
        sa.Column("automatic", sa.Boolean(), nullable=False),
        sa.Column("to_emails", postgresql.JSONB(), nullable=False),
        sa.Column("bounced_emails", postgresql.JSONB(), nullable=False),
        sa.Column("accepted_emails", postgresql.JSONB(), nullable=False),
        sa.Column("attempts", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("provider_message_id", sa.Text(), nullable=True),
        sa.Column("bounce_token", sa.Text(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("changed_version", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["document_id"], ["documents.id"], name=op.f("fk_send_logs_document_id")
        ),
        sa.ForeignKeyConstraint(
            ["landlord_id"],
            ["landlords.id"],
            name=op.f("fk_send_logs_landlord_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_send_logs")),
        sa.UniqueConstraint("bounce_token", name=op.f("uq_send_logs_bounce_token")),
    )
    op.create_index(op.f("ix_send_logs_document_id"), "send_logs", ["document_id"], unique=False)
    op.create_index(
        op.f("ix_send_logs_landlord_id_changed_version"),
        "send_logs",
        ["landlord_id", "changed_version"],
        unique=False,
    )
    op.create_index(
        op.f("ix_send_logs_landlord_id_created_at_id"),
        "send_logs",
        ["landlord_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_send_logs_next_attempt_at"), "send_logs", ["next_attempt_at"], unique=False
    )
