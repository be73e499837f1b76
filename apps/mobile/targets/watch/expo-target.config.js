/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = ({ ios }) => ({
  type: "watch",
  name: "ShotstoneWatch",
  displayName: "Shotstone",
  // AppIdentifiers.swift removes this suffix to find the App Group and the iCloud container.
  bundleIdentifier: ".watchkitapp",
  deploymentTarget: "10.0",
  icon: "../../assets/icon.png",
  colors: { $accent: "#fbbf24" },
  entitlements: {
    "com.apple.security.application-groups": [`group.${ios.bundleIdentifier}`],
    "com.apple.developer.icloud-container-identifiers": [`iCloud.${ios.bundleIdentifier}`],
    "com.apple.developer.icloud-services": ["CloudKit"],
  },
});
