from typing import Literal
from uuid import uuid4

from apiflask import APIBlueprint

from dev.clock import OffsetClock
from dev.demo.benchmark_account import ACCOUNT_SIZES, seed_benchmark_account
from dev.demo.demo_account import seed_demo_account
from dev.demo.profile import fill_profile
from quitus.api.fields import Language
from quitus.api.request_cycle import public
from quitus.api.schemas import Schema
from quitus.auth.schemas import SignInReply
from quitus.auth.sessions import start_session
from quitus.landlords.service import create_landlord


class DemoRequest(Schema):
    size: Literal["demo", "small", "large", "huge"] = "demo"
    language: Language = "en"


def create_demo_blueprint(clock: OffsetClock) -> APIBlueprint:
    blueprint = APIBlueprint("dev_demo", __name__, url_prefix="/dev")

    @blueprint.post("/demo")
    @public
    @blueprint.input(DemoRequest)
    @blueprint.output(SignInReply)
    def create_demo_landlord(json_data: DemoRequest) -> SignInReply:
        """Sign in to a new account whose history ends at the clock's current time."""
        landlord = create_landlord(
            f"claire.{uuid4().hex[:8]}@example.com", language=json_data.language
        )
        fill_profile(landlord)
        if json_data.size == "demo":
            seed_demo_account(landlord, clock)
        else:
            seed_benchmark_account(landlord, ACCOUNT_SIZES[json_data.size])
        return SignInReply(
            token=start_session(landlord), landlord_id=landlord.id, is_new_account=False
        )

    return blueprint
