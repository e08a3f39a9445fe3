import { defineConfig } from 'vitest/config';

// These tests run the production bundle against MySQL, MariaDB, Redis and SeaweedFS processes that they start.
export default defineConfig({
  test: {
    include: ['tests/operations/*.test.ts'],
    fileParallelism: false,
    testTimeout: 300_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 120_000 } },
  },
});
