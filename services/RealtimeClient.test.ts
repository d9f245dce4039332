import { CLOSE_CODES } from '@harupum/domain/realtime';

import { RealtimeClient } from './RealtimeClient';

const sockets = [];

class FakeWebSocket {
  sentMessages = [];
  close = jest.fn();

  constructor() {
    sockets.push(this);
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  receiveMessage(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }
}

function connectClient() {
  const onRefetchNeeded = jest.fn();
  const client = new RealtimeClient({ url: 'ws://harupum.test', token: 'token', onRefetchNeeded });
  client.connect();
  const [socket] = sockets;
  socket.onopen();
  return { client, socket, onRefetchNeeded };
}

function measureReconnectDelayMs() {
  const closedAtMs = Date.now();
  sockets.at(-1).onclose({ code: CLOSE_CODES.goingAway });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAtMs;
}

beforeEach(() => {
  sockets.length = 0;
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'WebSocket').mockImplementation(() => new FakeWebSocket());
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('the first message authenticates', () => {
  const { socket } = connectClient();

  expect(socket.sentMessages).toEqual([{ type: 'authenticate', token: 'token' }]);
});

test.each([
  ['ready', 1],
  ['task.updated', 1],
  ['unknown.event', 1],
  ['pong', 0],
])('a %s message causes %i refetches', (type, expectedCount) => {
  const { socket, onRefetchNeeded } = connectClient();

  socket.receiveMessage({ type });

  expect(onRefetchNeeded).toHaveBeenCalledTimes(expectedCount);
});

test('a refetch message causes a refetch after a random delay', () => {
  const { socket, onRefetchNeeded } = connectClient();

  socket.receiveMessage({ type: 'refetch' });

  expect(onRefetchNeeded).not.toHaveBeenCalled();
  jest.advanceTimersByTime(2500);
  expect(onRefetchNeeded).toHaveBeenCalledTimes(1);
});

test('a rejected token causes a refetch', () => {
  const { socket, onRefetchNeeded } = connectClient();

  socket.onclose({ code: CLOSE_CODES.policyViolation });

  expect(onRefetchNeeded).toHaveBeenCalledTimes(1);
});

test('the reconnect delay doubles with each failure', () => {
  connectClient();

  expect(Array.from({ length: 3 }, measureReconnectDelayMs)).toEqual([1500, 3000, 6000]);
});

test('a successful connection resets the reconnect delay', () => {
  connectClient();
  const firstDelayMs = measureReconnectDelayMs();

  sockets.at(-1).receiveMessage({ type: 'ready' });

  expect(measureReconnectDelayMs()).toBe(firstDelayMs);
});

test('a socket that answers a ping stays open', () => {
  const { socket } = connectClient();
  socket.receiveMessage({ type: 'ready' });
  jest.advanceTimersByTime(25_000);

  socket.receiveMessage({ type: 'pong' });
  jest.advanceTimersByTime(15_000);

  expect(socket.sentMessages.at(-1)).toEqual({ type: 'ping' });
  expect(socket.close).not.toHaveBeenCalled();
});

test('a socket that does not answer a ping is replaced', () => {
  const { socket } = connectClient();
  socket.receiveMessage({ type: 'ready' });

  jest.advanceTimersByTime(40_000);

  expect(socket.close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

test('connect does not open a second socket', () => {
  const { client } = connectClient();

  client.connect();

  expect(sockets).toHaveLength(1);
});

test('disconnect leaves no timer', () => {
  const { client, socket } = connectClient();
  socket.receiveMessage({ type: 'refetch' });

  client.disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
