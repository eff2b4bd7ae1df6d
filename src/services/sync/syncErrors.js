const UNPROCESSED_STATUSES = [401, 429];

/** True if the server examined the request and refused it, so resending it cannot help. */
export const isRefusal = ({ status }) =>
  status >= 400 && status < 500 && !UNPROCESSED_STATUSES.includes(status);
