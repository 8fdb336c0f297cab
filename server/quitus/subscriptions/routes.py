from apiflask import APIBlueprint

from quitus.api.request_cycle import get_current_landlord, self_locking
from quitus.subscriptions import purchases
from quitus.subscriptions.models import Subscription
from quitus.subscriptions.schemas import PurchaseRequest, SubscriptionReply

blueprint = APIBlueprint("subscription", __name__, url_prefix="/subscription")


@blueprint.post("/purchases")
@self_locking
@blueprint.input(PurchaseRequest)
@blueprint.output(SubscriptionReply)
def submit_purchase(json_data: PurchaseRequest) -> Subscription:
    return purchases.submit_purchase(get_current_landlord().id, json_data.store, json_data.token)
