import { expect } from "@playwright/test";

import { fillField, openTab, pressButton, pressRadio } from "./controls";
import { createProperty } from "./properties";
import { createVisit } from "./visits";

/** Creates a property at `address` and a visit to it, which goes last unless it has scores. */
export const createVisitAt = async (credentials, address, overrides) =>
  createVisit(
    credentials,
    await createProperty(credentials, { address }),
    overrides,
  );

export const getVisitRow = (page, address) =>
  page.getByRole("button", { name: new RegExp(`^\\d+ ${address}`) });

/** Returns the rows of My homes. Each row's name starts with its rank. */
export const getVisitRows = (page) => getVisitRow(page, "\\d+");

export const openVisit = async (page, address) => {
  await openTab(page, "My homes");
  await getVisitRow(page, address).click();
};

/** Goes from the map to the editor of a new visit to `address`, at the phone's position. */
export const startVisit = async (page, address) => {
  await page.getByRole("button", { name: /I.m here/ }).click();
  await fillField(page, "Address", address);
  await pressButton(page, "Start visit");
};

/** Presses the scores in `scoresByLabel`, as in `{ Layout: 4 }`. */
export const selectScores = async (page, scoresByLabel) => {
  for (const [label, score] of Object.entries(scoresByLabel))
    await pressRadio(page, `${label} ${score}`);
};

export const takePhotos = async (page, photoCount) => {
  for (let count = 0; count < photoCount; count += 1)
    await pressButton(page, "Take photo");
};

/** Saves the open editor, and ends on the visit's detail screen. */
export const saveVisit = async (page) => {
  await pressButton(page, "Save visit");
  await expect(page.getByRole("button", { name: "Edit visit" })).toBeVisible();
};

/** Drags the row of `address` by its handle up onto the row of `targetAddress`, without releasing. */
export const dragVisitRow = async (page, address, targetAddress) => {
  const handle = page.getByRole("button", {
    name: `Move or delete ${address}`,
  });
  await handle.hover();
  const { x } = await handle.boundingBox();
  const target = await getVisitRow(page, targetAddress).boundingBox();
  await page.mouse.down();
  await expect(handle.locator("..")).not.toHaveCSS("box-shadow", "none");
  await page.mouse.move(x, target.y + target.height / 4, { steps: 20 });
  await expect
    .poll(async () => (await handle.boundingBox()).y)
    .toBeLessThan(target.y + target.height / 2);
};
