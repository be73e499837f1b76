import { randomUUID } from "node:crypto";

import { flattenGameRecords } from "@shotstone/domain";
import { buildGameRecords } from "@shotstone/domain/testing/buildGame";

/** A league is the smallest record that refers to no other. */
export function buildRecord(overrides = {}) {
  return {
    formatVersion: 1,
    id: randomUUID(),
    updatedAt: "2027-01-08T01:00:00.000Z",
    deviceId: "dddddddd-0000-4000-8000-000000000001",
    deleted: false,
    recordType: "league",
    name: "Tuesday Open",
    seasonId: null,
    ...overrides,
  };
}

export function buildRecords(count) {
  return Array.from({ length: count }, () => buildRecord());
}

export function buildNewerVersion(record, changes = {}) {
  const updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
  return { ...record, updatedAt, ...changes };
}

/** Returns the 27 records of a finished game of eight ends, with two shots in each. */
export function buildEightEndGame(details = { opponent: "Team Roy" }) {
  const end = { scorer: "us", points: 1, shots: ["draw in good", "hit out fair"] };
  return flattenGameRecords(buildGameRecords({ ends: Array(8).fill(end), details }));
}
