const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Keeps a WebSocket open while the app is online and in the foreground, and returns a function
 * that stops it. Calls `onEvent(type)` for each event. The type "ready" follows every connection,
 * and means that events may have been missed.
 */
export const startLiveUpdates = ({ adapters, getAccessToken, onEvent }) => {
  const { apiUrl, appState, createWebSocket, network } = adapters;
  let socket = null;
  let retryTimer = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let isActive = true;

  const disconnect = () => {
    clearTimeout(retryTimer);
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  };

  const authenticate = async (openedSocket) => {
    try {
      openedSocket.send(await getAccessToken());
    } catch {
      openedSocket.close();
    }
  };

  const reconnect = () => {
    disconnect();
    if (!isActive || !network.isOnline()) return;
    socket = createWebSocket(`${apiUrl.replace(/^http/, "ws")}/events`);
    socket.onopen = () => authenticate(socket);
    socket.onmessage = ({ data }) => {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      onEvent(JSON.parse(data).type);
    };
    socket.onclose = () => {
      retryTimer = setTimeout(reconnect, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    };
  };

  const unsubscribeFromNetwork = network.subscribe(reconnect);
  const unsubscribeFromAppState = appState.subscribe((isNowActive) => {
    isActive = isNowActive;
    reconnect();
  });
  reconnect();

  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromAppState();
    disconnect();
  };
};
