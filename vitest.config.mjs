import {defineConfig} from 'vitest/config';

const SHARED_OPTIONS = {
  setupFiles: ['test/seedPropertyTests.ts'],
  // Many tests start PostgreSQL connections or Chromium, which are slow on a two-core machine.
  testTimeout: 300_000,
  hookTimeout: 300_000,
};

export default defineConfig({
  test: {
    globalSetup: ['server/testing/dropTemplates.ts'],
    projects: [
      {test: {...SHARED_OPTIONS, name: 'backend', include: ['{atlas,bench,dev,domain,server}/**/*.test.ts']}},
      // The painter's tests mock no module, so they can share its hundreds of models instead of loading them for each file.
      {test: {...SHARED_OPTIONS, name: 'painter', include: ['painter/**/*.test.ts'], isolate: false}},
    ],
  },
});
