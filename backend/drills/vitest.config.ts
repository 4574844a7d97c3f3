import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['backend/drills/*.drill.ts'],
    fileParallelism: false,
    testTimeout: 30 * 60_000,
    hookTimeout: 120_000,
  },
});
