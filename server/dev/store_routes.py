from datetime import timedelta

from apiflask import APIBlueprint
from flask import Response

from dev.fake_store import FakeStore, StoreAccount
from quitus.api.request_cycle import get_current_landlord, public
from quitus.api.schemas import Schema
from quitus.context import get_now
from quitus.records import delete_record, list_records, update_record
from quitus.subscriptions.models import StorePurchase
from quitus.subscriptions.service import get_subscription


class TrialRequest(Schema):
    trial_days_left: int


def create_store_blueprint(store: FakeStore) -> APIBlueprint:
    blueprint = APIBlueprint("dev_store", __name__, url_prefix="/dev", enable_openapi=False)

    @blueprint.get("/store/accounts/<account_id>")
    @public
    @blueprint.output(StoreAccount)
    def get_store_account(account_id: str) -> StoreAccount:
        return store.get_account(account_id)

    @blueprint.patch("/store/accounts/<account_id>")
    @public
    @blueprint.input(StoreAccount)
    @blueprint.output(StoreAccount)
    def update_store_account(account_id: str, json_data: StoreAccount) -> StoreAccount:
        changes = {name: getattr(json_data, name) for name in json_data.model_fields_set}
        return store.update_account(account_id, **changes)

    @blueprint.put("/subscription")
    @blueprint.input(TrialRequest)
    def reset_to_trial(json_data: TrialRequest) -> Response:
        landlord = get_current_landlord()
        for purchase in list_records(landlord, StorePurchase):
            delete_record(purchase)
        trial = {
            "plan": "trial",
            "trial_ends_at": get_now() + timedelta(days=json_data.trial_days_left),
            "expires_at": None,
            "will_renew": False,
            "store": None,
        }
        update_record(get_subscription(landlord), trial)
        return Response(status=204)

    return blueprint
