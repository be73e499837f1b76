import { defineConfig } from "vitest/config";

// These tests need a watch's compiler, so `npm test` leaves them out.
export default defineConfig({
  test: {
    include: ["dev/interoperability/*.test.ts"],
    testTimeout: 30_000,
  },
});
