/** Prints `message` without a stack trace, and ends the process with status 1. */
export const exitWithError = (message) => {
  console.error(message);
  process.exit(1);
};
