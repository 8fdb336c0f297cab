"""Access to the running application's dependencies, in requests and in jobs."""

from datetime import datetime
from typing import cast

from flask import current_app

from quitus.adapters import Adapters
from quitus.settings import Settings


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.extensions["adapters"])


def get_now() -> datetime:
    return get_adapters().clock.get_now()
