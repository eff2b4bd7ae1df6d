import { screen } from "@testing-library/react-native";

import { refuseField } from "../../../dev/fakes/api/responses";
import { buildPartnerData } from "../../../dev/fakes/factories/partnership";
import { fillField, pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const enterCode = async () => {
  await pressButton("Enter a code");
  await fillField("Invitation code", "K7MP-X3QA");
  await pressButton("Continue");
};

it("tells the inviter what a partner will see", async () => {
  await renderApp({ route: "Partnership" });

  expect(
    await screen.findByText(/address, date, notes, photos, scores/),
  ).toBeOnTheScreen();
});

it("shows the code of a new invitation", async () => {
  await renderApp({ route: "Partnership" });

  await pressButton("Invite");

  expect(await screen.findByText("K7MP-X3QA")).toBeOnTheScreen();
});

it.each([
  ["Copy", "copyText"],
  ["Send", "shareText"],
])("passes the code from %p to %s", async (buttonName, adapterMethod) => {
  const { adapters } = await renderApp({ route: "Partnership" });
  await pressButton("Invite");

  await pressButton(buttonName);

  expect(adapters.textSharing[adapterMethod]).toHaveBeenCalledWith(
    expect.stringContaining("K7MP-X3QA"),
  );
});

it("names the inviter before anything is accepted", async () => {
  const { fakeApi } = await renderApp({ route: "Partnership" });

  await enterCode();

  expect(await screen.findByText("Link with Sam Okafor?")).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /partnership/invitation/accept")).toEqual(
    [],
  );
});

it("links the buyers once the invitation is accepted", async () => {
  await renderApp({ route: "Partnership" });
  await enterCode();

  await pressButton("Accept and link");

  expect(await screen.findByText("You and Sam Okafor")).toBeOnTheScreen();
});

it("shows a wrong code beside the field", async () => {
  await renderApp({
    route: "Partnership",
    handlers: {
      "POST /partnership/invitation/preview": refuseField(
        "code",
        "invitation_invalid",
      ),
    },
  });

  await enterCode();

  expect(await screen.findByText(/wrong, used or expired/)).toBeOnTheScreen();
});

it("unlinks after confirmation", async () => {
  await renderApp({ route: "Partnership", data: buildPartnerData() });

  await pressButton("Unlink");
  await pressButton("Yes, unlink");

  expect(await screen.findByText("Choose a home together")).toBeOnTheScreen();
});
