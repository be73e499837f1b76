import { defineConfig } from "vitest/config";

// These tests need a watch's compiler, so `npm test` leaves them out.
export default defineConfig({
  test: {
    include: ["dev/interoperability/*.test.ts"],
    // The hook may have to compile the watch's core.
    hookTimeout: 15 * 60_000,
  },
});
