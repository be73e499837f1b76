import { randomUUID } from "node:crypto";

export const TEST_START_TIME = Date.parse("2027-01-08T01:00:00.000Z");
export const OTHER_DEVICE_ID = "dddddddd-0000-4000-8000-000000000002";

export function createTestContext(overrides = {}) {
  return {
    now: TEST_START_TIME,
    deviceId: "dddddddd-0000-4000-8000-000000000001",
    createId: randomUUID,
    ...overrides,
  };
}
