import { createWebSocketGateway } from './createWebSocketGateway';

async function registerGateway() {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const sockets = [];
  global.WebSocket = jest.fn((url) => {
    const socket = { url, send: jest.fn(), close: jest.fn() };
    sockets.push(socket);
    return socket;
  });
  const gateway = createWebSocketGateway('https://api.example.com/v1', {
    read: async () => 'token-1',
  });
  const messages = [];
  gateway.onMessage((message) => messages.push(message));
  const unregister = gateway.register();
  await jest.advanceTimersByTimeAsync(0);

  const closeAndWait = (code, durationMs) => {
    sockets.at(-1).onclose({ code });
    return jest.advanceTimersByTimeAsync(durationMs);
  };
  return { sockets, messages, unregister, closeAndWait };
}

test('sends the token in the first message, and not in the URL', async () => {
  const { sockets } = await registerGateway();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.example.com/v1/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"authenticate","token":"token-1"}');
});

test('delivers server events', async () => {
  const { sockets, messages } = await registerGateway();

  sockets[0].onmessage({ data: '{"type":"plans_changed"}' });

  expect(messages).toEqual([{ type: 'plans_changed' }]);
});

test.each([
  [1999, 2],
  [2000, 3],
])('%i ms after a second failure, %i sockets have been opened', async (durationMs, expected) => {
  const { sockets, closeAndWait } = await registerGateway();
  await closeAndWait(1006, 1000);

  await closeAndWait(1006, durationMs);

  expect(sockets).toHaveLength(expected);
});

test('reports consecutive failures as one disconnection', async () => {
  const { messages, closeAndWait } = await registerGateway();
  await closeAndWait(1006, 1000);

  await closeAndWait(1006, 2000);

  expect(messages).toEqual([{ type: 'disconnected' }]);
});

test('does not reconnect with a rejected token', async () => {
  const { sockets, closeAndWait } = await registerGateway();

  await closeAndWait(4401, 60_000);

  expect(sockets).toHaveLength(1);
});

test('closes the socket and does not reconnect after unregistering', async () => {
  const { sockets, unregister, closeAndWait } = await registerGateway();

  unregister();
  await closeAndWait(1000, 60_000);

  expect(sockets.map(({ close }) => close.mock.calls.length)).toEqual([1]);
});
