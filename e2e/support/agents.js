export const searchAgents = (page, text) =>
  page.getByRole("searchbox", { name: "Name or brokerage" }).fill(text);
