import select
import socket
import socketserver
import threading
from contextlib import contextmanager, suppress

POLL_INTERVAL_SECONDS = 0.02


class ProxyHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with suppress(OSError), socket.create_connection(self.server.upstream_address) as upstream:
            peers = {self.request: upstream, upstream: self.request}
            while self.server.fault != "refusing":
                readable_sockets, _, _ = select.select(peers, [], [], POLL_INTERVAL_SECONDS)
                for source in readable_sockets:
                    data = source.recv(65536)
                    if not data:
                        return
                    if self.server.fault == "silent":
                        self.server.recovery.wait()
                    if self.server.fault is None:
                        peers[source].sendall(data)


class FaultProxy(socketserver.ThreadingTCPServer):
    """A loopback TCP proxy that can make the service behind it look refusing or silent."""

    daemon_threads = True

    def __init__(self, upstream_port):
        super().__init__(("127.0.0.1", 0), ProxyHandler)
        self.port = self.server_address[1]
        self.upstream_address = ("127.0.0.1", upstream_port)
        self.fault = None
        self.recovery = threading.Event()
        threading.Thread(target=self.serve_forever, daemon=True).start()

    @contextmanager
    def inject_fault(self, fault):
        self.recovery.clear()
        self.fault = fault
        try:
            yield
        finally:
            self.fault = None
            self.recovery.set()
