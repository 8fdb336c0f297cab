"""A PostgreSQL server that a test owns, and so may crash."""

import os
import shutil
import subprocess
import tempfile
from pathlib import Path
from typing import Self

from tests.smtp_sink import find_free_port


class PostgresCluster:
    def __init__(self) -> None:
        self.port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self.port}/postgres"
        self._directory = Path(tempfile.mkdtemp(prefix="quitus-cluster-"))
        # PostgreSQL refuses to run as root.
        self._user = "postgres" if os.geteuid() == 0 else None
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        self._pg_ctl_path = Path(bin_directory) / "pg_ctl"

    def __enter__(self) -> Self:
        if self._user is not None:
            shutil.chown(self._directory, self._user)
        initdb_options = "--auth=trust --username=postgres --encoding=UTF8 --locale=C --no-sync"
        self._run_pg_ctl("initdb", f"--options={initdb_options}")
        self._start()
        return self

    def __exit__(self, *_: object) -> None:
        self._run_pg_ctl("stop", "--mode=immediate")
        shutil.rmtree(self._directory)

    def crash_and_recover(self) -> None:
        """An immediate stop writes no checkpoint, so the start replays the write-ahead log."""
        self._run_pg_ctl("stop", "--mode=immediate")
        self._start()

    def _start(self) -> None:
        options = f"-h 127.0.0.1 -p {self.port} -k {self._directory}"
        self._run_pg_ctl("start", f"--log={self._directory / 'server.log'}", f"--options={options}")

    def _run_pg_ctl(self, *arguments: str) -> None:
        subprocess.run(
            [self._pg_ctl_path, "--silent", f"--pgdata={self._directory}", *arguments],
            cwd=self._directory,
            user=self._user,
            check=True,
        )
