import {execFile} from 'node:child_process';
import path from 'node:path';
import {promisify} from 'node:util';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'app');
export const RELEASE_API_URL = 'https://api.veduta.test';

export async function runExpo(projectDirectory: string, expoArguments: string[]) {
  const env = {...process.env, CI: '1', NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: RELEASE_API_URL};
  await promisify(execFile)(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), expoArguments, {cwd: projectDirectory, env, maxBuffer: Infinity});
}
