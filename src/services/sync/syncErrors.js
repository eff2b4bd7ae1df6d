const UNPROCESSED_STATUSES = [401, 429];

/** True if the server examined the request and refused it, so resending it cannot help. */
export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && !UNPROCESSED_STATUSES.includes(status);

/** Waits for all `promises`, and then rejects with the first failure, if any. */
export const settleAll = async (promises) => {
  await Promise.allSettled(promises);
  return Promise.all(promises);
};
