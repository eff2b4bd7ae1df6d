import { screen } from "@testing-library/react-native";

import { neverRespond } from "../../dev/fakes/api/responses";
import { renderApp } from "../../dev/jest/renderApp";

it("keeps the splash screen while the session is being restored", async () => {
  const { adapters } = await renderApp({
    beforeLaunch: ({ tokenStorage }) =>
      jest.spyOn(tokenStorage, "loadToken").mockImplementation(neverRespond),
  });

  expect(adapters.splashScreen.hide).not.toHaveBeenCalled();
});

it("hides the splash screen once the first screen is known", async () => {
  const { adapters } = await renderApp({ user: null });

  await screen.findByRole("button", { name: "Sign in" });

  expect(adapters.splashScreen.hide).toHaveBeenCalledTimes(1);
});
