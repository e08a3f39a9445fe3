import { defaultExclude, defineConfig } from 'vitest/config';

// Vitest runs the *.test.ts files in Node. Jest runs the *.test.tsx files under the phone presets.
export default defineConfig({
  test: {
    include: ['{packages,server,src,dev,tests}/**/*.test.ts'],
    exclude: [...defaultExclude, 'tests/operations/**'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
