import { act, screen } from "@testing-library/react-native";
import { measureRenders } from "reassure";

import { buildProperty } from "../../../dev/fakes/factories/properties";
import { buildPhoto, buildVisit } from "../../../dev/fakes/factories/visits";
import { fillField, pressRadio } from "../../../dev/jest/interactions";
import { prepareApp } from "../../../dev/jest/renderApp";
import Typography from "../../components/display/Typography";
import PhotoImage from "../../components/photos/PhotoImage";

// All text and photos pass through these two, so their calls show which parts of a screen rendered.
jest.mock("../../components/display/Typography", () =>
  jest.fn(jest.requireActual("../../components/display/Typography").default),
);
jest.mock("../../components/photos/PhotoImage", () =>
  jest.fn(jest.requireActual("../../components/photos/PhotoImage").default),
);

const runPendingTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Runs `arrange` and `interact` under Reassure, and returns what `interact` rendered. */
const measureInteraction = async (app, { arrange, interact }) => {
  await measureRenders(app.createAppElement(), {
    runs: 1,
    warmupRuns: 0,
    scenario: async () => {
      await runPendingTimers();
      await arrange();
      await runPendingTimers();
      jest.clearAllMocks();
      await interact();
      await runPendingTimers();
    },
  });
  return {
    texts: Typography.mock.calls.map(([{ children }]) => children),
    photoCount: PhotoImage.mock.calls.length,
  };
};

const prepareEditor = () => {
  const visit = buildVisit({ photos: [buildPhoto(), buildPhoto()] });
  return prepareApp({
    route: "VisitEditor",
    params: { visitId: visit.id },
    data: { visits: [visit] },
  });
};

it("renders no text or photo for a keystroke in the note", async () => {
  const rendered = await measureInteraction(await prepareEditor(), {
    arrange: () => fillField("Notes", "Su"),
    interact: () => fillField("Notes", "Sun"),
  });

  expect(rendered).toEqual({ texts: [], photoCount: 0 });
});

it("renders only its row and the overall score for a score tap", async () => {
  const rendered = await measureInteraction(await prepareEditor(), {
    arrange: () => pressRadio("Layout 4"),
    interact: () => pressRadio("Light 5"),
  });

  expect(rendered).toEqual({
    texts: ["Light", 1, 2, 3, 4, 5, "4.5", "Set my own overall"],
    photoCount: 0,
  });
});

it("renders one row of 300 when a photo finishes uploading", async () => {
  const uploadingVisit = buildVisit({
    property: buildProperty({ address: "87 Delmar St" }),
    scores: { light: 4 },
    listingAttributes: { price: 899_000 },
    photos: [buildPhoto(), buildPhoto()],
    syncState: "local",
  });
  const visits = [
    uploadingVisit,
    ...Array.from({ length: 299 }, () => buildVisit()),
  ];
  const app = await prepareApp({
    tab: "VisitList",
    data: { visits, properties: [uploadingVisit.property] },
  });
  const releaseNextUpload = app.fakeApi.holdRequests("POST /photos");

  const rendered = await measureInteraction(app, {
    arrange: () => screen.findByText("Uploading 1 of 2"),
    interact: releaseNextUpload,
  });

  expect(rendered).toEqual({
    texts: [1, "87 Delmar St", "$899K", "Uploading 2 of 2", "4.0"],
    photoCount: 1,
  });
});
