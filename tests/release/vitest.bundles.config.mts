import { defineConfig } from 'vitest/config';

// The file's name keeps it out of `npm test`, because it reads the output of `npm run build`.
export default defineConfig({ test: { include: ['tests/release/bundles.check.ts'], testTimeout: 60_000 } });
