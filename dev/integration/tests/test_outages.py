import psycopg
import pytest

from dev.integration.tests.api_client import create_client, request_code, save_visit, upload_photo
from dev.production.processes import run_python, wait_until

FAULTS = ["refusing", "silent"]
SAVE_TIMEOUT_SECONDS = 2


@pytest.mark.parametrize("fault", FAULTS)
def test_photo_upload_completes_after_a_storage_outage(buyer_client, storage_proxy, fault):
    visit = save_visit(buyer_client)
    with storage_proxy.inject_fault(fault):
        failed_response = upload_photo(buyer_client, visit)

    response = buyer_client.send(failed_response.request)

    assert failed_response.is_server_error
    assert response.is_success


def test_code_is_mailed_after_an_smtp_outage(api_url, inbox, smtp_proxy, log_path):
    with smtp_proxy.inject_fault("refusing"):
        email = request_code(create_client(api_url))
        wait_until(lambda: "retry: Retry in" in log_path.read_text())

    assert len(inbox.wait_for_code(email)) == 6


def test_server_reconnects_after_postgresql_ends_every_connection(buyer_client, database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND usename = user AND pid <> pg_backend_pid()"
        )

    assert save_visit(buyer_client)["version"] == 1


@pytest.mark.parametrize("fault", FAULTS)
@pytest.mark.parametrize("proxy_name", ["smtp_proxy", "storage_proxy", "redis_proxy"])
def test_visit_saves_during_an_outage(buyer_client, request, proxy_name, fault):
    with request.getfixturevalue(proxy_name).inject_fault(fault):
        visit = save_visit(buyer_client, timeout=SAVE_TIMEOUT_SECONDS)

    assert visit["version"] == 1


@pytest.mark.parametrize("fault", FAULTS)
def test_periodic_cleanup_completes_after_a_redis_outage(
    buyer_client, redis_proxy, production_env, log_path, fault
):
    with redis_proxy.inject_fault(fault):
        upload_photo(buyer_client, save_visit(buyer_client))

    command = "celery --app=config call visits.tasks.delete_orphaned_photo_files"
    task_id = run_python(command, production_env, check=False).stdout.strip()

    assert wait_until(lambda: f"[{task_id}] succeeded" in log_path.read_text())
