"""The production processes, over local Redis, SMTP and S3 servers that each have a FaultProxy."""

import os
import secrets
import shutil

import boto3
import pytest
from aiosmtpd.controller import Controller
from moto.server import ThreadedMotoServer

from dev.integration.tests.api_client import register_buyer
from dev.integration.tests.fault_proxy import FaultProxy
from dev.integration.tests.inbox import Inbox
from dev.production.environment import build_production_env
from dev.production.processes import (
    build_python_command,
    find_free_port,
    run_process,
    run_python,
    run_redis,
    wait_until_listening,
)


@pytest.fixture(scope="session")
def work_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("deployment")


@pytest.fixture(scope="session")
def log_path(work_directory):
    return work_directory / "processes.log"


@pytest.fixture(scope="session")
def redis_proxy(log_path):
    if shutil.which("redis-server") is None:
        pytest.exit("redis-server is not on PATH.", returncode=1)
    with run_redis(log_path) as port:
        yield FaultProxy(port)


@pytest.fixture(scope="session")
def inbox():
    return Inbox()


@pytest.fixture(scope="session")
def smtp_proxy(inbox):
    controller = Controller(inbox, hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield FaultProxy(controller.port)
    controller.stop()


@pytest.fixture(scope="session")
def storage_proxy():
    """Moto, or the S3-compatible server on the loopback port TEST_S3_PORT."""
    if "TEST_S3_PORT" in os.environ:
        return FaultProxy(int(os.environ["TEST_S3_PORT"]))
    server = ThreadedMotoServer("127.0.0.1", port=0, verbose=False)
    server.start()
    return FaultProxy(server.get_host_and_port()[1])


@pytest.fixture(scope="session")
def bucket(storage_proxy):
    s3 = boto3.resource(
        "s3",
        endpoint_url=f"http://127.0.0.1:{storage_proxy.port}",
        aws_access_key_id="test",
        aws_secret_access_key="test",
        region_name="us-east-1",
    )
    return s3.create_bucket(Bucket=f"photos-{secrets.token_hex(4)}")


@pytest.fixture(scope="session")
def production_env(redis_proxy, smtp_proxy, bucket, work_directory):
    env = build_production_env(
        database_suffix=secrets.token_hex(4),
        redis_port=redis_proxy.port,
        email_url=f"smtp://127.0.0.1:{smtp_proxy.port}",
        static_root=work_directory / "static",
    )
    return env | {
        "S3_ENDPOINT_URL": bucket.meta.client.meta.endpoint_url,
        "S3_BUCKET_NAME": bucket.name,
        "S3_ACCESS_KEY": "test",
        "S3_SECRET_KEY": "test",
    }


@pytest.fixture(scope="session")
def database_url(production_env):
    run_python("dev.scripts.database create", production_env)
    run_python("django migrate --verbosity=0", production_env)
    yield production_env["DATABASE_URL"]
    run_python("dev.scripts.database drop", production_env)


@pytest.fixture(scope="session")
def ports(production_env, database_url, log_path):
    """Starts the HTTP, WebSocket and worker processes."""
    run_python("django collectstatic --no-input --verbosity=0", production_env)
    ports = {"http": find_free_port(), "websocket": find_free_port()}

    def run_module(arguments):
        return run_process(build_python_command(arguments), log_path, production_env)

    with (
        run_module(f"gunicorn --bind=127.0.0.1:{ports['http']} --workers=1") as gunicorn,
        run_module(f"uvicorn config.asgi:application --port={ports['websocket']}") as uvicorn,
        run_module("celery --app=config worker --concurrency=2 --loglevel=INFO"),
    ):
        wait_until_listening(gunicorn, ports["http"], log_path)
        wait_until_listening(uvicorn, ports["websocket"], log_path)
        yield ports


@pytest.fixture(scope="session")
def api_url(ports):
    return f"http://127.0.0.1:{ports['http']}"


@pytest.fixture(scope="session")
def buyer_client(api_url, inbox):
    return register_buyer(api_url, inbox)
