import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{common,server,dev,bench}/test/**/*.test.ts'],
    globalSetup: ['server/test/support/globalSetup.ts'],
    setupFiles: ['common/test/seedPropertyTests.ts'],
    // Each file has its own database and server, so they can share loaded modules.
    isolate: false,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    // Each worker opens about 20 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
  },
});
