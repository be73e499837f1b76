import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const bundleId = process.env.SHOTSTONE_BUNDLE_ID || "app.shotstone";
const buildNumber = process.env.SHOTSTONE_BUILD_NUMBER || "1";

// The `scoreboard` and `background` colours of src/theme/tokens.ts.
const ICON_BACKGROUND = "#1c1917";
const LIGHT_BACKGROUND = "#f5f5f4";
const DARK_BACKGROUND = "#0c0a09";

// The required-reason APIs that React Native and the Expo modules call.
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"],
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "3B52.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1"],
};

const config: ExpoConfig = {
  name: "Shotstone",
  slug: "shotstone",
  version,
  platforms: ["ios", "android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: bundleId,
    appleTeamId: process.env.SHOTSTONE_APPLE_TEAM_ID,
    buildNumber,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: {
      // Xcode replaces this with "production" when it signs for distribution.
      "aps-environment": "development",
      "com.apple.developer.icloud-container-identifiers": [`iCloud.${bundleId}`],
      "com.apple.developer.icloud-services": ["CloudKit"],
    },
    infoPlist: { UIBackgroundModes: ["remote-notification"] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: bundleId,
    versionCode: Number(buildNumber),
    // Auto Backup would upload the database while sync is off.
    allowBackup: false,
    permissions: ["android.permission.INTERNET", "android.permission.VIBRATE"],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
      backgroundColor: ICON_BACKGROUND,
    },
  },
  plugins: [
    "@bacons/apple-targets",
    "./plugins/withWatchCore",
    ["expo-localization", { supportedLocales: ["en", "fr"] }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
  ],
};

export default config;
