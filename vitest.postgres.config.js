import { defineConfig } from 'vitest/config';
import { TEST_WORKERS } from './scripts/steps.js';
import { SHARED_WORKERS } from './vitest.config.js';

/** The server's suite once more, on a PostgreSQL server that it starts itself. */
export default defineConfig({
  test: {
    name: 'server on PostgreSQL',
    include: ['server/src/**/*.test.ts'],
    globalSetup: 'server/src/testing/start-suite-postgres.ts',
    setupFiles: 'server/src/testing/stand-in-on-postgres.ts',
    ...SHARED_WORKERS,
    maxWorkers: TEST_WORKERS,
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
