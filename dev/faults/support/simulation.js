import { flushPromises } from "../../jest/device";

import { connectLossyNetwork } from "./lossyNetwork";
import { createOperations } from "./operations";
import { createRandom } from "./random";
import { connectDevice } from "./server";

const DEVICE_COUNT = 3;
const OPERATION_COUNT = 200;
const MAX_DELIVERIES_PER_OPERATION = 12;
const MAX_DELIVERIES_UNTIL_IDLE = 5000;
const DAY_MS = 24 * 60 * 60 * 1000;
const LONGEST_BACKOFF_MS = 60_000;

/**
 * Runs random operations on three devices over a lossy network, and then lets them sync by
 * themselves. One thing happens at a time, so `seed` also decides the interleaving.
 */
export const runSimulation = async (credentials, seed) => {
  const random = createRandom(seed);
  const devices = await Promise.all(
    Array.from({ length: DEVICE_COUNT }, () => connectDevice(credentials)),
  );
  const deliveries = connectLossyNetwork(devices, random);
  const { runRandomOperation, getExpectedVisits } = createOperations(random);
  let clockOffsetMs = 0;

  /** Runs `action` with the system clock set to that of `device`. */
  const runOnDevice = async (device, action) => {
    const deviceOffsetMs = devices.indexOf(device) * DAY_MS;
    jest.setSystemTime(Date.now() - clockOffsetMs + deviceOffsetMs);
    clockOffsetMs = deviceOffsetMs;
    await action(device);
    await flushPromises();
  };

  /** Resolves with true if nothing is left to deliver, even after `timeStepMs` have passed. */
  const runDeliveries = async (maxCount, timeStepMs) => {
    for (let count = 0; count < maxCount; count += 1) {
      jest.advanceTimersByTime(deliveries.size === 0 ? timeStepMs : 100);
      await flushPromises();
      if (deliveries.size === 0) return true;
      const delivery = random.drawItem([...deliveries]);
      deliveries.delete(delivery);
      await runOnDevice(delivery.device, delivery.run);
    }
    return false;
  };

  const runUntilIdle = async () => {
    if (!(await runDeliveries(MAX_DELIVERIES_UNTIL_IDLE, LONGEST_BACKOFF_MS))) {
      throw new Error(
        `Sync is still active after ${MAX_DELIVERIES_UNTIL_IDLE} deliveries.`,
      );
    }
  };

  for (let count = 0; count < OPERATION_COUNT; count += 1) {
    jest.advanceTimersByTime(1000);
    await runOnDevice(random.drawItem(devices), runRandomOperation);
    await runDeliveries(random.drawInteger(MAX_DELIVERIES_PER_OPERATION), 1000);
  }
  await runUntilIdle();
  // There are no live updates here, so a device learns of later changes when it is next opened.
  devices.forEach((device) => device.adapters.appState.setActive(true));
  await runUntilIdle();

  devices.forEach((device) => device.kill());
  return { devices, expectedVisits: getExpectedVisits() };
};
