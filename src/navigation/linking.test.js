import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildReview } from "../../dev/fakes/factories/reviews";
import { pressButton } from "../../dev/jest/interactions";
import { renderApp } from "../../dev/jest/renderApp";

const review = buildReview();
const data = { reviews: [review] };
const REVIEW_URL = `porchnote://reviews/${review.id}`;

const launchWithUrl = (url, options) => {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return renderApp({ tab: null, data, ...options });
};

const receiveUrl = (url) => {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(async () => listener({ url }));
};

it.each([
  ["properties", "GET /properties/:id"],
  ["reviews", "GET /reviews/:id"],
  ["agents", "GET /agents/:id"],
])("loads the target of a link to %s", async (segment, expectedRoute) => {
  const { fakeApi } = await renderApp({ data });

  await receiveUrl(`porchnote://${segment}/${review.id}`);

  expect(fakeApi.getRequests(expectedRoute)[0].params.id).toBe(review.id);
});

it("goes back to the tabs from the link that launched the app", async () => {
  await launchWithUrl(REVIEW_URL);
  await screen.findByText(review.body);

  await pressButton("Back");

  expect(await screen.findByRole("tab", { name: "Map" })).toBeSelected();
});

it("holds the launch link until a session starts", async () => {
  await launchWithUrl(REVIEW_URL, { user: null });

  await pressButton("Continue as guest");

  expect(await screen.findByText(review.body)).toBeOnTheScreen();
});

it("holds a link that arrives on Welcome until a session starts", async () => {
  await renderApp({ user: null, data });
  await receiveUrl(REVIEW_URL);

  await pressButton("Continue as guest");

  expect(await screen.findByText(review.body)).toBeOnTheScreen();
});

it("ignores a link whose id is not a UUID", async () => {
  await renderApp({ tab: "Account" });

  await receiveUrl("porchnote://reviews/..%2Faccount");

  expect(screen.getByRole("tab", { name: "Account" })).toBeSelected();
});
