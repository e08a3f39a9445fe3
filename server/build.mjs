import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// The domain workspace is TypeScript source, so it is bundled. The other dependencies load from node_modules.
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/main.ts', 'src/admin.ts', 'src/spreadsheets/workbookWorker.mjs'],
  entryNames: '[name]',
  outdir: 'dist',
  outExtension: { '.js': '.mjs' },
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@dosseh/domain'),
  logLevel: 'info',
});
