const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Runs one sync pass at a time: on request, on reconnect, in the foreground, and with exponential
 * back-off until `runPass` resolves with true, which means that it left nothing to retry.
 */
export const createSyncScheduler = ({
  adapters: { network, appState },
  isEnabled,
  runPass,
}) => {
  let activeRun = null;
  let isPassRequested = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer;

  const canSync = () => !isStopped && isEnabled() && network.isOnline();

  const scheduleRetry = () => {
    retryTimer = setTimeout(requestSync, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  };

  const runRequestedPasses = async () => {
    clearTimeout(retryTimer);
    let isComplete;
    do {
      isPassRequested = false;
      isComplete = await runPass(() => isPassRequested).catch(() => false);
    } while (isPassRequested && canSync());
    activeRun = null;

    if (isComplete || !canSync()) retryDelayMs = FIRST_RETRY_DELAY_MS;
    else scheduleRetry();
  };

  /** Resolves when a pass that began after this call has ended. Never rejects. */
  const requestSync = async () => {
    if (!canSync()) return;
    isPassRequested = true;
    activeRun ??= runRequestedPasses();
    await activeRun;
  };

  const unsubscribeFromNetwork = network.subscribe(requestSync);
  const unsubscribeFromAppState = appState.subscribe(
    (isActive) => isActive && requestSync(),
  );

  return {
    requestSync,
    stop: () => {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
    },
  };
};
