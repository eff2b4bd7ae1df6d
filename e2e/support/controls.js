// Finds controls as a user does, by role and name.

export const openTab = (page, name) => page.getByRole("tab", { name }).click();

export const pressButton = (page, name) =>
  page.getByRole("button", { name, exact: true }).click();

/** Presses the row or card whose text contains `text`. */
export const pressRow = (page, text) =>
  page.getByRole("button", { name: text }).click();

export const pressRadio = (page, name) =>
  page.getByRole("radio", { name, exact: true }).click();

/** Taps the field first, as a user has to. */
export const fillField = async (page, name, text) => {
  const field = page.getByRole("textbox", { name, exact: true });
  await field.click();
  await field.fill(text);
};

/** Ignores the screens beneath the current one, which stay in the DOM. */
export const getVisibleText = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
