/** A socket that stays connecting until a test calls its `onopen`, `onmessage` or `onclose`. */
export const createFakeWebSocket = () => ({
  send: jest.fn(),
  close: jest.fn(),
});

export const getLatestSocket = (adapters) =>
  adapters.createWebSocket.mock.results.at(-1).value;

export const receiveEvent = (adapters, type) =>
  getLatestSocket(adapters).onmessage({ data: JSON.stringify({ type }) });
