/** Returns the login of a person in dev/seed/accounts.py, as in `getDemoLogin("alex")`. */
export const getDemoLogin = (firstName) => ({
  email: `${firstName}@example.com`,
  password: "open-house-demo",
});
