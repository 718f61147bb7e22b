import { defineConfig } from 'vitest/config';

// Pure logic (`*.test.ts`) runs here; components (`*.test.tsx`) run under jest-expo.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: { name: 'mobile', include: ['**/*.test.ts'], testTimeout: 120_000, hookTimeout: 120_000 },
});
