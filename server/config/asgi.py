from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application
from django.urls import path

# Calls `django.setup`, which must precede the consumer's import of models.
http_application = get_asgi_application()

from live_updates.consumers import EventConsumer  # noqa: E402

# There is no origin check: the socket uses no cookies, and native clients may send no Origin.
websocket_application = URLRouter([path("events", EventConsumer.as_asgi())])  # type: ignore[arg-type, list-item]
application = ProtocolTypeRouter({"http": http_application, "websocket": websocket_application})
