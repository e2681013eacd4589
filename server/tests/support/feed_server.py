"""A loopback HTTP server that plays a feed's publisher."""

from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Event, Thread
from typing import NamedTuple


class Reply(NamedTuple):
    body: str = ""
    status: int = 200
    headers: tuple[tuple[str, str], ...] = ()
    is_stalled: bool = False


class FeedServer(ThreadingHTTPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), FeedHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.replies = {}
        self.requests = []
        self.is_closing = Event()

    def serve(self, path, *replies):
        """Answer `path` with each reply in turn, then with the last one; return its URL."""
        self.replies[path] = list(replies)
        return f"{self.url}{path}"


class FeedHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requests.append((self.path, self.headers))
        replies = self.server.replies[self.path]
        reply = replies.pop(0) if len(replies) > 1 else replies[0]
        if reply.is_stalled:
            self.server.is_closing.wait()
            return
        is_unchanged = ("ETag", self.headers["If-None-Match"]) in reply.headers
        body = b"" if is_unchanged else reply.body.encode()
        self.send_response(304 if is_unchanged else reply.status)
        for name, value in ({"Content-Length": len(body)} | dict(reply.headers)).items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *arguments):
        pass


@contextmanager
def run_feed_server():
    with FeedServer() as server:
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        try:
            yield server
        finally:
            server.is_closing.set()
            server.shutdown()
