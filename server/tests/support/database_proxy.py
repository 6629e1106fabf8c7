"""A loopback TCP proxy in front of the test database, for simulating outages."""

import select
import socket
import socketserver
import threading
from contextlib import suppress

from app.database.connection import create_autocommit_engine


class DatabaseProxy(socketserver.ThreadingTCPServer):
    daemon_threads = True

    def __init__(self, database_url):
        super().__init__(("127.0.0.1", 0), _RelayHandler)
        engine = create_autocommit_engine(database_url)
        with engine.connect() as connection:
            connection_info = connection.connection.driver_connection.info
            self._upstream_host, self._upstream_port = connection_info.host, connection_info.port
        engine.dispose()
        self.url = database_url.set(host="127.0.0.1", port=self.server_address[1])
        self.is_dropping = False
        self.is_forwarding = threading.Event()
        self.is_forwarding.set()
        threading.Thread(target=self.serve_forever, args=(0.05,), daemon=True).start()

    def drop_connections(self):
        """Close every connection, as a stopped server does."""
        self.is_dropping = True

    def stall_connections(self):
        """Keep connections open but forward nothing, as a network partition does."""
        self.is_forwarding.clear()

    def restore_connections(self):
        self.is_dropping = False
        self.is_forwarding.set()

    def connect_upstream(self):
        if not self._upstream_host.startswith("/"):
            return socket.create_connection((self._upstream_host, self._upstream_port))
        upstream = socket.socket(socket.AF_UNIX)
        upstream.connect(f"{self._upstream_host}/.s.PGSQL.{self._upstream_port}")
        return upstream


class _RelayHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with suppress(ConnectionError), self.server.connect_upstream() as upstream:
            destination_by_source = {self.request: upstream, upstream: self.request}
            while True:
                sources, _, _ = select.select(list(destination_by_source), [], [])
                self.server.is_forwarding.wait()
                for source in sources:
                    chunk = source.recv(65536)
                    if not chunk or self.server.is_dropping:
                        return
                    destination_by_source[source].sendall(chunk)
