import { readFileSync } from "node:fs";
import { join } from "node:path";

import plist from "@expo/plist";
import { afterAll, describe, expect, test } from "vitest";

import { runPrebuild } from "./testing/runPrebuild";

const prebuild = await runPrebuild("all", {
  SHOTSTONE_BUNDLE_ID: "ca.club.shotstone",
  SHOTSTONE_APPLE_TEAM_ID: "TEAM123456",
  SHOTSTONE_BUILD_NUMBER: "42",
});

afterAll(prebuild.deleteOutput);

function readGeneratedFile(path) {
  return readFileSync(join(prebuild.appDirectory, path), "utf8");
}

function readPlist(fileName) {
  return plist.parse(readGeneratedFile(`ios/Shotstone/${fileName}`));
}

describe("the generated iOS project", () => {
  test.each([
    ["the bundle id", /PRODUCT_BUNDLE_IDENTIFIER = "?ca\.club\.shotstone"?;/],
    ["the team id", /DEVELOPMENT_TEAM = TEAM123456;/],
    ["iPhone and iPad", /TARGETED_DEVICE_FAMILY = "1,2";/],
  ])("is set up for %s", (_description, buildSetting) => {
    expect(readGeneratedFile("ios/Shotstone.xcodeproj/project.pbxproj")).toMatch(buildSetting);
  });

  test("is entitled to CloudKit and its pushes, and to nothing else", () => {
    expect(readPlist("Shotstone.entitlements")).toEqual({
      "aps-environment": "development",
      "com.apple.developer.icloud-container-identifiers": ["iCloud.ca.club.shotstone"],
      "com.apple.developer.icloud-services": ["CloudKit"],
    });
  });

  test.each([
    ["UIBackgroundModes", ["remote-notification"]],
    ["UIUserInterfaceStyle", "Automatic"],
    ["CFBundleLocalizations", ["en", "fr"]],
    ["CFBundleVersion", "42"],
  ])("sets %s to %j", (key, expectedValue) => {
    expect(readPlist("Info.plist")[key]).toEqual(expectedValue);
  });

  test("asks for no permission", () => {
    expect(readGeneratedFile("ios/Shotstone/Info.plist")).not.toContain("UsageDescription");
  });

  test("declares no tracking and no collected data", () => {
    expect(readPlist("PrivacyInfo.xcprivacy")).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe("the generated Android project", () => {
  const manifest = readGeneratedFile("android/app/src/main/AndroidManifest.xml");

  test.each(["applicationId 'ca.club.shotstone'", "versionCode 42"])("sets %s", (setting) => {
    expect(readGeneratedFile("android/app/build.gradle")).toContain(setting);
  });

  test("asks for no permission beyond network and vibration", () => {
    const permissions = [...manifest.matchAll(/<uses-permission android:name="([^"]+)"[^>]*>/g)]
      .filter(([element]) => !element.includes('tools:node="remove"'))
      .map(([, name]) => name);

    expect(permissions).toEqual(["android.permission.INTERNET", "android.permission.VIBRATE"]);
  });

  test("is excluded from Auto Backup", () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  test("links the Drive authorization module", async () => {
    const parameters = ["resolve", "--platform", "android", "--json"];

    const output = await prebuild.runTool("expo-modules-autolinking", parameters);

    expect(output).toContain("app.shotstone.driveauthorization.DriveAuthorizationModule");
  });
});
