import { createAgentsApi } from "./resources/agents";
import { createAuthApi } from "./resources/auth";

/** Every call to the server, bound to one `sendRequest`. */
export const createApi = (sendRequest) => ({
  ...createAgentsApi(sendRequest),
  ...createAuthApi(sendRequest),
});
