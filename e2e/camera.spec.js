import { expect } from "@playwright/test";

import { createBuyer } from "./support/accounts";
import {
  fillField,
  getVisibleText,
  pressButton,
  pressRadio,
} from "./support/controls";
import { test } from "./support/device";
import { createUniquePosition } from "./support/properties";
import { listVisits, uploadPhoto } from "./support/visits";
import {
  createVisitAt,
  openVisit,
  saveVisit,
  selectScores,
  startVisit,
  takePhotos,
} from "./support/visitScreens";

const startTapCounter = async (page) => {
  const counter = { tapCount: 0 };
  await page.exposeFunction("countTap", () => (counter.tapCount += 1));
  await page.evaluate(() =>
    window.addEventListener("pointerdown", () => window.countTap(), {
      capture: true,
    }),
  );
  return counter;
};

test("a first visit with ten photos, five scores and a note takes 22 taps, within the limit of 24", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  const page = await openDevice(buyer, { position: createUniquePosition() });
  const counter = await startTapCounter(page);

  await startVisit(page, "12 Juniper St");
  await pressButton(page, "Walkthrough");
  await takePhotos(page, 10);
  await pressButton(page, "Done");
  await selectScores(page, {
    Layout: 4,
    Condition: 3,
    Light: 5,
    Location: 4,
    Value: 4,
  });
  await fillField(page, "Notes", "Morning sun in the kitchen.");
  await saveVisit(page);
  await expect(getVisibleText(page, "Synced")).toBeVisible();

  const [visit] = await listVisits(buyer);
  expect(visit).toMatchObject({
    note: "Morning sun in the kitchen.",
    computedScore: 4,
  });
  expect(visit.photos).toHaveLength(10);
  expect(counter.tapCount).toBe(22);
});

test("walkthrough photos sync with the room that was selected", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  const page = await openDevice(buyer, { position: createUniquePosition() });
  await startVisit(page, "12 Juniper St");
  await pressButton(page, "Walkthrough");

  await pressRadio(page, "Kitchen");
  await takePhotos(page, 2);
  await pressRadio(page, "Bedroom");
  await takePhotos(page, 1);
  await pressButton(page, "Done");
  await saveVisit(page);

  await expect
    .poll(() => listVisits(buyer))
    .toMatchObject([
      {
        photos: [{ room: "kitchen" }, { room: "kitchen" }, { room: "bedroom" }],
      },
    ]);
});

test("edits to an uploaded photo's details sync", async ({ openDevice }) => {
  const buyer = await createBuyer();
  const visit = await createVisitAt(buyer, "10 Alder St");
  await uploadPhoto(buyer, visit, { room: "exterior" });
  const photo = await uploadPhoto(buyer, visit, { room: "living" });
  const page = await openDevice(buyer);
  await openVisit(page, "10 Alder St");
  await pressButton(page, "Edit visit");

  await pressButton(page, "Photo 2, Living");
  await pressRadio(page, "Dining");
  await fillField(page, "Caption", "Seats eight");
  await page.getByRole("switch", { name: "Use as cover" }).click();
  await pressButton(page, "Done");
  await saveVisit(page);

  await expect
    .poll(() => listVisits(buyer))
    .toMatchObject([
      {
        coverPhotoId: photo.id,
        photos: [
          { room: "exterior" },
          { room: "dining", caption: "Seats eight" },
        ],
      },
    ]);
});
