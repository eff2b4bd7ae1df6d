import { AxiosError } from "axios";

export const createNetworkError = () =>
  new AxiosError("Network Error", AxiosError.ERR_NETWORK);

/** Passes the device's next request to `route` through `handleRequest(send)`. */
const interceptOnce = (device, route, handleRequest) => {
  const { interceptRequest } = device;
  device.interceptRequest = (request) => {
    if (request.route !== route) return interceptRequest(request);
    device.interceptRequest = interceptRequest;
    return handleRequest(request.send);
  };
};

export const loseNextResponse = (device, route) =>
  interceptOnce(device, route, async (send) => {
    await send();
    throw createNetworkError();
  });

/** Resolves when the next request to `route` is in flight, with a function that delivers it. */
export const holdNextRequest = (device, route) =>
  new Promise((reportHeld) => {
    interceptOnce(device, route, (send) => {
      return new Promise((resolve, reject) =>
        reportHeld(() => send().then(resolve, reject)),
      );
    });
  });

/** Answers as the server does when the access token that the device now holds has expired. */
export const expireAccessToken = async (device) => {
  const expiredHeader = `Bearer ${await device.services.getAccessToken()}`;
  const data = {
    code: "token_expired",
    message: "The access token has expired.",
    fieldErrors: {},
  };
  const { interceptRequest } = device;
  device.interceptRequest = (request) => {
    if (request.config.headers.Authorization !== expiredHeader)
      return interceptRequest(request);
    throw new AxiosError(
      data.message,
      AxiosError.ERR_BAD_REQUEST,
      request.config,
      null,
      { status: 401, data },
    );
  };
};
