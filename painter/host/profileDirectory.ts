import {mkdtemp, readdir, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const NAME_PREFIX = 'veduta-chromium-';
const REMOVE_OPTIONS = {recursive: true, force: true, maxRetries: 3};

function isRunning(processId: number): boolean {
  try {
    // Signal 0 only tests whether the process exists.
    return process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

async function removeIfOrphaned(name: string): Promise<void> {
  const directory = join(tmpdir(), name);
  const ownerId = parseInt(name.slice(NAME_PREFIX.length), 10);
  // In a container, a restarted worker has the id of the killed one.
  const isOrphaned = ownerId === process.pid ? (await stat(directory)).mtimeMs < performance.timeOrigin : !isRunning(ownerId);
  if (isOrphaned) await removeProfileDirectory(directory);
}

/** Creates a temporary directory for one Chromium, and removes those that killed workers left behind. */
export async function createProfileDirectory(): Promise<string> {
  const names = (await readdir(tmpdir())).filter(name => name.startsWith(NAME_PREFIX));
  // Another user's directory cannot be removed, which must not fail the launch.
  await Promise.allSettled(names.map(removeIfOrphaned));
  return mkdtemp(join(tmpdir(), `${NAME_PREFIX}${process.pid}-`));
}

export function removeProfileDirectory(directory: string): Promise<void> {
  return rm(directory, REMOVE_OPTIONS);
}
