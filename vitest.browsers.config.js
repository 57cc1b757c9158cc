import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { include: ['e2e/other-browsers/*.test.ts'], testTimeout: 300_000, expect: { poll: { timeout: 60_000 } } },
});
