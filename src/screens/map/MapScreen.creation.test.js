import { fireEvent, screen } from "@testing-library/react-native";

import { refuseField, refuseWith } from "../../../dev/fakes/api/responses";
import { buildGuest } from "../../../dev/fakes/factories/accounts";
import {
  buildGeoResult,
  buildProperty,
  buildReviewedProperty,
} from "../../../dev/fakes/factories/properties";
import { buildVisit } from "../../../dev/fakes/factories/visits";
import { fillField, pressButton } from "../../../dev/jest/interactions";
import { getMapView, renderMapScreen } from "../../../dev/jest/mapScreen";

const POINT = { lat: 37.7687, lng: -122.4465 };

const longPressMap = () => fireEvent(getMapView(), "longPress", POINT);

describe("Add home here", () => {
  it("adds the reverse-geocoded address with the typed unit", async () => {
    await renderMapScreen({ data: { geoResults: [buildGeoResult()] } });

    longPressMap();
    await fillField("Unit", "2B");
    await pressButton("Add 710 Ashbury St #2B");

    expect(
      await screen.findByRole("heading", { name: "710 Ashbury St #2B" }),
    ).toBeOnTheScreen();
  });

  it("offers the nearby addresses", async () => {
    const geoResults = [
      buildGeoResult(),
      buildGeoResult({ address: "712 Ashbury St" }),
    ];
    await renderMapScreen({ data: { geoResults } });

    longPressMap();
    await pressButton("Use 712 Ashbury St, San Francisco");

    expect(screen.getByLabelText("Address")).toHaveDisplayValue(
      "712 Ashbury St",
    );
  });

  it("keeps what was typed before the lookup resolves", async () => {
    let resolveLookup;
    const lookup = new Promise((resolve) => (resolveLookup = resolve));
    await renderMapScreen({ handlers: { "GET /geo/reverse": () => lookup } });
    longPressMap();
    await fillField("Address", "12 Oak St");

    resolveLookup({ results: [buildGeoResult()] });
    await screen.findByText("San Francisco, CA 94117");

    expect(screen.getByLabelText("Address")).toHaveDisplayValue("12 Oak St");
  });

  it("opens the existing property when it is the same one", async () => {
    const properties = [buildReviewedProperty(POINT)];
    await renderMapScreen({
      data: { properties, duplicateProperties: properties },
    });

    longPressMap();
    await screen.findByText("Is this the same home?");
    await pressButton("Yes, open it: 731 Ashbury St");

    expect(
      await screen.findByRole("heading", { name: "731 Ashbury St" }),
    ).toBeOnTheScreen();
  });

  it("shows the server's refusal beside the address", async () => {
    await renderMapScreen({
      handlers: {
        "POST /properties": refuseField("address", "street_required"),
      },
    });

    longPressMap();
    await fillField("Address", "Apt 4");
    await pressButton("Add Apt 4");

    expect(
      await screen.findByText("Add the street's name, as in 710 Ashbury St."),
    ).toBeOnTheScreen();
  });

  it("refuses an address with an emoji", async () => {
    await renderMapScreen();

    longPressMap();
    await fillField("Address", "9 Oak 🏠 St");
    await pressButton("Add 9 Oak 🏠 St");

    expect(screen.getByText("Leave out symbols and emoji.")).toBeOnTheScreen();
  });

  it("tells an offline guest to reconnect", async () => {
    await renderMapScreen({ user: buildGuest(), isOnline: false });

    longPressMap();
    await fillField("Address", "12 Oak St");
    await pressButton("Add 12 Oak St");

    expect(
      await screen.findByText("You're offline — try again when connected."),
    ).toBeOnTheScreen();
  });
});

describe("I'm here", () => {
  const startVisitAt = async (address) => {
    await pressButton("I'm here");
    await fillField("Address", address);
    await pressButton("Start visit");
  };

  it("reaches the visit editor in two taps", async () => {
    await renderMapScreen({ data: { geoResults: [buildGeoResult()] } });

    await pressButton("I'm here");
    await screen.findByDisplayValue("710 Ashbury St");
    await pressButton("Start visit");

    expect(
      await screen.findByRole("button", { name: "Save visit" }),
    ).toBeOnTheScreen();
  });

  it("takes a typed address offline", async () => {
    await renderMapScreen({ isOnline: false });

    await startVisitAt("12 Oak St");

    expect(
      await screen.findByRole("heading", { name: "12 Oak St" }),
    ).toBeOnTheScreen();
  });

  it("proposes the address of a visited unit offline", async () => {
    const property = buildProperty({ ...POINT, unit: "2" });
    await renderMapScreen({
      data: { visits: [buildVisit({ property })] },
      isOnline: false,
    });

    await pressButton("I'm here");

    expect(await screen.findByDisplayValue("731 Ashbury St")).toBeOnTheScreen();
  });

  it("normalizes a typed unit offline", async () => {
    await renderMapScreen({ isOnline: false });

    await pressButton("I'm here");
    await fillField("Address", "12 Oak St");
    await fillField("Unit", "#4b");
    await pressButton("Start visit");

    expect(
      await screen.findByRole("heading", { name: "12 Oak St #4B" }),
    ).toBeOnTheScreen();
  });

  it("gives the server a timeout of 4 seconds", async () => {
    const { fakeApi } = await renderMapScreen();

    await startVisitAt("12 Oak St");

    expect(fakeApi.getRequests("POST /properties")).toMatchObject([
      { timeoutMs: 4000 },
    ]);
  });

  it("opens the editor when the server fails", async () => {
    await renderMapScreen({
      handlers: { "POST /properties": refuseWith(500, "server_error") },
    });

    await startVisitAt("12 Oak St");

    expect(
      await screen.findByRole("button", { name: "Save visit" }),
    ).toBeOnTheScreen();
  });

  it("offers the existing visit to a typed address although the position has drifted", async () => {
    const property = buildProperty({ ...POINT, lat: POINT.lat + 0.0005 });
    await renderMapScreen({
      data: { visits: [buildVisit({ property })] },
      isOnline: false,
    });

    await startVisitAt("731 ashbury st");

    expect(await screen.findByText("Already in My homes")).toBeOnTheScreen();
  });

  it("offers the existing visit offline", async () => {
    const visits = [buildVisit({ property: buildProperty(POINT) })];
    await renderMapScreen({ data: { visits }, isOnline: false });

    await pressButton("I'm here");
    await pressButton("Yes, this one: 731 Ashbury St");

    expect(screen.getByText(/^Continue my .* visit$/)).toBeOnTheScreen();
  });

  it("offers Settings when location is denied", async () => {
    const { adapters } = await renderMapScreen({ isLocationDenied: true });

    await pressButton("I'm here");
    await pressButton("Allow location in Settings");

    expect(adapters.location.openSettings).toHaveBeenCalledTimes(1);
  });
});
