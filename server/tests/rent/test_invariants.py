"""Runs seeded sequences of payments, deletions, voids and lease edits against the API."""

from collections import Counter
from typing import Any

import pytest
from flask import current_app
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    precondition,
    rule,
    run_state_machine_as_test,
)

from tests.factories import create_landlord
from tests.rent_api import Record, RentApi, generate_id
from tests.support import create_client

INDEXES = st.integers(0, 20)
AMOUNTS = st.sampled_from([500, 40_000, 45_000, 85_000, 90_000])
DAYS = st.sampled_from(["2027-03-01", "2027-03-16", "2027-04-01", "2027-04-20", "2027-05-10"])
LEASE_EDITS = st.one_of(
    st.fixed_dictionaries({"rentCents": AMOUNTS, "effectiveDate": DAYS}),
    st.fixed_dictionaries({"endDate": st.none() | DAYS}),
    st.fixed_dictionaries({"startDate": DAYS}),
    st.fixed_dictionaries({"dueDay": st.integers(1, 28)}),
)


def pick_record(records: list[Record], index: int) -> Record:
    return records[index % len(records)]


def check_accepted_or_refused(response: Any) -> None:
    assert response.status_code in (200, 201, 204, 409, 422), response.json


class RentMachine(RuleBasedStateMachine):
    def __init__(self) -> None:
        super().__init__()
        landlord = create_landlord(f"{generate_id()}@example.com")
        self.api = RentApi(create_client(current_app, landlord))
        self.payments: list[Record] = []
        self.documents: list[Record] = []

    @initialize(auto_send=st.booleans())
    def create_lease(self, auto_send: bool) -> None:
        self.lease = self.api.create_lease(startDate="2027-03-01", autoSendReceipt=auto_send)
        self.api.ensure_period(self.lease, "2027-03")
        self.api.ensure_period(self.lease, "2027-05")
        self.periods = self.api.list_periods(self.lease)

    @rule(index=INDEXES, amount_cents=AMOUNTS, settles_balance=st.booleans())
    def pay_and_issue(self, index: int, amount_cents: int, settles_balance: bool) -> None:
        period = pick_record(self.periods, index)
        self.api.create_payment(period, amountCents=amount_cents, settlesBalance=settles_balance)
        for kind in ("receipt", "acknowledgment"):
            check_accepted_or_refused(self.api.post_document(period, kind))

    @rule(index=INDEXES, kind=st.sampled_from(["receipt", "notice"]))
    def issue_document(self, index: int, kind: str) -> None:
        check_accepted_or_refused(self.api.post_document(pick_record(self.periods, index), kind))

    @precondition(lambda self: self.payments)
    @rule(index=INDEXES, amount_cents=AMOUNTS)
    def correct_payment(self, index: int, amount_cents: int) -> None:
        payment = pick_record(self.payments, index)
        assert self.api.patch_payment(payment, amountCents=amount_cents).status_code == 200

    @precondition(lambda self: self.payments)
    @rule(index=INDEXES)
    def delete_payment(self, index: int) -> None:
        payment = pick_record(self.payments, index)
        assert self.api.client.delete(f"/payments/{payment['id']}").status_code == 204

    @precondition(lambda self: self.documents)
    @rule(index=INDEXES)
    def void_document(self, index: int) -> None:
        self.api.void_document(pick_record(self.documents, index))

    @rule(edit=LEASE_EDITS, is_approved=st.booleans())
    def edit_lease(self, edit: Record, is_approved: bool) -> None:
        void_ids = [document["id"] for document in self.documents if is_approved]
        check_accepted_or_refused(
            self.api.patch_lease(self.lease, voidDocumentIds=void_ids, **edit)
        )

    @rule(index=INDEXES, amount_cents=st.sampled_from([-45_000, 5_000]))
    def adjust_period(self, index: int, amount_cents: int) -> None:
        response = self.api.patch_period(
            pick_record(self.periods, index),
            adjustments=[{"label": "Adjustment", "amountCents": amount_cents}],
            voidDocumentIds=[document["id"] for document in self.documents],
        )
        check_accepted_or_refused(response)

    @invariant()
    def check_account(self) -> None:
        previous_documents = self.documents
        self.reload_records()
        self.check_totals()
        self.check_numbers_have_no_gap()
        self.check_documents_are_unchanged(previous_documents)
        self.check_live_documents()

    def reload_records(self) -> None:
        """Ids are random, so records are sorted by content to keep the sequences repeatable."""
        self.periods = self.api.list_periods(self.lease)
        months = {period["id"]: period["month"] for period in self.periods}
        self.payments = self.api.list_records("/payments")
        self.payments.sort(key=lambda item: (months[item["rentPeriodId"]], item["amountCents"]))
        self.documents = sorted(
            self.api.list_records("/documents"), key=lambda item: item["number"]
        )

    def check_totals(self) -> None:
        for period in self.periods:
            payments = [item for item in self.payments if item["rentPeriodId"] == period["id"]]
            adjustment_cents = sum(item["amountCents"] for item in period["adjustments"])
            total_cents = max(period["rentCents"] + period["chargesCents"] + adjustment_cents, 0)
            assert period["totalCents"] == total_cents
            assert period["paidCents"] == sum(payment["amountCents"] for payment in payments)
            assert (period["status"] == "paid") == (period["paidCents"] >= total_cents)

    def check_numbers_have_no_gap(self) -> None:
        numbers = [document["number"] for document in self.documents]
        counts_by_prefix = Counter(number[0] for number in numbers)
        assert numbers == [
            f"{prefix}-2027-{index + 1:04d}"
            for prefix, count in counts_by_prefix.items()
            for index in range(count)
        ]

    def check_documents_are_unchanged(self, previous_documents: list[Record]) -> None:
        documents_by_id = {document["id"]: document for document in self.documents}
        for previous in previous_documents:
            current = documents_by_id[previous["id"]]
            assert current == previous | {"voidedAt": previous["voidedAt"] or current["voidedAt"]}

    def check_live_documents(self) -> None:
        periods_by_id = {period["id"]: period for period in self.periods}
        amounts_by_id = {payment["id"]: payment["amountCents"] for payment in self.payments}
        live_documents = [document for document in self.documents if not document["voidedAt"]]
        for document in live_documents:
            snapshot, period = document["snapshot"], periods_by_id[document["rentPeriodId"]]
            assert snapshot["period"]["totalCents"] == period["totalCents"]
            if document["kind"] != "notice":
                amounts = [amounts_by_id[payment_id] for payment_id in document["paymentIds"]]
                assert snapshot["paidCents"] == sum(amounts)

        receipted_ids = [
            item["rentPeriodId"] for item in live_documents if item["kind"] == "receipt"
        ]
        assert len(receipted_ids) == len(set(receipted_ids))
        assert all(periods_by_id[period_id]["status"] == "paid" for period_id in receipted_ids)


@pytest.mark.usefixtures("app")
def test_account_stays_consistent_after_any_sequence() -> None:
    run_state_machine_as_test(
        RentMachine, settings=settings(max_examples=15, stateful_step_count=15)
    )
