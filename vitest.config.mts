import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server,dev}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each test file has its own connection pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
