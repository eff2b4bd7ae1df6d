import { screen, waitFor } from "@testing-library/react-native";

import { buildPartnerVisit } from "../../../dev/fakes/factories/partnership";
import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";
import { pressButton } from "../../../dev/jest/interactions";
import {
  endPartnership,
  renderPartnerVisit,
} from "../../../dev/jest/partnerScreens";

it("shows the partner's category scores", async () => {
  await renderPartnerVisit(buildPartnerVisit({ scores: { light: 4 } }));

  expect(await screen.findByLabelText("Light, Sam: 4")).toBeOnTheScreen();
});

it("asks the server to reveal hidden scores", async () => {
  const partnerVisit = buildPartnerVisit({ isScoreHidden: true });
  const { fakeApi } = await renderPartnerVisit(partnerVisit);

  await pressButton("Look anyway");

  expect(fakeApi.getRequests("POST /partnership/reveals")).toMatchObject([
    { body: { propertyId: partnerVisit.property.id } },
  ]);
});

it("opens the editor of the user's own unscored visit", async () => {
  const partnerVisit = buildPartnerVisit({ isScoreHidden: true });
  const visits = [buildVisit({ property: partnerVisit.property })];
  await renderPartnerVisit(partnerVisit, { visits });

  await pressButton("Score my visit");

  expect(screen.getByText("Edit visit")).toBeOnTheScreen();
});

it("says that it needs a connection", async () => {
  await renderPartnerVisit(buildPartnerVisit(), { isOnline: false });

  expect(await screen.findByText("No connection")).toBeOnTheScreen();
});

it("removes the note when the partner unlinks", async () => {
  const app = await renderPartnerVisit(
    buildPartnerVisit({ note: "Loved the porch" }),
  );
  await screen.findByText("Loved the porch");

  await endPartnership(app);

  expect(
    await screen.findByText("This visit is no longer shared with you."),
  ).toBeOnTheScreen();
});

it("removes the downloaded photos when the partner unlinks after the screen has closed", async () => {
  const app = await renderPartnerVisit(
    buildPartnerVisit({ photos: [buildPhoto()] }),
  );
  const { paths } = app.adapters.photoFiles;
  await waitFor(() => expect(paths.size).toBe(1));
  await pressButton("Back");

  await endPartnership(app);

  await waitFor(() => expect(paths.size).toBe(0));
});
