import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{atlas,bench,dev,domain,painter,server}/**/*.test.ts'],
    globalSetup: ['server/testing/dropTemplates.ts'],
    setupFiles: ['test/seedPropertyTests.ts'],
    // Many tests start PostgreSQL connections or Chromium, which are slow on a two-core machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
