from channels.testing import WebsocketCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 20


async def open_socket(access_token=None):
    socket = WebsocketCommunicator(application, "/events")
    await socket.connect(TIMEOUT_SECONDS)
    if access_token:
        await socket.send_to(access_token)
    return socket


async def open_ready_socket(access_token):
    socket = await open_socket(access_token)
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
    return socket
