/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = ({ ios }) => ({
  type: "watch-widget",
  name: "ShotstoneWidget",
  displayName: "Shotstone",
  bundleIdentifier: ".watchkitapp.widget",
  deploymentTarget: "10.0",
  colors: { $accent: "#fbbf24" },
  entitlements: {
    "com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`],
  },
});
