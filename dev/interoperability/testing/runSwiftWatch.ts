import { exec } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

/** Exchanges files with InteroperabilityTests.swift, which operates the watch. */
export async function runSwiftWatch({ payloads, taps }) {
  const directory = await mkdtemp(join(tmpdir(), "shotstone-exchange-"));
  try {
    await writeFile(join(directory, "input.json"), JSON.stringify({ payloads, taps }));
    const env = { ...process.env, SHOTSTONE_EXCHANGE_DIRECTORY: directory };
    await promisify(exec)("npm run test:swift -- --filter InteroperabilityTests", { env });
    return JSON.parse(await readFile(join(directory, "output.json"), "utf8"));
  } finally {
    await rm(directory, { recursive: true });
  }
}
