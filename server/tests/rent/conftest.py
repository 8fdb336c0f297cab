import pytest

from quitus.landlords.models import Landlord
from tests.factories import subscribe_landlord
from tests.rent_api import RentApi
from tests.support import ApiClient


@pytest.fixture
def api(client: ApiClient, landlord: Landlord) -> RentApi:
    subscribe_landlord(landlord)
    return RentApi(client)
