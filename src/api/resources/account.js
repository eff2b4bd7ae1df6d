import { Account, Contact } from "../generated/schemas";

export const createAccountApi = (sendRequest) => ({
  getAccount: ({ signal } = {}) =>
    sendRequest({ url: "/account", signal, schema: Account }),

  updateAccount: (changes) =>
    sendRequest({
      method: "PATCH",
      url: "/account",
      data: changes,
      schema: Account,
    }),

  deleteAccount: () => sendRequest({ method: "DELETE", url: "/account" }),

  getContact: ({ signal }) =>
    sendRequest({ url: "/contact", signal, schema: Contact }),
});
