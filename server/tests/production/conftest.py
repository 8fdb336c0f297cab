import shutil
import subprocess
import sys
from collections.abc import Iterator
from pathlib import Path

import pytest

SERVER_DIRECTORY = Path(__file__).parents[2]


def build_wheel(directory: Path) -> Path:
    """Build from a copy, so that the checkout gains no build directory."""
    shutil.copytree(SERVER_DIRECTORY / "quitus", directory / "quitus")
    shutil.copy(SERVER_DIRECTORY / "pyproject.toml", directory)
    build_command = [sys.executable, "-m", "build", "--wheel", "--no-isolation"]
    subprocess.run(build_command, cwd=directory, check=True)
    [wheel_path] = directory.glob("dist/*.whl")
    return wheel_path


@pytest.fixture(scope="session")
def bin_directory(tmp_path_factory: pytest.TempPathFactory) -> Iterator[Path]:
    """The commands of a new virtual environment that holds the wheel and requirements.txt alone."""
    wheel_path = build_wheel(tmp_path_factory.mktemp("source"))
    environment_directory = tmp_path_factory.mktemp("environment")
    subprocess.run([sys.executable, "-m", "venv", environment_directory], check=True)
    pip_path = environment_directory / "bin" / "pip"
    requirements_path = SERVER_DIRECTORY / "requirements.txt"
    install_options = ["--no-deps", "--requirement", str(requirements_path), str(wheel_path)]
    subprocess.run([pip_path, "install", *install_options], check=True)
    subprocess.run([pip_path, "check"], check=True)
    yield environment_directory / "bin"
    shutil.rmtree(environment_directory)
