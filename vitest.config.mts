import { defineConfig } from 'vitest/config';

// A zone with summer time, so that nothing passes only because the machine is on UTC.
process.env.TZ = 'Europe/Amsterdam';
const setupFiles = 'test/support/seededProperties.ts';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'unit', include: ['test/unit/*.test.ts'], setupFiles, testTimeout: 60_000 } },
      {
        test: {
          name: 'server',
          include: ['test/server/*.test.ts'],
          setupFiles,
          globalSetup: 'test/server/support/globalSetup.ts',
          fileParallelism: false,
          testTimeout: 180_000,
          hookTimeout: 180_000,
          expect: { poll: { timeout: 45_000 } },
        },
      },
      { test: { name: 'release', include: ['test/release/*.test.ts'], testTimeout: 600_000, hookTimeout: 1_800_000 } },
    ],
  },
});
