import ast
import re
import sys
import tomllib
from importlib.metadata import packages_distributions
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[1]
PROJECT = tomllib.loads((SERVER_DIRECTORY / "pyproject.toml").read_text())["project"]
LOCAL_PACKAGES = {"quitus", "dev", "tests", "bench"}
# Run as commands, or loaded by a library: the driver, the socket transport and the time zones.
INDIRECT_DEPENDENCIES = {"gunicorn", "psycopg", "simple-websocket", "tzdata"}
DEVELOPMENT_COMMANDS = {"build", "mypy", "pip-tools", "ruff"}


def normalize_name(requirement: str) -> str:
    return re.split(r"[\[=<>]", requirement)[0].lower().replace("_", "-")


def read_pins(file_name: str) -> set[str]:
    lines = (SERVER_DIRECTORY / file_name).read_text().splitlines()
    return {line for line in lines if line and not line.startswith("#")}


def list_imported_modules(path: Path) -> set[str]:
    names: set[str] = set()
    for node in ast.walk(ast.parse(path.read_bytes())):
        if isinstance(node, ast.Import):
            names.update(alias.name for alias in node.names)
        elif isinstance(node, ast.ImportFrom) and node.module:
            names.add(node.module)
    return {name.partition(".")[0] for name in names}


def list_imported_distributions(*packages: str) -> set[str]:
    paths = (path for package in packages for path in (SERVER_DIRECTORY / package).rglob("*.py"))
    modules = {module for path in paths for module in list_imported_modules(path)}
    distributions = packages_distributions()
    return {
        normalize_name(distributions[module][0])
        for module in modules - LOCAL_PACKAGES - sys.stdlib_module_names
    }


DECLARED = set(map(normalize_name, PROJECT["dependencies"]))
DECLARED_FOR_DEVELOPMENT = set(map(normalize_name, PROJECT["optional-dependencies"]["dev"]))


def test_package_declares_what_it_imports() -> None:
    assert list_imported_distributions("quitus") | INDIRECT_DEPENDENCIES == DECLARED


def test_development_extra_declares_what_the_rest_imports() -> None:
    imported = list_imported_distributions("dev", "tests", "bench")

    assert (imported - DECLARED) | DEVELOPMENT_COMMANDS == DECLARED_FOR_DEVELOPMENT


def test_every_declared_dependency_is_pinned() -> None:
    assert set(map(normalize_name, read_pins("requirements.txt"))) >= DECLARED
    assert set(map(normalize_name, read_pins("requirements-dev.txt"))) >= DECLARED_FOR_DEVELOPMENT


def test_development_uses_the_production_versions() -> None:
    assert read_pins("requirements.txt") <= read_pins("requirements-dev.txt")


@pytest.mark.parametrize("file_name", ["requirements.txt", "requirements-dev.txt"])
def test_lock_file_holds_versions_and_no_address(file_name: str) -> None:
    assert [pin for pin in read_pins(file_name) if not re.fullmatch(r"[\w.-]+==[\w.]+", pin)] == []
