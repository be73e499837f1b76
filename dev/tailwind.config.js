const path = require("node:path");

const appConfig = require("../apps/mobile/tailwind.config");

/** @type {import("tailwindcss").Config} */
module.exports = {
  ...appConfig,
  content: [
    ...appConfig.content,
    path.join(__dirname, "**/*.tsx"),
    `!${path.join(__dirname, "node_modules/**")}`,
  ],
};
