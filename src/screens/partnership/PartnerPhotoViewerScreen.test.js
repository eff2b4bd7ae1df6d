import { screen } from "@testing-library/react-native";

import { buildPartnerVisit } from "../../../dev/fakes/factories/partnership";
import { buildPhoto } from "../../../dev/fakes/factories/visits";
import { pressButton } from "../../../dev/jest/interactions";
import {
  endPartnership,
  renderPartnerVisit,
} from "../../../dev/jest/partnerScreens";

const renderViewer = async () => {
  const photos = [buildPhoto({ room: "kitchen", caption: "New range" })];
  const app = await renderPartnerVisit(buildPartnerVisit({ photos }));
  await pressButton("Photo 1, Kitchen, New range");
  return app;
};

it("shows the partner's caption", async () => {
  await renderViewer();

  expect(screen.getByText("New range")).toBeOnTheScreen();
});

it("does not offer to edit the photo", async () => {
  await renderViewer();

  expect(screen.queryByRole("button", { name: "Edit photo" })).toBeNull();
});

it("removes the photo when the partner unlinks", async () => {
  const app = await renderViewer();

  await endPartnership(app);

  expect(
    await screen.findByText("This photo is no longer shared with you."),
  ).toBeOnTheScreen();
});
