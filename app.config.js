/** Adds one check to app.json: a release must not send tokens and notes in plain text. */
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (process.env.NODE_ENV === "production" && !/^https:\/\/./.test(apiUrl)) {
    throw new Error(
      `A release build requires an https:// EXPO_PUBLIC_API_URL, but it is "${apiUrl}".`,
    );
  }
  return config;
};
