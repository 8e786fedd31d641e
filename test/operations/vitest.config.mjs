import {defineConfig} from 'vitest/config';

const HOUR_MS = 3_600_000;

// These checks run the built server as real processes or build the app for release, so they are too slow for `npm test`.
export default defineConfig({
  test: {include: ['test/operations/*.check.ts'], fileParallelism: false, testTimeout: 2 * HOUR_MS, hookTimeout: HOUR_MS, reporters: ['verbose']},
});
