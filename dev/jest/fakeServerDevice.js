import { createFakeApi } from "../fakes/api";
import { buildBuyer, buildCredentials } from "../fakes/factories/accounts";

import { launchDevice } from "./device";

/** Launches a device that syncs with a fake api holding `data`. */
export const launchWithFakeApi = async ({
  user = buildBuyer(),
  ...data
} = {}) => {
  const fakeApi = createFakeApi({ user, ...data });
  const device = await launchDevice({
    credentials: buildCredentials(user),
    httpAdapter: fakeApi.httpAdapter,
  });
  return { device, fakeApi, user };
};
