import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {existsSync} from 'node:fs';
import {mkdtemp, rm, utimes} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {afterEach, beforeEach, expect, it, onTestFinished, vi} from 'vitest';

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

async function startProfileProcess(directory) {
  const child = spawn(process.execPath, ['--eval', 'setInterval(() => {}, 1000)', '--', `--user-data-dir=${directory}`]);
  onTestFinished(() => void child.kill('SIGKILL'));
  await once(child, 'spawn');
  return child;
}

it('kills a frozen process that uses the profile of a process that has ended', async () => {
  const child = await startProfileProcess(await mkdtemp(join(rootDirectory, `veduta-chromium-${spawnSync('true').pid}-`)));
  child.kill('SIGSTOP');
  const exit = once(child, 'exit');

  await createProfileDirectory();

  expect(await exit).toEqual([null, 'SIGKILL']);
});

it('ignores a directory whose name holds a pattern', async () => {
  const directory = await mkdtemp(join(rootDirectory, `veduta-chromium-${spawnSync('true').pid}-[a]`));

  await createProfileDirectory();

  expect(existsSync(directory)).toBe(true);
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
