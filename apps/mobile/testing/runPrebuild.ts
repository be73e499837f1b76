import { execFile } from "node:child_process";
import { cp, mkdir, mkdtemp, realpath, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

const REPOSITORY_DIRECTORY = join(import.meta.dirname, "../../..");
const PREBUILD_INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "modules",
  "plugins",
  "targets",
];

/** Runs `expo prebuild` in a temporary copy of the app, because it also edits its own inputs. */
export async function runPrebuild(platform, variables) {
  const rootDirectory = await realpath(await mkdtemp(join(tmpdir(), "shotstone-prebuild-")));
  const appDirectory = join(rootDirectory, "apps/mobile");
  await mkdir(appDirectory, { recursive: true });
  for (const name of ["node_modules", "packages"]) {
    await symlink(join(REPOSITORY_DIRECTORY, name), join(rootDirectory, name));
  }
  for (const name of PREBUILD_INPUTS) {
    const sourcePath = join(REPOSITORY_DIRECTORY, "apps/mobile", name);
    await cp(sourcePath, join(appDirectory, name), { recursive: true });
  }

  async function runTool(name, parameters) {
    const toolPath = join(REPOSITORY_DIRECTORY, "node_modules/.bin", name);
    const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...variables };
    const { stdout } = await promisify(execFile)(toolPath, parameters, { cwd: appDirectory, env });
    return stdout;
  }
  await runTool("expo", ["prebuild", "--no-install", "--platform", platform]);

  return { appDirectory, runTool, deleteOutput: () => rm(rootDirectory, { recursive: true }) };
}
