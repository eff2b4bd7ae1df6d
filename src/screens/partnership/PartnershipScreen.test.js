import { screen, userEvent } from "@testing-library/react-native";

import { refuseField } from "../../../dev/fakes/api/responses";
import { buildPartnerData } from "../../../dev/fakes/factories/partnership";
import { renderApp } from "../../../dev/jest/renderApp";

const pressButton = async (name) =>
  userEvent.press(await screen.findByRole("button", { name }));

const enterCode = async () => {
  await pressButton("Enter a code");
  await userEvent.paste(screen.getByLabelText("Invitation code"), "K7MP-X3QA");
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

it("names the inviter before anything is accepted", async () => {
  const { fakeApi } = await renderApp({ route: "Partnership" });

  await enterCode();

  expect(await screen.findByText("Link with Sam Okafor?")).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /partnership/invitation/accept")).toEqual(
    [],
  );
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
