from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import Any

from quitus.landlords.models import Landlord
from quitus.records import list_records
from quitus.sends.models import SendLog
from tests.rent_api import Record, RentApi, generate_id, get_json

THREAD_COUNT = 8


def map_concurrently(send_request: Callable[[Record], Any], records: Sequence[Record]) -> list[Any]:
    barrier = Barrier(len(records))

    def send_after_barrier(record: Record) -> Any:
        barrier.wait()
        return send_request(record)

    with ThreadPoolExecutor(len(records)) as executor:
        return list(executor.map(send_after_barrier, records))


def test_concurrent_receipts_are_numbered_without_a_gap(api: RentApi) -> None:
    periods = [api.create_paid_period() for _ in range(THREAD_COUNT)]

    receipts = map_concurrently(api.create_document, periods)

    expected_numbers = [f"Q-2027-000{number}" for number in range(1, THREAD_COUNT + 1)]
    assert sorted(receipt["number"] for receipt in receipts) == expected_numbers


def test_concurrent_requests_for_one_period_give_one_receipt(api: RentApi) -> None:
    receipts = map_concurrently(api.create_document, [api.create_paid_period()] * THREAD_COUNT)

    assert len({receipt["id"] for receipt in receipts}) == 1


def test_concurrent_swipes_give_one_payment(api: RentApi) -> None:
    periods = [api.create_period()] * THREAD_COUNT

    responses = map_concurrently(lambda item: api.post_payment(item, settlesBalance=True), periods)

    assert sorted(item.status_code for item in responses) == [201] + [204] * (THREAD_COUNT - 1)


def test_concurrent_payments_are_all_counted(api: RentApi) -> None:
    period = api.create_period()

    map_concurrently(
        lambda item: api.create_payment(item, amountCents=100), [period] * THREAD_COUNT
    )

    assert api.reload_period(period)["paidCents"] == 100 * THREAD_COUNT


def test_concurrent_downloads_get_the_same_pdf(api: RentApi) -> None:
    receipt = api.create_document(api.create_paid_period())

    assert len(set(map_concurrently(api.get_pdf, [receipt] * 3))) == 1


def test_swipe_repeated_after_lost_replies_gives_one_payment_number_and_send(
    api: RentApi, landlord: Landlord
) -> None:
    period_id = api.create_period(autoSendReceipt=True)["id"]
    payment = {"amountCents": 85_000, "paidOn": "2027-04-02", "method": "transfer"}

    def post_twice(path: str, fields: Record) -> Any:
        body = {"id": generate_id(), **fields}
        options = {"json": body, "headers": {"Idempotency-Key": generate_id()}}
        api.client.post(path, **options)
        return get_json(api.client.post(path, **options))

    post_twice("/payments", {"rentPeriodId": period_id, "settlesBalance": True, **payment})
    receipt = post_twice("/documents", {"rentPeriodId": period_id, "kind": "receipt"})
    post_twice(f"/documents/{receipt['id']}/send", {})

    assert len(api.list_records("/payments")) == 1
    assert [document["number"] for document in api.list_records("/documents")] == ["Q-2027-0001"]
    assert len(list_records(landlord, SendLog)) == 1
