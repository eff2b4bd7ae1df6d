import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { neverRespond, refuseWith } from "../../../dev/fakes/api/responses";
import {
  buildProperty,
  buildReviewedProperty,
} from "../../../dev/fakes/factories/properties";
import { buildVisit } from "../../../dev/fakes/factories/visits";
import { pressButton, pressRadio } from "../../../dev/jest/interactions";
import { getMapView, renderMapScreen } from "../../../dev/jest/mapScreen";

const REVIEWED_PROPERTY = buildReviewedProperty();
const SHARED_PROPERTY = buildReviewedProperty({
  address: "1428 Waller St",
  lat: 37.77,
  avgScore: 4.8,
});
const VISITED_PROPERTY = buildProperty({
  address: "612 Clayton St",
  lat: 37.766,
});
const DATA = {
  properties: [REVIEWED_PROPERTY, SHARED_PROPERTY],
  visits: [
    buildVisit({ property: SHARED_PROPERTY, overallOverride: 4 }),
    buildVisit({ property: VISITED_PROPERTY, overallOverride: 4 }),
  ],
};

const SHARED_PIN = "1428 Waller St, your visit 4.0, reviewed 4.8";
const REVIEWED_PIN = "731 Ashbury St, reviewed 4.2";
const VISITED_PIN = "612 Clayton St, your visit 4.0";

const getPinLabels = () =>
  within(getMapView())
    .queryAllByRole("button")
    .map((pin) => pin.props.accessibilityLabel);

const findListedAddresses = async () =>
  (await screen.findAllByText(/^\d+ \w+ St$/)).map(
    (text) => text.props.children,
  );

describe("pins", () => {
  it.each([
    ["All", [SHARED_PIN, REVIEWED_PIN, VISITED_PIN]],
    ["Mine", [SHARED_PIN, VISITED_PIN]],
    ["Reviewed", [SHARED_PIN, REVIEWED_PIN]],
  ])("follow the filter %s", async (name, expectedLabels) => {
    await renderMapScreen({ data: DATA });

    await pressRadio(name);

    expect(getPinLabels()).toEqual(expectedLabels);
  });

  it("show the user's own properties offline", async () => {
    await renderMapScreen({ data: DATA, isOnline: false });

    expect(getPinLabels()).toEqual([SHARED_PIN, VISITED_PIN]);
  });

  it.each([
    ["pending", neverRespond],
    ["refused", refuseWith(429, "throttled")],
  ])("stay while the request after a pan is %s", async (_state, handler) => {
    const { fakeApi } = await renderMapScreen({ data: DATA });
    await screen.findByRole("button", { name: REVIEWED_PIN });
    fakeApi.setHandlers({ "GET /properties": handler });

    fireEvent(getMapView(), "idle", { lat: 37.769, lng: -122.447, zoom: 15.5 });
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(getPinLabels()).toContain(REVIEWED_PIN);
  });

  it("are no longer requested for the area that a pan has left", async () => {
    const { fakeApi } = await renderMapScreen({
      handlers: { "GET /properties": neverRespond },
    });
    const staleRequest = fakeApi
      .getRequests("GET /properties")
      .find(({ signal }) => !signal.aborted);

    fireEvent(getMapView(), "idle", { lat: 37.769, lng: -122.447, zoom: 15.5 });
    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(staleRequest.signal.aborted).toBe(true);
  });

  it("open Property", async () => {
    await renderMapScreen({ data: DATA });

    await pressButton(REVIEWED_PIN);

    expect(
      await screen.findByRole("heading", { name: "731 Ashbury St" }),
    ).toBeOnTheScreen();
  });

  it("list their properties when they overlap", async () => {
    const properties = ["2", "4"].map((unit) =>
      buildReviewedProperty({ unit }),
    );
    await renderMapScreen({ data: { properties } });

    await pressButton("2 homes");

    expect(screen.getByText("731 Ashbury St #4")).toBeOnTheScreen();
  });
});

it("zooms in on a pressed cluster", async () => {
  const clusters = [{ lat: 37.77, lng: -122.44, propertyCount: 1200 }];
  await renderMapScreen({ data: { clusters } });

  await pressButton("1,200 homes");

  expect(getMapView()).toHaveProp("camera", {
    lat: 37.77,
    lng: -122.44,
    zoom: 18,
  });
});

it("shows the nearest property on a card", async () => {
  await renderMapScreen({ data: DATA });

  expect(
    await screen.findByRole("button", { name: "Nearest to you · 120 ft" }),
  ).toHaveTextContent(/731 Ashbury St/);
});

describe("the list", () => {
  it("sorts reviewed and visited properties by distance", async () => {
    await renderMapScreen({ data: DATA });

    await pressButton("Show list");

    expect(await findListedAddresses()).toEqual([
      "731 Ashbury St",
      "1428 Waller St",
      "612 Clayton St",
    ]);
  });

  it("sorts by score", async () => {
    await renderMapScreen({ data: DATA });

    await pressButton("Show list");
    await pressButton("Sort by score");

    expect(await findListedAddresses()).toEqual([
      "1428 Waller St",
      "731 Ashbury St",
      "612 Clayton St",
    ]);
  });

  it("offers to add a property when the nearest one is far away", async () => {
    await renderMapScreen({
      data: { properties: [buildReviewedProperty({ lat: 40 })] },
    });

    await pressButton("Show list");

    expect(await screen.findByText("No homes near here yet")).toBeOnTheScreen();
  });

  it("replaces a map that fails to load", async () => {
    await renderMapScreen({ data: DATA });

    fireEvent(getMapView(), "failure");

    expect(await findListedAddresses()).toHaveLength(3);
    expect(screen.getByText("The map didn't load")).toBeOnTheScreen();
  });
});
