"""The JSON cases of contract/, which the app's tests also run."""

import json
from pathlib import Path
from typing import Any

CONTRACT_DIRECTORY = Path(__file__).parents[2] / "contract"


def read_contract_file(name: str) -> str:
    return (CONTRACT_DIRECTORY / f"{name}.json").read_text(encoding="utf-8")


def load_cases(name: str) -> Any:
    return json.loads(read_contract_file(name))


def get_case_name(case: dict[str, Any]) -> str:
    return str(case["name"])
