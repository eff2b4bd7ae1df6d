import { createNetworkError } from "./requestFaults";

const FAULT_PROBABILITY = 0.1;

/**
 * Queues every request and response of `devices` as a delivery that the caller runs in any order.
 * It loses 10% of requests and 10% of responses, and duplicates 10% of requests.
 */
export const connectLossyNetwork = (devices, random) => {
  const deliveries = new Set();

  const transmit = (device, send) =>
    new Promise((resolve, reject) => {
      const enqueue = (run) => deliveries.add({ device, run });
      const fail = () => reject(createNetworkError());

      if (random.drawBoolean(FAULT_PROBABILITY))
        enqueue(() => Promise.allSettled([send()]));
      if (random.drawBoolean(FAULT_PROBABILITY)) {
        enqueue(fail);
        return;
      }
      enqueue(async () => {
        const response = send();
        await Promise.allSettled([response]);
        enqueue(
          random.drawBoolean(FAULT_PROBABILITY)
            ? fail
            : () => resolve(response),
        );
      });
    });

  devices.forEach((device) => {
    device.interceptRequest = ({ send }) => transmit(device, send);
  });
  return deliveries;
};
