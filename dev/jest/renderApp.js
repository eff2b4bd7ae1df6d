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
 * Builds the whole app over fakes, signed in as `user` (null shows Welcome), with `route` open
 * above `tab`. `data` fills the fake api, and `handlers` replaces its routes. `beforeLaunch`
 * receives the adapters. With a null `tab`, the app chooses its first screen as it does on a phone.
 */
export const prepareApp = async ({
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

  const createAppElement = (destination = { tab, route, params }) => {
    const App = createApp(adapters);
    const initialState =
      user && destination.tab ? buildNavigationState(destination) : undefined;
    return <App initialNavigationState={initialState} />;
  };
  return { adapters, fakeApi, createAppElement };
};

/**
 * Renders the app of `prepareApp(options)`. `relaunch` renders it again over the same storage,
 * optionally at another `{ tab, route, params }`.
 */
export const renderApp = async (options) => {
  const { adapters, fakeApi, createAppElement } = await prepareApp(options);

  let view = await renderAsync(createAppElement());
  const relaunch = async (destination) => {
    await view.unmountAsync();
    view = await renderAsync(createAppElement(destination));
  };
  return { adapters, fakeApi, relaunch };
};
