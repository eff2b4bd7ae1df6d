// Runs the app's sync code against the real server, with faults injected between the two.
module.exports = {
  rootDir: "../..",
  roots: ["<rootDir>/dev/faults"],
  globalSetup: "<rootDir>/dev/faults/support/globalSetup.mjs",
  globalTeardown: "<rootDir>/dev/faults/support/globalTeardown.mjs",
  // Back-off timers then fire only when a test advances them.
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ["nextTick", "queueMicrotask", "setImmediate"],
  },
  // Restoring a backup affects the whole database.
  maxWorkers: 1,
  testTimeout: 120_000,
};
