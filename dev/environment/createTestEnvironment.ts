import { randomUUID } from "node:crypto";

import type { AppServices, TextFile } from "@shotstone/mobile/src/services/appServices";
import type { KeyValueStorage } from "@shotstone/sync";

import { createFakeClock, type FakeClock } from "../fakeClock";
import { openSqlJsDatabase } from "../sqlJsDatabase";
import { createDevEnvironment, type DevEnvironment } from "./createDevEnvironment";
import type { ScenarioName } from "./scenarios";

type SharedFile = TextFile | { fileName: string; uri: string };

type TestEnvironment = DevEnvironment & {
  services: Omit<AppServices, "DatePicker">;
  clock: FakeClock;
  /** What the app has passed to the share sheet. */
  sharedFiles: SharedFile[];
};

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

/** Seeds a scenario in Node, on in-memory SQLite and a fake clock. */
export async function createTestEnvironment(scenarioName: ScenarioName): Promise<TestEnvironment> {
  const clock = createFakeClock();
  const environment = await createDevEnvironment({
    scenarioName,
    seedTime: clock.getTime(),
    phoneDatabase: await openSqlJsDatabase(),
    watchDatabase: await openSqlJsDatabase(),
    keyValueStorage: createMemoryStorage(),
    clock,
    createId: randomUUID,
  });

  const sharedFiles: SharedFile[] = [];
  async function recordSharedFile(file: SharedFile): Promise<void> {
    sharedFiles.push(file);
  }
  const services = {
    ...environment.phone,
    purchases: environment.purchases,
    captureImage: async () => "file:///cache/capture.png",
    shareSheet: { shareImage: recordSharedFile, shareTextFile: recordSharedFile },
    filePicker: { pickFile: async () => null },
  };
  return { ...environment, services, clock, sharedFiles };
}
