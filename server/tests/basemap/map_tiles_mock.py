"""A loopback server that speaks the documented protocol of Google's Map Tiles API."""

import json
from datetime import timedelta
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

API_KEY = "mock-api-key"
TILE_CONTENT = b"\x89PNG tile"
TILE_ETAG = '"tile-v1"'
CACHE_CONTROL = "private, max-age=3600, must-revalidate"
VIEWPORT_PARAMETERS = {"zoom", "north", "south", "east", "west"}


class MapTilesMock(ThreadingHTTPServer):
    def __init__(self, clock):
        super().__init__(("127.0.0.1", 0), MapTilesHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.clock = clock
        self.session_requests = []
        self.valid_sessions = set()
        self.get_request_count = 0
        self.is_over_quota = False


class MapTilesHandler(BaseHTTPRequestHandler):
    def do_POST(self):
        body = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        if self.parse_query().get("key") != API_KEY:
            return self.send_api_error(403, "forbidden")
        if not {"mapType", "language", "region"} <= body.keys():
            return self.send_api_error(400, "required")
        self.server.session_requests.append(body)
        token = f"session-{len(self.server.session_requests)}"
        self.server.valid_sessions.add(token)
        expiry = self.server.clock() + timedelta(weeks=2)
        return self.send_json(200, {"session": token, "expiry": str(int(expiry.timestamp()))})

    def do_GET(self):
        self.server.get_request_count += 1
        query = self.parse_query()
        if query.get("key") != API_KEY:
            return self.send_api_error(403, "forbidden")
        if query.get("session") not in self.server.valid_sessions:
            return self.send_api_error(400, "expired")
        if self.server.is_over_quota:
            return self.send_api_error(403, "quotaExceeded")
        if self.path.startswith("/v1/2dtiles/"):
            return self.send_tile()
        if not query.keys() >= VIEWPORT_PARAMETERS:
            return self.send_api_error(400, "required")
        return self.send_json(200, {"copyright": "Map data ©2027 Google", "maxZoomRects": []})

    def parse_query(self):
        return dict(parse_qsl(urlsplit(self.path).query))

    def send_tile(self):
        headers = {"ETag": TILE_ETAG, "Cache-Control": CACHE_CONTROL}
        if self.headers["If-None-Match"] == TILE_ETAG:
            return self.send_content(304, b"", headers)
        return self.send_content(200, TILE_CONTENT, {**headers, "Content-Type": "image/png"})

    def send_api_error(self, status, reason):
        self.send_json(status, {"error": {"code": status, "errors": [{"reason": reason}]}})

    def send_json(self, status, body):
        self.send_content(status, json.dumps(body).encode(), {"Content-Type": "application/json"})

    def send_content(self, status, content, headers):
        self.send_response(status)
        for name, value in {**headers, "Content-Length": len(content)}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(content)

    def log_message(self, *_arguments):
        pass
