import { screen, userEvent } from "@testing-library/react-native";

import { refuseWith } from "../../../dev/fakes/api/responses";
import { buildAgentAccount } from "../../../dev/fakes/factories/accounts";
import { buildSentRequest } from "../../../dev/fakes/factories/opinionRequests";
import { buildProperty } from "../../../dev/fakes/factories/properties";
import { fillField } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const property = buildProperty();

const renderAskAgent = (options) =>
  renderApp({ route: "AskAgent", params: { property: property }, ...options });

const getSendButton = () =>
  screen.getByRole("button", { name: "Send question" });

const sendQuestion = async (question) => {
  await fillField("Your question", question);
  await userEvent.press(getSendButton());
};

it("sends the question to any available agent by default", async () => {
  const { fakeApi } = await renderAskAgent();

  await sendQuestion("How old is the roof?");

  expect(fakeApi.getRequests("POST /requests")[0].body).toEqual({
    propertyId: property.id,
    agentId: null,
    question: "How old is the roof?",
  });
});

it("leads a buyer to Requests", async () => {
  await renderAskAgent();

  await sendQuestion("How old is the roof?");

  expect(
    await screen.findByRole("heading", { name: "Requests" }),
  ).toBeOnTheScreen();
});

it("leads an agent to their own questions in Inbox", async () => {
  await renderAskAgent({ user: buildAgentAccount() });

  await sendQuestion("How old is the roof?");

  expect(
    await screen.findByRole("button", { name: /How old is the roof/ }),
  ).toBeOnTheScreen();
});

it("requires a question", async () => {
  await renderAskAgent();

  await sendQuestion("  ");

  expect(
    await screen.findByText("Write your question first."),
  ).toBeOnTheScreen();
});

it.each([
  ["No agents are available here yet", { hasAvailableAgent: false }],
  [
    "You already asked about this home",
    { openRequestId: buildSentRequest().id },
  ],
])("says %p before sending", async (expectedText, requestOptions) => {
  await renderAskAgent({ data: { requestOptions } });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

it("shows a refusal as a plain message", async () => {
  await renderAskAgent({
    handlers: { "POST /requests": refuseWith(409, "agent_unavailable") },
  });

  await sendQuestion("How old is the roof?");

  expect(
    await screen.findByText("That agent isn't available now. Choose another."),
  ).toBeOnTheScreen();
});

it("keeps an unsent question after a restart", async () => {
  const { relaunch } = await renderAskAgent({ isOnline: false });
  await sendQuestion("How old is the roof?");

  await relaunch();

  expect(screen.getByLabelText("Your question")).toHaveDisplayValue(
    "How old is the roof?",
  );
});
