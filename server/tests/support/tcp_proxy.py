"""A loopback TCP proxy whose stop looks like a crash of the service behind it."""

import asyncio
from contextlib import suppress

from dev.processes import LOOPBACK_HOST, find_free_port


async def copy_stream(reader, writer):
    with suppress(ConnectionError):
        while chunk := await reader.read(65_536):
            writer.write(chunk)
            await writer.drain()
    writer.close()


class TcpProxy:
    def __init__(self, target_host, target_port):
        self.port = find_free_port()
        self._target = (target_host, target_port)
        self._writers = []
        self._server = None

    async def start(self):
        self._server = await asyncio.start_server(self._forward, LOOPBACK_HOST, self.port)

    async def stop(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _forward(self, client_reader, client_writer):
        self._writers.append(client_writer)
        target_reader, target_writer = await asyncio.open_connection(*self._target)
        await asyncio.gather(
            copy_stream(client_reader, target_writer), copy_stream(target_reader, client_writer)
        )
