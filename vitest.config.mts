import { configDefaults, defineConfig } from "vitest/config";

// Vitest runs *.test.ts. Components (*.test.tsx) need React Native and run under jest-expo.
export default defineConfig({
  test: {
    include: ["{apps/mobile,packages,dev}/**/*.test.ts"],
    exclude: [...configDefaults.exclude, "dev/interoperability/**"],
    // A zone with daylight saving, west of UTC, where an evening game starts on the next UTC date.
    env: { TZ: "America/Toronto" },
    testTimeout: 30_000,
  },
});
