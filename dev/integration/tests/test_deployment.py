from io import BytesIO

from PIL import Image
from websockets.sync.client import connect

from dev.integration.tests.api_client import register_buyer, save_visit, upload_photo
from dev.production.processes import TIMEOUT_SECONDS, wait_until


def list_stored_keys(bucket):
    return {stored_object.key for stored_object in bucket.objects.all()}


def test_code_arrives_by_mail_and_creates_an_account(api_url, inbox):
    client = register_buyer(api_url, inbox)

    assert client.get("/account").json()["displayName"] == "Alex Rivera"


def test_event_from_the_http_process_reaches_the_websocket_process(buyer_client, ports):
    with connect(f"ws://127.0.0.1:{ports['websocket']}/events") as websocket:
        websocket.send(buyer_client.headers["Authorization"].removeprefix("Bearer "))
        websocket.recv(TIMEOUT_SECONDS)

        save_visit(buyer_client)

        assert websocket.recv(TIMEOUT_SECONDS) == '{"type": "visits"}'


def test_photo_downloads_from_the_bucket(buyer_client):
    photo = upload_photo(buyer_client, save_visit(buyer_client)).json()

    response = buyer_client.get(f"/photos/{photo['id']}")

    assert Image.open(BytesIO(response.content)).size == (64, 48)


def test_deleting_a_visit_removes_its_files_from_the_bucket(buyer_client, bucket):
    earlier_keys = list_stored_keys(bucket)
    visit = save_visit(buyer_client)
    upload_photo(buyer_client, visit)
    photo_keys = list_stored_keys(bucket) - earlier_keys

    buyer_client.delete(f"/visits/{visit['id']}")

    assert len(photo_keys) == 2
    assert wait_until(lambda: photo_keys.isdisjoint(list_stored_keys(bucket)))


def test_log_holds_no_share_token(buyer_client, log_path):
    buyer_client.get("/share/secret-share-token")

    wait_until(lambda: "/share/" in log_path.read_text())
    assert "secret-share-token" not in log_path.read_text()
