import { buildProperty } from "../fakes/factories/properties";

import { renderApp } from "./renderApp";

/** Opens the editor of a new visit to 731 Ashbury St, above My homes. */
export const renderNewVisit = (options) => {
  const property = buildProperty();
  return renderApp({
    tab: "VisitList",
    route: "VisitEditor",
    params: { property },
    data: { properties: [property] },
    ...options,
  });
};

/** Opens `route` for the saved `visit`, above My homes. */
export const renderVisitRoute = (route, visit, options) =>
  renderApp({
    tab: "VisitList",
    route,
    params: { visitId: visit.id },
    data: { visits: [visit], properties: [visit.property] },
    ...options,
  });

/** Makes every later write of a user's data fail, as on a full disk. */
export const failStorageWrites = ({ keyValueStorage }) =>
  jest.spyOn(keyValueStorage, "setItem").mockImplementation(async (key) => {
    if (key.startsWith("users/")) throw new Error(`No space for ${key}.`);
  });
