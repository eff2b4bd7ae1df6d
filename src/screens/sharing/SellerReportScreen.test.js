import { screen } from "@testing-library/react-native";

import { neverRespond, refuseWith } from "../../../dev/fakes/api/responses";
import { buildAgentAccount } from "../../../dev/fakes/factories/accounts";
import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildAnsweredConcern } from "../../../dev/fakes/factories/reviews";
import {
  buildComparisons,
  buildSellerReport,
} from "../../../dev/fakes/factories/sellerReports";
import { pressButton } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";

const REPORT_ROUTE = "GET /properties/:id/seller-report";

const property = buildProperty({ reviewCount: 2, avgScore: 4.2 });
const report = buildSellerReport({
  property,
  publicRank: { rank: 3, propertyCount: 18 },
  nearbyPropertyCount: 17,
  ...buildComparisons({ score: 4.2, nearbyScore: 3.8, difference: 0.4 }),
  scoreHistory: [
    {
      createdAt: "2026-12-01T12:00:00Z",
      timeFraction: 0,
      reviewScore: 4,
      runningAverage: 4,
    },
    {
      createdAt: "2026-12-20T12:00:00Z",
      timeFraction: 1,
      reviewScore: 4.4,
      runningAverage: 4.2,
    },
  ],
  positives: [{ text: "South-facing living room", reviewCount: 2 }],
  concerns: [buildAnsweredConcern({ answer: "Replaced in 2022." })],
  answeredConcernCount: 1,
});

const renderReport = ({ sellerReport = report, ...options } = {}) =>
  renderApp({
    user: buildAgentAccount(),
    route: "SellerReport",
    params: { propertyId: property.id },
    data: { sellerReport },
    ...options,
  });

it.each([
  "Average score: 4.2, from 2 reviews",
  "Rank nearby: #3, of 18 reviewed",
  "Light: 4.2, nearby 3.8",
  "The average score went from 4.0 to 4.2",
])("describes %p", async (label) => {
  await renderReport();

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it("says how many reviews share a positive", async () => {
  await renderReport();

  expect(await screen.findByText("South-facing living room")).toBeOnTheScreen();
  expect(screen.getByText("2 reviews")).toBeOnTheScreen();
});

it("shows a concern's answer", async () => {
  await renderReport();

  expect(await screen.findByText("Replaced in 2022.")).toBeOnTheScreen();
});

it("explains a comparison that has no nearby homes", async () => {
  await renderReport({
    sellerReport: {
      ...report,
      nearbyPropertyCount: 0,
      ...buildComparisons({ score: 4.2, nearbyScore: null, difference: null }),
    },
  });

  expect(await screen.findByText(/^No other home within/)).toBeOnTheScreen();
});

it("sends a link to the report", async () => {
  const { fakeApi } = await renderReport();

  await pressButton("Share or print");
  await pressButton("Send link");

  expect(fakeApi.getRequests("POST /shares")[0].body).toEqual({
    targetType: "seller_report",
    targetId: property.id,
  });
});

it("explains a report without reviews", async () => {
  await renderReport({ sellerReport: buildSellerReport() });

  expect(await screen.findByText("No reviews yet")).toBeOnTheScreen();
});

it("shows a skeleton while loading", async () => {
  await renderReport({ handlers: { [REPORT_ROUTE]: neverRespond } });

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("offers no sharing once the claim has ended", async () => {
  await renderReport({
    handlers: { [REPORT_ROUTE]: refuseWith(404, "not_found") },
  });

  await screen.findByText("This is no longer available.");

  expect(screen.queryByRole("button", { name: "Share or print" })).toBeNull();
});
