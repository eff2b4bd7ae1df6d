/** Thrown by a fake route to answer with the server's error body. */
export class Refusal extends Error {
  constructor(status, code, extraFields) {
    super(code);
    this.response = {
      status,
      data: { code, message: code, fieldErrors: {}, ...extraFields },
    };
  }
}

/** Returns a handler that refuses every request. */
export const refuseWith = (status, code, extraFields) => () => {
  throw new Refusal(status, code, extraFields);
};

export const refuseField = (fieldName, code) =>
  refuseWith(400, "validation_error", {
    fieldErrors: { [fieldName]: [{ code, message: code }] },
  });

/** A handler that keeps its request pending, for loading states. */
export const neverRespond = () => new Promise(() => {});

export const buildPage = (results = []) => ({ results, next: null });

export const findById = (items = [], id) => {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new Refusal(404, "not_found");
  return item;
};

export const omitById = (items, id) => items.filter((item) => item.id !== id);
