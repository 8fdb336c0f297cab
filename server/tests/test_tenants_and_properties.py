import pytest

from tests.rent_api import RentApi, get_error
from tests.support import FrozenClock


@pytest.mark.parametrize(
    ("typed", "expected"),
    [(" Lea@Example.COM ", "lea@example.com"), ("", None), ("a@café.fr", "a@xn--caf-dma.fr")],
)
def test_tenant_email_is_normalized(api: RentApi, typed: str, expected: str | None) -> None:
    assert api.create_tenant(email=typed)["email"] == expected


@pytest.mark.parametrize("typed", ["lea", "lea@example", "léa@example.com", "a@b.fr\nBcc: c@d.fr"])
def test_malformed_email_is_refused(api: RentApi, typed: str) -> None:
    response = api.post_record("/tenants", {"firstName": "A", "lastName": "B", "email": typed})

    assert response.json["fields"] == {"email": "invalid_email"}


def test_repeated_create_returns_the_stored_record(api: RentApi) -> None:
    tenant = api.create_tenant()

    assert api.create_tenant(id=tenant["id"], firstName="Other") == tenant


def test_patch_changes_only_the_given_fields(api: RentApi) -> None:
    rented_property = api.create_property(surfaceM2=24.5, furnished=True)

    response = api.client.patch(f"/properties/{rented_property['id']}", json={"surfaceM2": None})

    assert response.json == rented_property | {"surfaceM2": None}


def test_required_field_cannot_be_patched_to_null(api: RentApi) -> None:
    response = api.client.patch(f"/tenants/{api.create_tenant()['id']}", json={"lastName": None})

    assert response.json["fields"] == {"lastName": "invalid"}


def test_unused_records_are_deleted(api: RentApi) -> None:
    urls = [f"/tenants/{api.create_tenant()['id']}", f"/properties/{api.create_property()['id']}"]

    assert [api.client.delete(url).status_code for url in urls] == [204, 204]
    assert [api.client.get(url).status_code for url in urls] == [404, 404]


def test_active_lease_blocks_deletion(api: RentApi) -> None:
    lease = api.create_lease()

    tenant_response = api.client.delete(f"/tenants/{lease['tenantIds'][0]}")
    property_response = api.client.delete(f"/properties/{lease['propertyId']}")

    assert get_error(tenant_response) == (409, "tenant_has_active_lease")
    assert get_error(property_response) == (409, "property_has_active_lease")


def test_records_of_an_ended_lease_are_archived(api: RentApi, clock: FrozenClock) -> None:
    lease = api.create_lease(endDate="2027-04-30")
    clock.set_now("2027-05-01T00:00+02:00")

    assert api.client.delete(f"/tenants/{lease['tenantIds'][0]}").json["archived"] is True
    assert api.client.delete(f"/properties/{lease['propertyId']}").json["archived"] is True


def test_tenant_who_left_an_ongoing_lease_is_archived(api: RentApi) -> None:
    lease = api.create_lease()
    api.patch_lease(lease, tenantIds=[api.create_tenant()["id"]], effectiveDate="2027-04-02")

    assert api.client.delete(f"/tenants/{lease['tenantIds'][0]}").json["archived"] is True


def test_tenant_named_only_on_a_rent_period_is_archived(api: RentApi) -> None:
    lease = api.create_lease()
    api.create_payment(api.ensure_period(lease, "2027-05"), amountCents=100)
    api.patch_lease(lease, endDate="2027-04-30")
    api.patch_lease(lease, tenantIds=[api.create_tenant()["id"]], effectiveDate="2027-04-01")

    response = api.client.delete(f"/tenants/{lease['tenantIds'][0]}")

    assert (response.status_code, response.json["archived"]) == (200, True)


def test_tenant_named_only_on_a_document_is_archived(api: RentApi) -> None:
    lease = api.create_lease()
    notice = api.create_document(api.list_periods(lease)[0], "notice")
    correction = {"tenantIds": [api.create_tenant()["id"]], "effectiveDate": "2027-04-01"}
    api.patch_lease(lease, voidDocumentIds=[notice["id"]], **correction)

    assert api.client.delete(f"/tenants/{lease['tenantIds'][0]}").json["archived"] is True
