"""Runs the server's commands and background processes locally."""

import os
import shlex
import signal
import socket
import subprocess
import sys
from collections.abc import Callable, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import TypeVar

from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed

SERVER_DIRECTORY = Path(__file__).parents[2] / "server"
TIMEOUT_SECONDS = 90

Environment = dict[str, str]
T = TypeVar("T")


def wait_until(get_value: Callable[[], T]) -> T:
    """Return the first truthy result of `get_value`."""
    retrying = Retrying(
        retry=retry_if_not_result(bool),
        wait=wait_fixed(0.1),
        stop=stop_after_delay(TIMEOUT_SECONDS),
    )
    return retrying(get_value)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port: int) -> bool:
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_until_listening(process: subprocess.Popen[bytes], port: int, log_path: Path) -> None:
    """Wait until `port` accepts connections. Raise RuntimeError as soon as `process` exits."""
    wait_until(lambda: process.poll() is not None or is_listening(port))
    if process.returncode is not None:
        raise RuntimeError(f"{process.args!r} exited with {process.returncode}. See {log_path}.")


def build_python_command(arguments: str) -> list[str]:
    return [sys.executable, "-m", *shlex.split(arguments)]


def run_python(
    arguments: str, env: Environment, *, check: bool = True
) -> subprocess.CompletedProcess[str]:
    """Run a module and capture its output. With `check`, its errors go to this process's stderr."""
    return subprocess.run(  # noqa: S603
        build_python_command(arguments),
        cwd=SERVER_DIRECTORY,
        env=env,
        check=check,
        stdout=subprocess.PIPE,
        stderr=None if check else subprocess.PIPE,
        text=True,
    )


@contextmanager
def run_process(
    command: list[str], log_path: Path, env: Environment | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `command` in the background, and kill it and its children on exit."""
    with log_path.open("a") as log_file:
        process = subprocess.Popen(  # noqa: S603
            command,
            cwd=SERVER_DIRECTORY,
            env=env,
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_redis(log_path: Path) -> Iterator[int]:
    """Run an empty Redis on a free loopback port, and yield that port."""
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    with run_process(command, log_path) as process:
        wait_until_listening(process, port, log_path)
        yield port
