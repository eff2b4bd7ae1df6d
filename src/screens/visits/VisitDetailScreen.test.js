import { screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildVisit } from "../../../dev/fakes/factories/visits";
import { pressButton, pressRadio } from "../../../dev/jest/interactions";
import { renderApp } from "../../../dev/jest/renderApp";
import { renderVisitRoute } from "../../../dev/jest/visitScreens";

const renderDetail = (overrides) =>
  renderVisitRoute("VisitDetail", buildVisit(overrides));

it("shows only the listing attributes that are known", async () => {
  await renderDetail({
    listingAttributes: { price: 1_290_000, squareFeet: 1600 },
  });

  expect(screen.getByText("$806 per sq ft")).toBeOnTheScreen();
  expect(screen.getByLabelText("Sq ft: 1,600")).toBeOnTheScreen();
  expect(screen.queryByText("Beds")).toBeNull();
});

it("offers to score an unscored visit", async () => {
  await renderDetail();

  await pressButton(/Score this home/);

  expect(screen.getByRole("radio", { name: "Layout 4" })).toBeOnTheScreen();
});

it("changes the status in one step", async () => {
  const { fakeApi } = await renderDetail();

  await pressRadio("Offer made");

  await waitFor(() => expect(fakeApi.data.visits[0].status).toBe("offer_made"));
});

it.each([
  ["the address", {}, "731 Ashbury St, San Francisco, CA 94117"],
  ["the position of a home without a city", { city: "" }, "37.7684,-122.4463"],
])(
  "gives directions to %s",
  async (_name, propertyOverrides, expectedDestination) => {
    const { adapters } = await renderDetail({
      property: buildProperty(propertyOverrides),
    });

    await pressButton("Directions");

    expect(adapters.directions.openDirections).toHaveBeenCalledWith(
      expectedDestination,
    );
  },
);

it("opens the listing link", async () => {
  await renderDetail({ listingAttributes: { url: "https://example.com/12" } });

  await pressButton(/Open the listing/);

  expect(Linking.openURL).toHaveBeenCalledWith("https://example.com/12");
});

it("says that two devices' notes were combined", async () => {
  await renderDetail({ notice: "notes_merged" });

  expect(screen.getByText(/both texts were kept/)).toBeOnTheScreen();
});

it("returns to My homes after deleting the visit", async () => {
  await renderDetail();

  await pressButton("Delete");
  await pressButton("Delete visit");

  expect(await screen.findByText("No homes yet")).toBeOnTheScreen();
});

it("says so if the visit no longer exists", async () => {
  await renderApp({
    route: "VisitDetail",
    params: { visitId: buildVisit().id },
  });

  expect(screen.getByText("This visit was deleted.")).toBeOnTheScreen();
});
