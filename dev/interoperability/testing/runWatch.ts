import { exec } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

/**
 * `command` reads input.json from SHOTSTONE_EXCHANGE_DIRECTORY. A new watch pulls `payloads`, opens
 * Settings and taps the buttons titled `taps`. It then writes output.json: the `homeRows` and
 * `settingsRows` that it showed after the pull, and the `payloads` that it uploaded.
 */
export async function runWatch(command, { payloads, taps }) {
  const directory = await mkdtemp(join(tmpdir(), "shotstone-exchange-"));
  try {
    await writeFile(join(directory, "input.json"), JSON.stringify({ payloads, taps }));
    const env = { ...process.env, SHOTSTONE_EXCHANGE_DIRECTORY: directory };
    await promisify(exec)(command, { env });
    return JSON.parse(await readFile(join(directory, "output.json"), "utf8"));
  } finally {
    await rm(directory, { recursive: true });
  }
}
