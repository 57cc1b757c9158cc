import { defineConfig } from 'vitest/config';

/** The server's suite once more, on a PostgreSQL server that it starts itself. */
export default defineConfig({
  test: {
    name: 'server on PostgreSQL',
    include: ['server/src/**/*.test.ts'],
    globalSetup: 'server/src/testing/start-suite-postgres.ts',
    setupFiles: 'server/src/testing/stand-in-on-postgres.ts',
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
