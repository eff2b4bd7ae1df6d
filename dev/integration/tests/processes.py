import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

from tenacity import Retrying, retry_if_not_result, stop_after_delay, wait_fixed

SERVER_DIRECTORY = Path(__file__).parents[3] / "server"
TIMEOUT_SECONDS = 90


def wait_until(get_value):
    """Return the first truthy result of `get_value`."""
    retrying = Retrying(
        retry=retry_if_not_result(bool),
        wait=wait_fixed(0.1),
        stop=stop_after_delay(TIMEOUT_SECONDS),
    )
    return retrying(get_value)


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def is_listening(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def build_python_command(arguments):
    return [sys.executable, "-m", *arguments.split()]


def run_python(arguments, env, *, check=True):
    return subprocess.run(  # noqa: S603
        build_python_command(arguments),
        cwd=SERVER_DIRECTORY,
        env=env,
        check=check,
        capture_output=not check,
        text=True,
    )


@contextmanager
def run_process(command, log_path, env=None):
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
        yield
    finally:
        os.killpg(process.pid, signal.SIGKILL)
        process.wait()
