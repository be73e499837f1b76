import { writeFileSync } from "node:fs";

import {
  PBXBuildFile,
  PBXNativeTarget,
  XCLocalSwiftPackageReference,
  XCSwiftPackageProductDependency,
  XcodeProject,
} from "@bacons/xcode";
import { build as serializeProject } from "@bacons/xcode/json";
import { type ConfigPlugin, IOSConfig, withFinalizedMod } from "expo/config-plugins";

// Relative to the generated apps/mobile/ios.
const PACKAGE_PATH = "../../../packages/swift-core";
const PRODUCT_NAME = "ShotstoneCore";

function linkPackage(project: XcodeProject): void {
  const { props } = project.rootObject;
  // A prebuild that reuses the ios directory finds the package already linked.
  if (props.packageReferences?.length) return;

  const packageReference = XCLocalSwiftPackageReference.create(project, {
    relativePath: PACKAGE_PATH,
  });
  props.packageReferences = [packageReference];

  const watchTargets = props.targets
    .filter(PBXNativeTarget.is)
    .filter((target) => target.getDefaultBuildSetting("SDKROOT") === "watchos");
  for (const target of watchTargets) {
    const product = XCSwiftPackageProductDependency.create(project, { productName: PRODUCT_NAME });
    target.props.packageProductDependencies = [product];
    const buildFile = project.createModel({ isa: PBXBuildFile.isa, productRef: product });
    target.getFrameworksBuildPhase().props.files.push(buildFile);
  }
}

/** Links packages/swift-core into the watchOS targets, after @bacons/apple-targets creates them. */
const withWatchCore: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    "ios",
    (modConfig) => {
      const projectPath = IOSConfig.Paths.getPBXProjectPath(modConfig.modRequest.projectRoot);
      const project = XcodeProject.open(projectPath);
      linkPackage(project);
      writeFileSync(projectPath, serializeProject(project.toJSON()));
      return modConfig;
    },
  ]);

export default withWatchCore;
