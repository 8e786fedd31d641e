import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

import sirv from 'sirv';

const DEV_PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../../dev');
const EXPO_ENVIRONMENT = {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1'};

/** Exports the browser preview, serves it and sets `APP_URL`. If `APP_URL` is already set, the tests use that preview instead. */
export default async function servePreview() {
  if (process.env.APP_URL) {
    return;
  }
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'veduta-preview-'));
  await promisify(execFile)('npx', ['expo', 'export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: {...process.env, ...EXPO_ENVIRONMENT},
  });

  const server = createServer(sirv(outputDirectory, {single: true})).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return async function stopPreview() {
    server.close();
    await rm(outputDirectory, {recursive: true});
  };
}
