export const listIds = (items) => items.map((item) => item.id);

export const findById = (items, id) => items.find((item) => item.id === id);

export const omitIds = (items, ids) =>
  items.filter((item) => !ids.includes(item.id));

/** Returns the `items` that `otherItems` lacks. */
export const subtractById = (items, otherItems) =>
  omitIds(items, listIds(otherItems));

export const insertAt = (items, index, item) => [
  ...items.slice(0, index),
  item,
  ...items.slice(index),
];
