import { screen } from "@testing-library/react-native";

import { refuseField, refuseWith } from "../../../dev/fakes/api/responses";
import { buildBuyer, buildGuest } from "../../../dev/fakes/factories/accounts";
import { submitConfirmationCode } from "../../../dev/jest/accountScreens";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const renderConfirmEmail = (handlers) =>
  renderApp({
    user: buildGuest(),
    route: "ConfirmEmail",
    params: {
      details: {
        displayName: "Robin Ellis",
        email: "robin@example.com",
        role: "buyer",
      },
    },
    handlers,
  });

it("accepts a code that is pasted with spaces", async () => {
  const { fakeApi } = await renderConfirmEmail();

  await submitConfirmationCode(" 123 456 ");

  await screen.findByText("Your account is ready.");
  expect(fakeApi.getRequests("POST /auth/upgrade")[0].body.code).toBe("123456");
});

it.each([
  ["code", "code_incorrect", "That code isn't right. Check the latest email."],
  ["password", "password_too_common", "That password is too easy to guess."],
])("explains a refused %s", async (fieldName, errorCode, expectedMessage) => {
  await renderConfirmEmail({
    "POST /auth/upgrade": refuseField(fieldName, errorCode),
  });

  await submitConfirmationCode();

  expect(await screen.findByRole("alert")).toHaveTextContent(expectedMessage);
});

it("resends the code", async () => {
  const { fakeApi } = await renderConfirmEmail();

  await pressButton("Resend code");

  await screen.findByText("A new code is on its way.");
  expect(fakeApi.getRequests("POST /auth/code")[0].body).toEqual({
    email: "robin@example.com",
    purpose: "registration",
  });
});

it("finishes an upgrade whose first response was lost", async () => {
  const { fakeApi } = await renderConfirmEmail({
    "POST /auth/upgrade": refuseWith(409, "already_upgraded"),
  });
  fakeApi.data.user = buildBuyer({
    id: fakeApi.data.user.id,
    displayName: "Robin Ellis",
  });

  await submitConfirmationCode();

  expect(await screen.findByText("Robin Ellis")).toBeOnTheScreen();
});
