import { renderAsync } from "@testing-library/react-native";

import createApp from "../../App";
import { createCredentialStorage } from "../../src/services/session/credentialStorage";
import { createFakeAdapters } from "../fakes/adapters";
import { createFakeApi } from "../fakes/api";
import fakeComponents from "../fakes/components";
import { buildBuyer, buildCredentials } from "../fakes/factories/accounts";
import { storeVisits } from "../fakes/storeVisits";

const buildNavigationState = ({ tab, route, params }) => {
  const tabsRoute = { name: "Tabs", state: { routes: [{ name: tab }] } };
  return { routes: route ? [tabsRoute, { name: route, params }] : [tabsRoute] };
};

/**
 * Renders the whole app over fakes, signed in as `user` (null shows Welcome), with `route` open
 * above `tab`. `data` fills the fake api, and `handlers` replaces its routes. `beforeLaunch`
 * receives the adapters. `relaunch` renders the app again over the same storage. With a null
 * `tab`, the app chooses its first screen as it does on a phone.
 */
export const renderApp = async ({
  user = buildBuyer(),
  tab = "Account",
  route,
  params,
  data,
  handlers,
  isOnline = true,
  beforeLaunch,
} = {}) => {
  const fakeApi = createFakeApi({ user, ...data });
  fakeApi.setHandlers(handlers);
  const adapters = createFakeAdapters({
    ...fakeComponents,
    httpAdapter: fakeApi.httpAdapter,
  });
  adapters.network.setOnline(isOnline);
  if (user)
    await createCredentialStorage(adapters).saveCredentials(
      buildCredentials(user),
    );
  if (data?.visits) await storeVisits(adapters, user.id, data.visits);
  await beforeLaunch?.(adapters);

  const initialState =
    user && tab ? buildNavigationState({ tab, route, params }) : undefined;
  const launch = () => {
    const App = createApp(adapters);
    return renderAsync(<App initialNavigationState={initialState} />);
  };

  let view = await launch();
  const relaunch = async () => {
    await view.unmountAsync();
    view = await launch();
  };
  return { adapters, fakeApi, relaunch };
};
