import { expect } from "@playwright/test";

import { createBuyer } from "./support/accounts";
import { getVisibleText, openTab, pressButton } from "./support/controls";
import { test, updateDeviceSettings } from "./support/device";
import { createUniquePosition } from "./support/properties";
import { listVisits } from "./support/visits";
import {
  createVisitAt,
  dragVisitRow,
  getVisitRows,
  openVisit,
  saveVisit,
  selectScores,
  startVisit,
} from "./support/visitScreens";

/** Returns a JPEG of one color, as a file for Playwright's file chooser. */
const generatePhoto = async (page, size) => {
  const dataUrl = await page.evaluate(({ width, height }) => {
    const canvas = Object.assign(document.createElement("canvas"), {
      width,
      height,
    });
    const context = canvas.getContext("2d");
    context.fillStyle = "tan";
    context.fillRect(0, 0, width, height);
    return canvas.toDataURL("image/jpeg");
  }, size);
  return {
    name: "room.jpg",
    mimeType: "image/jpeg",
    buffer: Buffer.from(dataUrl.split(",")[1], "base64"),
  };
};

const addLibraryPhotos = async (page, files) => {
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Add photo");
  await pressButton(page, "Choose from library");
  await (await fileChooser).setFiles(files);
  await expect(getVisibleText(page, `${files.length} of 30`)).toBeVisible();
};

const getHeaderImage = (page, name) =>
  page.getByRole("button", { name, exact: true }).locator("img").first();

test("a first visit scored 4, 3, 5, none and 4 ranks first with 4.0", async ({
  openDevice,
}) => {
  const page = await openDevice(await createBuyer(), {
    position: createUniquePosition(),
  });
  await startVisit(page, "12 Juniper St");

  await selectScores(page, { Layout: 4, Condition: 3, Light: 5, Value: 4 });
  await expect(
    page.getByRole("button", { name: "4.0 Set my own overall" }),
  ).toBeVisible();
  await saveVisit(page);
  await pressButton(page, "Back");
  await openTab(page, "My homes");

  await expect(getVisitRows(page)).toHaveAccessibleName(
    /^1 12 Juniper St .* 4\.0$/,
  );
});

test("a visit dragged to the top stays there after a restart", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  await createVisitAt(buyer, "10 Alder St");
  await createVisitAt(buyer, "20 Birch St");
  await createVisitAt(buyer, "30 Cedar St");
  const page = await openDevice(buyer);
  await openTab(page, "My homes");

  await dragVisitRow(page, "30 Cedar St", "10 Alder St");
  await page.mouse.up();
  await expect(getVisitRows(page).first()).toHaveAccessibleName(
    /^1 30 Cedar St/,
  );
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.reload();
  await openTab(page, "My homes");

  await expect(getVisitRows(page)).toContainText([
    "30 Cedar St",
    "10 Alder St",
    "20 Birch St",
  ]);
});

test("photos saved offline reach a second device after reconnecting", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  const page = await openDevice(buyer, {
    position: createUniquePosition(),
    isOffline: true,
  });
  await startVisit(page, "12 Juniper St");
  await addLibraryPhotos(page, [
    await generatePhoto(page, { width: 4000, height: 3000 }),
    await generatePhoto(page, { width: 3000, height: 4000 }),
  ]);
  await saveVisit(page);
  await expect(getVisibleText(page, "Only on this phone")).toBeVisible();

  await updateDeviceSettings(page, { isOffline: false });
  await expect(getVisibleText(page, "Synced")).toBeVisible();
  const secondPage = await openDevice(buyer);
  await openVisit(secondPage, "12 Juniper St");

  await expect(getHeaderImage(secondPage, "Photo 1")).toHaveJSProperty(
    "naturalWidth",
    1600,
  );
  await expect(getHeaderImage(secondPage, "Photo 2")).toHaveJSProperty(
    "naturalHeight",
    1600,
  );
});

test("with the camera denied, Add photo opens the library with a note", async ({
  openDevice,
}) => {
  const page = await openDevice(await createBuyer(), {
    position: createUniquePosition(),
    isCameraDenied: true,
  });
  await startVisit(page, "12 Juniper St");
  const fileChooser = page.waitForEvent("filechooser");

  await pressButton(page, "Add photo");

  // In the preview, only the library accepts several files.
  expect((await fileChooser).isMultiple()).toBe(true);
  await expect(
    page.getByText("Choose photos from your library instead"),
  ).toBeVisible();
});

test("a row deleted from My homes is deleted on the server", async ({
  openDevice,
}) => {
  const buyer = await createBuyer();
  await createVisitAt(buyer, "10 Alder St");
  const keptVisit = await createVisitAt(buyer, "20 Birch St");
  const page = await openDevice(buyer);
  await openTab(page, "My homes");

  await pressButton(page, "Move or delete 10 Alder St");
  await pressButton(page, "Delete");
  await pressButton(page, "Delete visit");

  await expect
    .poll(() => listVisits(buyer))
    .toMatchObject([{ id: keptVisit.id, rank: 1 }]);
});
