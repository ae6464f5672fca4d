import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,dev,bench}/**/*.test.ts'],
    globalSetup: './test/globalSetup.ts',
    // Each file has its own database and server, so workers can share imported modules between files.
    isolate: false,
    // More workers could exceed PostgreSQL's default of 100 connections.
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
