import {execFile} from 'node:child_process';
import {mkdtemp, readdir, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {promisify} from 'node:util';

const NAME_PREFIX = 'veduta-chromium-';
/** Any user can name a temporary directory, and the name becomes part of a regular expression. */
const NAME_PATTERN = new RegExp(`^${NAME_PREFIX}\\d+-\\w+$`);
const REMOVE_OPTIONS = {recursive: true, force: true, maxRetries: 3};

function isRunning(processId: number): boolean {
  try {
    // Signal 0 only tests whether the process exists.
    return process.kill(processId, 0);
  } catch (error) {
    return (error as NodeJS.ErrnoException).code !== 'ESRCH';
  }
}

/** A frozen Chromium does not exit with its worker. `pkill` fails when no process matches, which is the usual case. */
async function killProfileProcesses(name: string): Promise<void> {
  await Promise.allSettled([promisify(execFile)('pkill', ['-KILL', '-f', `user-data-dir=.*/${name}( |$)`])]);
}

async function removeIfOrphaned(name: string): Promise<void> {
  const directory = join(tmpdir(), name);
  const ownerId = parseInt(name.slice(NAME_PREFIX.length), 10);
  // In a container, a restarted worker has the id of the killed one.
  const isOrphaned = ownerId === process.pid ? (await stat(directory)).mtimeMs < performance.timeOrigin : !isRunning(ownerId);
  if (!isOrphaned) return;
  await killProfileProcesses(name);
  await removeProfileDirectory(directory);
}

/** Creates a temporary directory for one Chromium, and removes the directories and processes that killed workers left behind. */
export async function createProfileDirectory(): Promise<string> {
  const names = (await readdir(tmpdir())).filter(name => NAME_PATTERN.test(name));
  // Another user's directory cannot be removed, which must not fail the launch.
  await Promise.allSettled(names.map(removeIfOrphaned));
  return mkdtemp(join(tmpdir(), `${NAME_PREFIX}${process.pid}-`));
}

export function removeProfileDirectory(directory: string): Promise<void> {
  return rm(directory, REMOVE_OPTIONS);
}
