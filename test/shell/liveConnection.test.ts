import { LiveConnection } from '@/api/liveConnection';

import { FakeSocket } from '../fakes/FakeSocket';

function startConnection() {
  const sockets = [];
  const messages = [];
  const connection = new LiveConnection();
  connection.addListener((message) => messages.push(message));
  const stop = connection.start(() => {
    sockets.push(new FakeSocket());
    return sockets.at(-1);
  });
  return { connection, sockets, messages, stop };
}

beforeEach(() => jest.useFakeTimers());

test('only the latest area is sent when the socket opens', () => {
  const { connection, sockets } = startConnection();
  connection.watchArea([0, 0, 1, 1]);
  connection.watchArea([1, 2, 3, 4]);

  sockets[0].accept();

  expect(sockets[0].sentMessages).toEqual([
    { type: 'watch', area: { west: 1, south: 2, east: 3, north: 4 } },
  ]);
});

test('a reconnection restores the area and requests a refresh', () => {
  const { connection, sockets, messages } = startConnection();
  sockets[0].accept();
  connection.watchArea([1, 2, 3, 4]);

  sockets[0].drop();
  jest.advanceTimersByTime(1000);
  sockets[1].accept();

  expect(sockets[1].sentMessages).toEqual(sockets[0].sentMessages);
  expect(messages).toEqual([{ type: 'refresh' }]);
});

test('the delay grows with each failure, up to 30 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { sockets } = startConnection();

  const delaysMs = Array.from({ length: 7 }, () => {
    const startTime = Date.now();
    sockets.at(-1).drop();
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  });

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('a stopped connection does not reconnect', () => {
  const { sockets, stop } = startConnection();
  sockets[0].drop();

  stop();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
