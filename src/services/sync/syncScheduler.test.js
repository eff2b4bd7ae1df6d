import { createFakeAdapters } from "../../../dev/fakes/adapters";

import { createSyncScheduler } from "./syncScheduler";

jest.useFakeTimers();

const createScheduler = ({ isPassComplete }) => {
  const adapters = createFakeAdapters();
  const runPass = jest.fn().mockResolvedValue(isPassComplete);
  return {
    adapters,
    runPass,
    ...createSyncScheduler({ adapters, runPass, isEnabled: () => true }),
  };
};

it("runs one more pass for any number of requests during a pass", async () => {
  const { runPass, requestSync } = createScheduler({ isPassComplete: true });

  await Promise.all([requestSync(), requestSync(), requestSync()]);

  expect(runPass).toHaveBeenCalledTimes(2);
});

it("doubles the retry delay up to a minute", async () => {
  const { runPass, requestSync } = createScheduler({ isPassComplete: false });
  const startTime = Date.now();
  const startSeconds = [];
  runPass.mockImplementation(async () => {
    startSeconds.push((Date.now() - startTime) / 1000);
    return false;
  });

  await requestSync();
  await jest.advanceTimersByTimeAsync(183_000);

  expect(startSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

it("does not retry a complete pass", async () => {
  const { runPass, requestSync } = createScheduler({ isPassComplete: true });

  await requestSync();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runPass).toHaveBeenCalledTimes(1);
});

it("does not retry after it is stopped", async () => {
  const { runPass, requestSync, stop } = createScheduler({
    isPassComplete: false,
  });
  await requestSync();

  stop();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(runPass).toHaveBeenCalledTimes(1);
});

it("runs a pass when the app returns to the foreground", () => {
  const { adapters, runPass } = createScheduler({ isPassComplete: true });

  adapters.appState.setActive(true);

  expect(runPass).toHaveBeenCalledTimes(1);
});
