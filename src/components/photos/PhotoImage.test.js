import { screen, waitFor } from "@testing-library/react-native";
import { Image } from "expo-image";

import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";
import { renderApp } from "../../../dev/jest/renderApp";

const photo = buildPhoto();
const visit = buildVisit({ photos: [photo] });

const removeFullSizeFile = ({ photoFiles }) =>
  photoFiles.removeFile(
    [...photoFiles.paths].find((path) => path.endsWith(".full.jpg")),
  );

const renderPhoto = (options) =>
  renderApp({
    route: "VisitDetail",
    params: { visitId: visit.id },
    data: { visits: [visit] },
    ...options,
  });

const getImageUri = () => screen.UNSAFE_getByType(Image).props.source.uri;

it("shows this phone's own file without a download", async () => {
  const { fakeApi } = await renderPhoto();

  expect(getImageUri()).toContain(`${photo.id}.full.jpg`);
  expect(fakeApi.getRequests("GET /photos/:id")).toEqual([]);
});

it("downloads a photo that this phone lacks", async () => {
  await renderPhoto({ beforeLaunch: removeFullSizeFile });

  await waitFor(() => expect(getImageUri()).toContain(`${photo.id}.full.jpg`));
});

it("shows the thumbnail while the full photo cannot be downloaded", async () => {
  await renderPhoto({ beforeLaunch: removeFullSizeFile, isOnline: false });

  expect(getImageUri()).toContain(`${photo.id}.thumbnail.jpg`);
});
