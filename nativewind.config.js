const path = require("node:path");

module.exports = {
  input: path.join(__dirname, "global.css"),
  configPath: path.join(__dirname, "tailwind.config.js"),
  // NativeWind's default of 14 would shrink the 4-point grid on phones.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
