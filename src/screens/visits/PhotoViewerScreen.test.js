import { screen, waitFor } from "@testing-library/react-native";

import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";
import {
  pressButton,
  pressRadio,
  pressSwitch,
} from "../../../dev/jest/interactions";
import { renderVisitRoute } from "../../../dev/jest/visitScreens";

const LIVING_PHOTO = buildPhoto({ room: "living" });
const KITCHEN_PHOTO = buildPhoto({ room: "kitchen", caption: "New range" });

/** Opens the viewer at the last of `photos`. */
const renderViewer = (photos) => {
  const visit = buildVisit({ photos });
  return renderVisitRoute("PhotoViewer", visit, {
    params: { visitId: visit.id, photoId: photos.at(-1).id },
  });
};

it("opens from the visit's header with the photo's room and caption", async () => {
  await renderVisitRoute(
    "VisitDetail",
    buildVisit({ photos: [KITCHEN_PHOTO] }),
  );

  await pressButton("Photo 1, Kitchen, New range");

  expect(screen.getByRole("heading", { name: "Kitchen" })).toBeOnTheScreen();
  expect(screen.getByText("New range")).toBeOnTheScreen();
});

it("jumps to the pressed thumbnail", async () => {
  await renderViewer([LIVING_PHOTO, KITCHEN_PHOTO]);

  await pressRadio("Photo 1, Living");

  expect(
    await screen.findByRole("heading", { name: "Living" }),
  ).toBeOnTheScreen();
});

it("saves the photo as the cover and stays on it", async () => {
  const { fakeApi } = await renderViewer([LIVING_PHOTO, KITCHEN_PHOTO]);
  await pressButton("Edit photo");

  await pressSwitch("Use as cover");
  await pressButton("Done");

  await waitFor(() =>
    expect(fakeApi.data.visits[0].coverPhotoId).toBe(KITCHEN_PHOTO.id),
  );
  expect(screen.getByRole("heading", { name: "Kitchen" })).toBeOnTheScreen();
});

it("shows the adjacent photo after a removal", async () => {
  await renderViewer([LIVING_PHOTO, KITCHEN_PHOTO]);
  await pressButton("Edit photo");

  await pressButton("Remove");
  await pressButton("Remove photo");

  expect(await screen.findByText("1 of 1")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Living" })).toBeOnTheScreen();
});
