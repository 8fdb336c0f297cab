import pytest

from quitus.landlords.models import Landlord
from tests.factories import subscribe_landlord
from tests.rent_api import RentApi, get_error, get_json
from tests.support import ApiClient, FrozenClock


@pytest.fixture
def api(client: ApiClient) -> RentApi:
    """A landlord with no plan after the 14-day trial."""
    return RentApi(client)


def test_new_document_needs_a_plan(api: RentApi, clock: FrozenClock) -> None:
    clock.advance(days=14)

    assert get_error(api.post_document(api.create_paid_period())) == (402, "subscription_required")


def test_payment_is_kept_without_its_automatic_receipt(api: RentApi, clock: FrozenClock) -> None:
    clock.advance(days=14)

    period = api.create_paid_period(autoSendReceipt=True)

    assert (api.reload_period(period)["status"], api.list_records("/documents")) == ("paid", [])


def test_existing_pdf_still_opens(api: RentApi, clock: FrozenClock) -> None:
    receipt = api.create_document(api.create_paid_period())

    clock.advance(days=14)

    assert "Q-2027-0001" in api.get_pdf_text(receipt)


def test_correction_voids_without_reissuing(api: RentApi, clock: FrozenClock) -> None:
    period = api.create_period()
    payment = api.create_payment(period)
    api.create_document(period)
    clock.advance(days=14)

    get_json(api.patch_payment(payment, method="cash"))

    assert [api.is_void(document) for document in api.list_records("/documents")] == [True]


def test_refused_receipt_takes_no_number(
    api: RentApi, landlord: Landlord, clock: FrozenClock
) -> None:
    clock.advance(days=14)
    period = api.create_paid_period()
    api.post_document(period)

    subscribe_landlord(landlord)

    assert api.create_document(period)["number"] == "Q-2027-0001"
