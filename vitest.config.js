import { defineConfig } from 'vitest/config';
import { TEST_WORKERS } from './scripts/steps.js';

// Loading the product anew for each file would take longer than most files' tests.
export const SHARED_WORKERS = { isolate: false, unstubEnvs: true };

const project = (name, include, options) => ({ test: { name, include: [include], ...SHARED_WORKERS, ...options } });

export default defineConfig({
  test: {
    maxWorkers: TEST_WORKERS,
    projects: [
      project('core', 'core/src/**/*.test.ts', { testTimeout: 60_000 }),
      project('server', 'server/src/**/*.test.ts', { testTimeout: 120_000, hookTimeout: 60_000 }),
      project('e2e', 'e2e/**/*.test.ts', {
        exclude: ['e2e/other-browsers/**'],
        testTimeout: 180_000,
        hookTimeout: 120_000,
        expect: { poll: { timeout: 30_000 } },
      }),
    ],
  },
});
