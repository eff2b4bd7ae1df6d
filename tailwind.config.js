const tokens = require("./src/constants/designTokens.json");

module.exports = {
  content: { relative: true, files: ["./App.js", "./src/**/*.js"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: tokens.colors,
    fontSize: tokens.fontSize,
    borderRadius: tokens.borderRadius,
    extend: { spacing: tokens.spacing },
  },
};
