import { randomUUID } from "node:crypto";

import type { Clock } from "@shotstone/domain";
import {
  createLocalStore,
  type LocalStore,
} from "@shotstone/mobile/src/repositories/store/localStore";

import { createFakeClock } from "./fakeClock";
import { openSqlJsDatabase } from "./sqlJsDatabase";

/** Opens an empty installation in Node, for tests and tools. */
export async function openMemoryStore(clock: Clock = createFakeClock()): Promise<LocalStore> {
  return createLocalStore({ database: await openSqlJsDatabase(), clock, createId: randomUUID });
}
