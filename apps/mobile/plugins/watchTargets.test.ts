import { existsSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { PBXFileReference, XcodeProject } from "@bacons/xcode";
import plist from "@expo/plist";
import { afterAll, describe, expect, test } from "vitest";

import { runPrebuild } from "../testing/runPrebuild";

const prebuild = await runPrebuild("ios", {
  SHOTSTONE_BUNDLE_ID: "ca.club.shotstone",
  SHOTSTONE_APPLE_TEAM_ID: "TEAM123456",
});
const project = XcodeProject.open(resolveProjectPath("Shotstone.xcodeproj/project.pbxproj"));

afterAll(prebuild.deleteOutput);

function resolveProjectPath(...segments) {
  return join(prebuild.appDirectory, "ios", ...segments);
}

function getTarget(name) {
  return project.rootObject.props.targets.find((target) => target.props.name === name);
}

function readPlist(targetName, buildSetting) {
  const path = resolveProjectPath(getTarget(targetName).getDefaultBuildSetting(buildSetting));
  return plist.parse(readFileSync(path, "utf8"));
}

describe.each([
  {
    name: "ShotstoneWatch",
    bundleId: "ca.club.shotstone.watchkitapp",
    hostName: "Shotstone",
    mainFile: "ShotstoneWatchApp.swift",
  },
  {
    name: "ShotstoneWidget",
    bundleId: "ca.club.shotstone.watchkitapp.widget",
    hostName: "ShotstoneWatch",
    mainFile: "LiveScoreWidget.swift",
  },
])("$name", ({ name, bundleId, hostName, mainFile }) => {
  test("builds for watchOS 10 with the team and bundle id from the environment", () => {
    expect(getTarget(name).getDefaultConfiguration().props.buildSettings).toMatchObject({
      SDKROOT: "watchos",
      WATCHOS_DEPLOYMENT_TARGET: "10.0",
      DEVELOPMENT_TEAM: "TEAM123456",
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
    });
  });

  test(`is embedded in ${hostName}`, () => {
    const embeddedIds = getTarget(hostName)
      .props.buildPhases.filter((phase) => phase.isa === "PBXCopyFilesBuildPhase")
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.uuid));

    expect(embeddedIds).toEqual([getTarget(name).props.productReference.uuid]);
  });

  test("links the Swift core", () => {
    const { files } = getTarget(name).getFrameworksBuildPhase().props;

    const products = files.flatMap((file) => file.props.productRef?.props.productName ?? []);
    expect(products).toEqual(["ShotstoneCore"]);
  });

  test("compiles the directory that has its entry point", () => {
    const [sourceGroup] = getTarget(name).props.fileSystemSynchronizedGroups;
    const parentGroup = sourceGroup.getReferrers().find(({ isa }) => isa === "PBXGroup");

    const path = resolveProjectPath(parentGroup.props.path, sourceGroup.props.path, mainFile);
    expect(readFileSync(path, "utf8")).toContain("@main");
  });

  test("is entitled to the App Group", () => {
    expect(readPlist(name, "CODE_SIGN_ENTITLEMENTS")).toMatchObject({
      "com.apple.security.application-groups": ["group.ca.club.shotstone"],
    });
  });
});

test.each(["Shotstone", "ShotstoneWatch"])("%s is entitled to the iCloud container", (name) => {
  expect(readPlist(name, "CODE_SIGN_ENTITLEMENTS")).toMatchObject({
    "com.apple.developer.icloud-container-identifiers": ["iCloud.ca.club.shotstone"],
    "com.apple.developer.icloud-services": ["CloudKit"],
  });
});

test("the watch app names the phone app as its companion and runs without it", () => {
  const { buildSettings } = getTarget("ShotstoneWatch").getDefaultConfiguration().props;

  expect(buildSettings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe("ca.club.shotstone");
  expect(readPlist("ShotstoneWatch", "INFOPLIST_FILE").WKRunsIndependentlyOfCompanionApp).toBe(
    true,
  );
});

test("the watch app has an icon", () => {
  const iconSetPath = resolveProjectPath("../targets/watch/Assets.xcassets/AppIcon.appiconset");
  const { images } = JSON.parse(readFileSync(join(iconSetPath, "Contents.json"), "utf8"));

  expect(images).toMatchObject([{ platform: "watchos", size: "1024x1024" }]);
  expect(existsSync(join(iconSetPath, images[0].filename))).toBe(true);
});

test("every source file that the project names exists", () => {
  const sourcePaths = [...project.values()]
    .filter((object) => PBXFileReference.is(object) && object.props.sourceTree === "<group>")
    .map((reference) => reference.getRealPath());

  expect(sourcePaths).toContain(resolveProjectPath("Shotstone/AppDelegate.swift"));
  expect(sourcePaths.filter((path) => !existsSync(path))).toEqual([]);
});

test("the package reference leads to the Swift core", () => {
  const [reference] = project.rootObject.props.packageReferences;

  const manifestPath = resolveProjectPath(reference.props.relativePath, "Package.swift");
  expect(readFileSync(manifestPath, "utf8")).toContain('.library(name: "ShotstoneCore"');
});

test("the phone links its two modules and the core's CloudKit store as pods", async () => {
  const parameters = ["resolve", "--platform", "apple", "--json"];
  const { modules } = JSON.parse(await prebuild.runTool("expo-modules-autolinking", parameters));

  const podNames = modules
    .flatMap((module) => module.pods)
    .filter(({ podName, podspecDir }) => existsSync(join(podspecDir, `${podName}.podspec`)))
    .map(({ podName }) => podName);
  expect(podNames).toEqual(
    expect.arrayContaining(["ShotstoneCloud", "ShotstoneCloudKit", "ShotstoneStoreKit"]),
  );
});
