import { build, stop } from 'esbuild';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { root } from './steps.js';

export async function buildServer() {
  await build({
    entryPoints: {
      cli: join(root, 'server/src/cli/main.ts'),
      'reading-process': join(root, 'server/src/spreadsheets/reading-process.ts'),
      'export-process': join(root, 'server/src/exports/export-process.ts'),
      'side-main': join(root, 'server/src/workload/side-main.ts'),
    },
    outdir: join(root, 'dist'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: ['better-sqlite3-multiple-ciphers', 'pg-native'],
    // The CommonJS packages in the bundle still call require().
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    logLevel: 'warning',
  });
  await rm(join(root, 'dist/languages'), { recursive: true, force: true });
  await cp(join(root, 'languages'), join(root, 'dist/languages'), { recursive: true });
  // `npm start` goes on to serve from this process, and would keep esbuild's own alive.
  await stop();
}
