import { expect } from "@playwright/test";

export const getMap = (page) =>
  page.getByRole("region", { name: "Map", exact: true });

export const searchMap = (page, text) =>
  page.getByRole("searchbox", { name: "Address, city or ZIP" }).fill(text);

/** Holds the mouse down at `offset` pixels from the map's center until "Add home here" opens. */
export const longPressMap = async (page, offset = { x: 0, y: 0 }) => {
  const map = getMap(page);
  await expect(map).toHaveAttribute("aria-busy", "false");
  const { width, height } = await map.boundingBox();
  await map.hover({
    position: { x: width / 2 + offset.x, y: height / 2 + offset.y },
  });
  await page.mouse.down();
  await expect(
    page.getByRole("dialog", { name: "Add home here" }),
  ).toBeVisible();
  await page.mouse.up();
};

/** Adds a property at the map's center, and ends on its Property screen. */
export const addPropertyByLongPress = async (page, address) => {
  await longPressMap(page);
  await page.getByRole("textbox", { name: "Address" }).fill(address);
  await page.getByRole("button", { name: `Add ${address}` }).click();
  await expect(page.getByRole("heading", { name: address })).toBeVisible();
};

/** The map must show the pin: open the device with `{ position: property }`. */
export const pressPin = (page, property) =>
  getMap(page).getByRole("button", { name: property.address }).click();

/** Opens the Property screen of an indexed, reviewed or visited `address`. */
export const openPropertyBySearch = async (page, address) => {
  await searchMap(page, address);
  await page
    .getByRole("group", { name: "Search results" })
    .getByText(address, { exact: true })
    .first()
    .click();
};
