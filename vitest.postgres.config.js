import { defineConfig } from 'vitest/config';
import { TEST_WORKERS } from './scripts/steps.js';

/** The server's suite once more, on a PostgreSQL server that it starts itself. */
export default defineConfig({
  test: {
    name: 'server on PostgreSQL',
    include: ['server/src/**/*.test.ts'],
    globalSetup: 'server/src/testing/start-suite-postgres.ts',
    setupFiles: 'server/src/testing/stand-in-on-postgres.ts',
    maxWorkers: TEST_WORKERS,
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
