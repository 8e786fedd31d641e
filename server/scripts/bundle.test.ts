import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {afterAll, expect, it} from 'vitest';

import {bundleServer} from '@veduta/server/scripts/bundle';

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'veduta-bundle-'));
afterAll(() => rm(outputDirectory, {recursive: true}));

it('needs the packages that the server imports, and none that the page script already contains', async () => {
  const packageNames = Object.keys(await bundleServer('server/main.ts', outputDirectory));
  expect(packageNames).toEqual(expect.arrayContaining(['fastify', 'sharp', 'playwright-core', '@aws-sdk/client-s3']));
  expect(packageNames).not.toContain('mediabunny');
});

it.each(['dev/painterMode.ts', 'server/testing/testClock.ts'])('fails for a bundle that contains %s', async entryPath => {
  await expect(bundleServer(entryPath, outputDirectory)).rejects.toThrow(`contains dev or test code: ${entryPath}`);
});
