import { act, screen, userEvent } from "@testing-library/react-native";

import { receiveEvent } from "../../../dev/fakes/adapters/webSocket";
import {
  buildPartnerData,
  buildPartnerVisit,
} from "../../../dev/fakes/factories/partnership";
import { renderApp } from "../../../dev/jest/renderApp";

const renderPartnerVisit = (partnerVisit) =>
  renderApp({
    route: "PartnerVisit",
    params: { propertyId: partnerVisit.property.id },
    data: buildPartnerData([partnerVisit]),
  });

it("shows the partner's category scores", async () => {
  await renderPartnerVisit(buildPartnerVisit({ scores: { light: 4 } }));

  expect(await screen.findByLabelText("Light, Sam: 4")).toBeOnTheScreen();
});

it("asks the server to reveal hidden scores", async () => {
  const partnerVisit = buildPartnerVisit({ isScoreHidden: true });
  const { fakeApi } = await renderPartnerVisit(partnerVisit);

  await userEvent.press(
    await screen.findByRole("button", { name: "Look anyway" }),
  );

  expect(fakeApi.getRequests("POST /partnership/reveals")).toMatchObject([
    { body: { propertyId: partnerVisit.property.id } },
  ]);
});

it("removes the note when the partner unlinks", async () => {
  const { adapters, fakeApi } = await renderPartnerVisit(
    buildPartnerVisit({ note: "Loved the porch" }),
  );
  await screen.findByText("Loved the porch");
  fakeApi.data.partner = null;

  await act(async () => receiveEvent(adapters, "partnership"));

  expect(
    await screen.findByText("This visit is no longer shared with you."),
  ).toBeOnTheScreen();
});
