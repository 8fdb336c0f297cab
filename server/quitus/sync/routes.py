from apiflask import APIBlueprint

from quitus.api.request_cycle import get_current_landlord
from quitus.sync import service
from quitus.sync.schemas import SyncQuery, SyncReply

blueprint = APIBlueprint("sync", __name__)


@blueprint.get("/sync")
@blueprint.input(SyncQuery, location="query")
@blueprint.output(SyncReply)
def pull_changes(query_data: SyncQuery) -> SyncReply:
    return service.pull_changes(get_current_landlord(), query_data.since)
