import { act, screen, userEvent } from "@testing-library/react-native";

import { refuseWith } from "../../../dev/fakes/api/responses";
import {
  buildAgentAccount,
  buildGuest,
} from "../../../dev/fakes/factories/accounts";
import { buildListing } from "../../../dev/fakes/factories/listings";
import { buildProperty } from "../../../dev/fakes/factories/properties";
import {
  buildAnsweredConcern,
  buildOwnReview,
} from "../../../dev/fakes/factories/reviews";
import { completeAccountCreation } from "../../../dev/jest/accountScreens";
import { fillField, pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const BODY = "Bright rooms and a plan that works.";
const property = buildProperty();

const renderEditor = (options) =>
  renderApp({ route: "ReviewEditor", params: { property }, ...options });

const fillRequiredFields = async () => {
  await fillField("Your review", BODY);
  for (const option of screen.getAllByLabelText(/^\w+ 4$/))
    await userEvent.press(option);
};

it("publishes the scores, the text and the items that are not blank", async () => {
  const { fakeApi } = await renderEditor();
  await fillRequiredFields();
  await pressButton("Add a concern");
  await fillField("Concern 2", "Old roof");

  await pressButton("Publish review");

  expect(await screen.findByText("Review published")).toBeOnTheScreen();
  expect(fakeApi.getRequests("POST /reviews")[0].body).toEqual({
    id: expect.any(String),
    propertyId: property.id,
    scores: { layout: 4, condition: 4, light: 4, location: 4, value: 4 },
    positives: [],
    concerns: [{ text: "Old roof" }],
    body: BODY,
  });
});

it("says when the server keeps the review hidden", async () => {
  await renderEditor({
    handlers: { "POST /reviews": () => buildOwnReview({ status: "hidden" }) },
  });
  await fillRequiredFields();

  await pressButton("Publish review");

  expect(
    await screen.findByText(/stays hidden until a moderator/),
  ).toBeOnTheScreen();
});

it.each([
  ["Choose a score.", 5],
  ["Write at least 20 characters.", 1],
])("refuses an empty review with %p", async (message, expectedCount) => {
  await renderEditor();

  await pressButton("Publish review");

  expect(await screen.findAllByText(message)).toHaveLength(expectedCount);
});

it("keeps Property open when publishing ends after the editor was closed", async () => {
  const { fakeApi } = await renderApp({
    route: "Property",
    params: { propertyId: property.id },
    data: { properties: [property] },
  });
  const releaseRequest = fakeApi.holdRequests("POST /reviews");
  await pressButton("Write review");
  await fillRequiredFields();
  await pressButton("Publish review");
  await pressButton("Close");

  releaseRequest();
  await screen.findByText("Review published");

  expect(
    screen.getByRole("button", { name: "Write review" }),
  ).toBeOnTheScreen();
});

it("keeps the text when a guest is over the daily limit", async () => {
  await renderEditor({
    user: buildGuest(),
    handlers: { "POST /reviews": refuseWith(429, "guest_review_limit") },
  });
  await fillRequiredFields();

  await pressButton("Publish review");

  expect(
    await screen.findByText(/^Guests can post 3 reviews a day/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Your review")).toHaveDisplayValue(BODY);
});

it("returns a guest over the limit to the draft after the upgrade", async () => {
  await renderEditor({
    user: buildGuest(),
    handlers: { "POST /reviews": refuseWith(429, "guest_review_limit") },
  });
  await fillRequiredFields();
  await pressButton("Publish review");

  await pressButton("Create account");
  await completeAccountCreation();

  expect(await screen.findByLabelText("Your review")).toHaveDisplayValue(BODY);
});

it("opens the user's review from Edit review on Property", async () => {
  const review = buildOwnReview({ property, body: BODY });
  await renderApp({
    route: "Property",
    params: { propertyId: property.id },
    data: { reviews: [review] },
  });

  await pressButton("Edit review");

  expect(await screen.findByLabelText("Your review")).toHaveDisplayValue(BODY);
});

it("fails at once when offline", async () => {
  await renderEditor({ isOnline: false });
  await fillRequiredFields();

  await pressButton("Publish review");

  expect(
    await screen.findByText("You're offline — try again when connected."),
  ).toBeOnTheScreen();
});

it("resends the same draft and id after a restart", async () => {
  const { fakeApi, relaunch } = await renderEditor({
    handlers: { "POST /reviews": refuseWith(429, "throttled") },
  });
  await fillRequiredFields();
  await pressButton("Publish review");

  await relaunch();
  await pressButton("Publish review");

  const [firstRequest, secondRequest] = fakeApi.getRequests("POST /reviews");
  expect(secondRequest.body).toEqual(firstRequest.body);
});

it("forgets a discarded draft", async () => {
  const { relaunch } = await renderEditor();
  await fillField("Your review", BODY);

  await pressButton("Discard draft");
  await pressButton("Discard");
  await relaunch();

  expect(await screen.findByLabelText("Your review")).toHaveDisplayValue("");
});

it("reminds an agent of MLS rules only once", async () => {
  const { relaunch } = await renderEditor({ user: buildAgentAccount() });
  await screen.findByText("Check your MLS rules first");
  await act(() => jest.runOnlyPendingTimersAsync());

  await relaunch();
  await screen.findByLabelText("Your review");

  expect(screen.queryByText("Check your MLS rules first")).toBeNull();
});

it("tells the listing agent that they cannot review the home", async () => {
  await renderEditor({
    user: buildAgentAccount(),
    data: { listings: [buildListing({ property })] },
  });

  expect(await screen.findByText("This is your listing")).toBeOnTheScreen();
});

describe("for a home that the user has reviewed", () => {
  const renderOwnReview = (overrides) =>
    renderEditor({
      data: { reviews: [buildOwnReview({ property, ...overrides })] },
    });

  it("saves that review without a removed positive", async () => {
    const { fakeApi } = await renderOwnReview({
      positives: ["Garden", "Light"],
    });

    await pressButton("Remove positive 1");
    await pressButton("Save changes");

    expect(await screen.findByText("Review updated")).toBeOnTheScreen();
    expect(fakeApi.data.reviews).toMatchObject([{ positives: ["Light"] }]);
  });

  it("shows an answered concern without an input", async () => {
    await renderOwnReview({
      concerns: [buildAnsweredConcern({ text: "Old roof" })],
    });

    expect(await screen.findByText("Old roof")).toBeOnTheScreen();
    expect(screen.queryByDisplayValue("Old roof")).toBeNull();
  });

  it("saves no draft until something changes", async () => {
    await renderOwnReview();
    await screen.findByLabelText("Your review");

    await act(() => jest.runOnlyPendingTimersAsync());

    expect(screen.queryByText("Draft saved on this phone")).toBeNull();
  });
});
