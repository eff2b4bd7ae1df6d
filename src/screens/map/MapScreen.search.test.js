import { act, screen, userEvent } from "@testing-library/react-native";

import { neverRespond } from "../../../dev/fakes/api/responses";
import {
  buildGeoResult,
  buildProperty,
  buildReviewedProperty,
} from "../../../dev/fakes/factories/properties";
import { buildVisit } from "../../../dev/fakes/factories/visits";
import { pressButton } from "../../../dev/jest/interactions";
import { getMapView, renderMapScreen } from "../../../dev/jest/mapScreen";

const CITY_RESULT = buildGeoResult({
  resultType: "city",
  address: "",
  city: "Lawrence",
  region: "KS",
  postcode: "",
  lat: 38.97,
  lng: -95.24,
});

const searchFor = async (text) => {
  await userEvent.paste(screen.getByLabelText("Address, city or ZIP"), text);
  await act(() => jest.advanceTimersByTimeAsync(200));
};

it("opens the property at a chosen address", async () => {
  await renderMapScreen({ data: { geoResults: [buildGeoResult()] } });

  await searchFor("710 ashb");
  await userEvent.press(await screen.findByText("710 Ashbury St"));

  expect(
    await screen.findByRole("heading", { name: "710 Ashbury St" }),
  ).toBeOnTheScreen();
});

it("marks the chosen address on the map", async () => {
  await renderMapScreen({ data: { geoResults: [buildGeoResult()] } });
  await searchFor("710 ashb");
  await userEvent.press(await screen.findByText("710 Ashbury St"));

  await pressButton("Back");

  expect(screen.getByLabelText("710 Ashbury St")).toBeOnTheScreen();
});

it("does not offer to add an address that is listed", async () => {
  await renderMapScreen({ data: { geoResults: [buildGeoResult()] } });

  await searchFor("710 ashbury");
  await screen.findByText("710 Ashbury St");

  expect(screen.queryByText("Add “710 ashbury”")).toBeNull();
});

it("offers the reviewed units of a chosen building", async () => {
  const unit = buildReviewedProperty({ address: "710 Ashbury St", unit: "4" });
  await renderMapScreen({
    data: { geoResults: [buildGeoResult()], duplicateProperties: [unit] },
  });

  await searchFor("710 ashb");
  await userEvent.press(await screen.findByText("710 Ashbury St"));

  expect(
    await screen.findByRole("button", {
      name: "Yes, open it: 710 Ashbury St #4",
    }),
  ).toBeOnTheScreen();
});

it("keeps the results while the next search is pending", async () => {
  const { fakeApi } = await renderMapScreen({
    data: { geoResults: [buildGeoResult()] },
  });
  await searchFor("710 ash");
  await screen.findByText("710 Ashbury St");
  fakeApi.setHandlers({ "GET /geo/search": neverRespond });

  await searchFor("710 ashb");

  expect(screen.getByText("710 Ashbury St")).toBeOnTheScreen();
});

it("cancels the request for text that has since changed", async () => {
  const { fakeApi } = await renderMapScreen({
    handlers: { "GET /geo/search": neverRespond },
  });

  await searchFor("710 ash");
  await searchFor("710 ashb");

  const requests = fakeApi.getRequests("GET /geo/search");
  expect(requests.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it("finds the user's own properties offline", async () => {
  const visits = ["87 Delmar St", "55 Downey St"].map((address) =>
    buildVisit({ property: buildProperty({ address }) }),
  );
  await renderMapScreen({ data: { visits }, isOnline: false });

  await searchFor("delm");

  expect(screen.getByText(/^\d+ \w+ St$/)).toHaveTextContent("87 Delmar St");
});

it("lets the user position an address that the index lacks", async () => {
  const { fakeApi } = await renderMapScreen({
    data: { geoResults: [CITY_RESULT] },
  });

  await searchFor("12 Oak St, Lawrence");
  await screen.findByText("Lawrence, KS");
  await userEvent.press(screen.getByText("Add “12 Oak St, Lawrence”"));
  await pressButton("Add home here");
  await pressButton("Add 12 Oak St, Lawrence");

  expect(fakeApi.getRequests("POST /properties")).toMatchObject([
    { body: { address: "12 Oak St, Lawrence", lat: 38.97, lng: -95.24 } },
  ]);
});

describe("with location denied", () => {
  it("starts on the whole country", async () => {
    await renderMapScreen({ isLocationDenied: true });

    expect(getMapView()).toHaveProp("camera", {
      lat: 38.5,
      lng: -96,
      zoom: 2.1,
    });
  });

  it("starts at the last search after a restart", async () => {
    const { relaunch } = await renderMapScreen({
      data: { geoResults: [CITY_RESULT] },
      isLocationDenied: true,
    });
    await searchFor("lawrence");
    await userEvent.press(await screen.findByText("Lawrence, KS"));
    await act(() => jest.runOnlyPendingTimersAsync());

    await relaunch();

    expect(getMapView()).toHaveProp("camera", {
      lat: 38.97,
      lng: -95.24,
      zoom: 12,
    });
  });
});
