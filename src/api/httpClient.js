import { create as createAxios, isAxiosError, isCancel } from "axios";

import ApiError from "./ApiError";
import { ErrorBody } from "./generated/schemas";

const REQUEST_TIMEOUT_MS = 15_000;

const convertAxiosError = ({ response, code, message }) => {
  if (!response) {
    return new ApiError({
      code: code === "ETIMEDOUT" ? "timeout" : "offline",
      message,
    });
  }
  // A proxy or a Wi-Fi sign-in page can answer with any status, so only our own body counts.
  const errorBody = ErrorBody.safeParse(response.data);
  return errorBody.success
    ? new ApiError({
        ...errorBody.data,
        status: response.status,
        body: response.data,
      })
    : new ApiError({ code: "unexpected_response", message });
};

const parseResponse = ({ status, data, config }, schema) => {
  if (!schema && status === 204) return null;
  const result = schema?.safeParse(data);
  if (result?.success) return result.data;
  throw new ApiError({
    code: "unexpected_response",
    message: `${config.url} returned an invalid ${status} response. ${result?.error.message ?? ""}`,
  });
};

/**
 * Returns `sendRequest`, which takes an axios config and the response's `schema`, and rejects
 * with an ApiError. A request without a `schema` expects 204.
 */
export const createHttpClient = ({ apiUrl, httpAdapter, network }) => {
  const client = createAxios({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  return async ({ schema, ...config }) => {
    if (!network.isOnline()) {
      throw new ApiError({
        code: "offline",
        message: "The device has no connection.",
      });
    }
    try {
      return parseResponse(await client.request(config), schema);
    } catch (error) {
      throw isAxiosError(error) && !isCancel(error)
        ? convertAxiosError(error)
        : error;
    }
  };
};
