import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Each worker holds up to 10 of PostgreSQL's default 100 connections.
    maxWorkers: Math.min(3, availableParallelism()),
    projects: [
      { test: { name: 'core', include: ['core/test/**/*.test.ts'], isolate: false } },
      {
        test: {
          name: 'server',
          include: ['server/test/**/*.test.ts'],
          globalSetup: 'server/test/support/create-template-database.ts',
          // Files are isolated by their databases, so they can share loaded modules.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
