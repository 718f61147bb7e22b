import { defineConfig } from 'vitest/config';

export default defineConfig({
  // Generous: the first test server of a run builds the database that the others copy.
  test: { testTimeout: 120_000, hookTimeout: 120_000, maxWorkers: 2 },
});
