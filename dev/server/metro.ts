import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createRequire} from 'node:module';
import {createServer} from 'node:net';
import path from 'node:path';
import {setTimeout} from 'node:timers/promises';

import {StartupError} from '@veduta/server/startupError';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const EXPO_PROJECT_DIRECTORY = path.dirname(import.meta.dirname);
const READINESS_POLL_INTERVAL_MS = 250;

const TARGET_ARGUMENTS = {browser: ['--web', '--localhost'], phone: ['--dev-client']};
/** Unless it is headless, Expo downloads React Native DevTools and advertises itself on the network. */
const EXPO_ENVIRONMENT = {BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1'};

interface MetroOptions {
  target: keyof typeof TARGET_ARGUMENTS;
  port: number;
  /** The API's address as the app reaches it. Metro advertises itself under the same host name. */
  apiUrl: string;
}

/** Expo would ask for another port, which it cannot do without a terminal. */
export async function checkMetroPort(port: number): Promise<void> {
  const probe = createServer().listen(port);
  try {
    await once(probe, 'listening');
  } catch (error) {
    throw new StartupError(`Port ${port} is in use. Stop the program that uses it, or set METRO_PORT to a free port.`, {cause: error});
  }
  await once(probe.close(), 'close');
}

async function isMetroReady(port: number): Promise<boolean> {
  const response = await fetch(`http://localhost:${port}/status`).catch(() => null);
  return response?.ok === true;
}

/** Starts Expo's bundler for the dev entry of the app, and waits until it answers. When either process ends, the other stops too. */
export async function startMetro({target, port, apiUrl}: MetroOptions): Promise<void> {
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(port), ...TARGET_ARGUMENTS[target]], {
    cwd: EXPO_PROJECT_DIRECTORY,
    env: {...process.env, ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: new URL(apiUrl).hostname},
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.on('exit', () => metro.kill());

  while (!(await isMetroReady(port))) {
    if (metro.exitCode !== null || metro.signalCode !== null) {
      throw new StartupError('Expo stopped before it was ready. Its output above has the cause.');
    }
    await setTimeout(READINESS_POLL_INTERVAL_MS);
  }
  metro.on('exit', () => process.kill(process.pid, 'SIGINT'));
}
