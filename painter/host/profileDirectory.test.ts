import {spawnSync} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdtemp, rm, utimes} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {afterEach, beforeEach, expect, it, vi} from 'vitest';

import {createProfileDirectory} from '@veduta/painter/host/profileDirectory';

let rootDirectory;

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'veduta-test-'));
  vi.stubEnv('TMPDIR', rootDirectory);
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(rootDirectory, {recursive: true});
});

it('removes the profile of a process that has ended', async () => {
  const orphan = await mkdtemp(join(rootDirectory, `veduta-chromium-${spawnSync('true').pid}-`));

  await createProfileDirectory();

  expect(existsSync(orphan)).toBe(false);
});

it('removes the profile of an earlier process with the same id', async () => {
  const orphan = await createProfileDirectory();
  await utimes(orphan, 0, 0);

  await createProfileDirectory();

  expect(existsSync(orphan)).toBe(false);
});

it.each([
  ['this', process.pid],
  ['another running', process.ppid],
])('keeps the profile of %s process', async (_owner, processId) => {
  const directory = await mkdtemp(join(rootDirectory, `veduta-chromium-${processId}-`));

  await createProfileDirectory();

  expect(existsSync(directory)).toBe(true);
});
