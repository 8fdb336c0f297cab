"""Runs the commands of docs/deployment.md from the wheel, on loopback, with its own Redis."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable
from pathlib import Path
from typing import Self

from tests.http_client import HttpClient
from tests.smtp_sink import find_free_port
from tests.tls import AUTHORITY

WAIT_TIMEOUT_SECONDS = 180
WORKER_NAMES = ["worker1", "worker2"]


def wait_until(condition: Callable[[], object]) -> None:
    deadline = time.monotonic() + WAIT_TIMEOUT_SECONDS
    while not condition():
        assert time.monotonic() < deadline, f"Condition still false after {WAIT_TIMEOUT_SECONDS} s"
        time.sleep(0.2)


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


class Deployment:
    def __init__(self, database_url: str, directory: Path, bin_directory: Path) -> None:
        self.directory = directory
        self.ports = {name: find_free_port() for name in ["api", "live", "redis", "smtp"]}
        self.processes: dict[str, subprocess.Popen[bytes]] = {}
        AUTHORITY.cert_pem.write_to_path(directory / "authority.pem")
        self.environment = os.environ | {
            "PATH": f"{bin_directory}{os.pathsep}{os.environ['PATH']}",
            "PYTHONPATH": "",
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{self.ports['redis']}/0",
            "SECRET_KEY": "production-test-secret-key-00000",
            "FILES_DIRECTORY": str(directory / "files"),
            "MAIL_FROM_ADDRESS": "documents@example.com",
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(self.ports["smtp"]),
            "SSL_CERT_FILE": str(directory / "authority.pem"),
        }

    def __enter__(self) -> Self:
        return self

    def __exit__(self, *_: object) -> None:
        self.kill_processes(*self.processes)

    def create_client(self, token: str | None = None) -> HttpClient:
        return HttpClient(f"http://127.0.0.1:{self.ports['api']}", token)

    def run_script(self, script: str) -> None:
        subprocess.run(["sh", "-ec", script], cwd=self.directory, env=self.environment, check=True)

    def start_all(self) -> None:
        self.start_processes("redis", "api", "live", "scheduler", *WORKER_NAMES)
        wait_until(lambda: all(is_listening(self.ports[name]) for name in ["redis", "api", "live"]))

    def start_processes(self, *names: str) -> None:
        for name in names:
            with (self.directory / f"{name}.log").open("ab") as log_file:
                self.processes[name] = subprocess.Popen(
                    self._build_command(name),
                    cwd=self.directory,
                    env=self.environment,
                    stdout=log_file,
                    stderr=log_file,
                    start_new_session=True,
                )

    def kill_processes(self, *names: str) -> None:
        for name in names:
            process = self.processes.pop(name)
            os.killpg(process.pid, signal.SIGKILL)
            process.wait()

    def read_log(self, name: str) -> str:
        return (self.directory / f"{name}.log").read_text()

    def _build_command(self, name: str) -> list[str]:
        celery = ["celery", "--app", "quitus.production.worker"]
        if name == "redis":
            return ["redis-server", "--bind", "127.0.0.1", "--port", str(self.ports[name])]
        if name == "scheduler":
            return [*celery, "beat"]
        if name in WORKER_NAMES:
            return [*celery, "worker", "--concurrency", "1", "--hostname", name]
        factory = "create_api_app" if name == "api" else "create_live_updates_app"
        options = ["--bind", f"127.0.0.1:{self.ports[name]}", "--threads", "4"]
        return ["gunicorn", *options, f"quitus.production.app:{factory}()"]
