import {networkInterfaces} from 'node:os';
import {parseArgs} from 'node:util';

import {z} from 'zod';

import {PAINTER_MODES} from '@veduta/dev/painterMode';
import {checkMetroPort, startMetro} from '@veduta/dev/server/metro';
import {createDatabaseIfMissing, getLocalDatabaseUrl} from '@veduta/dev/server/provision';
import {startDevServer} from '@veduta/dev/server/startDevServer';
import {startTemporaryServer} from '@veduta/dev/server/temporaryServer';
import {runServerProcess} from '@veduta/server/processLifecycle';
import {parseEnvironment, parseSettings} from '@veduta/server/settings';
import type {RunningServer} from '@veduta/server/startServer';
import {StartupError} from '@veduta/server/startupError';

/** Ctrl-C should not wait for a video. The next start refunds the interrupted job. */
const SHUTDOWN_TIMEOUT_SECONDS = '5';

const optionsSchema = z.object({
  app: z.enum(['browser', 'phone']).optional(),
  painter: z.enum(PAINTER_MODES).default('real'),
  storage: z.enum(['persistent', 'temporary']).default('persistent'),
  METRO_PORT: z.coerce.number().int().min(1).max(65_535).default(8081),
});
type Options = z.infer<typeof optionsSchema>;

function parseOptions(): Options {
  const {values} = parseArgs({options: {app: {type: 'string'}, painter: {type: 'string'}, storage: {type: 'string'}}});
  return parseEnvironment(optionsSchema, {...values, METRO_PORT: process.env.METRO_PORT});
}

function findLocalNetworkAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const match = addresses.find(address => address?.family === 'IPv4' && !address.internal);
  if (!match) {
    throw new StartupError("This computer has no local network address. Join the phone's network, or set HOST.");
  }
  return match.address;
}

async function startServer({app, painter: painterMode, storage}: Options): Promise<RunningServer> {
  const host = process.env.HOST || (app === 'phone' ? findLocalNetworkAddress() : undefined);
  const environment = {SHUTDOWN_TIMEOUT_SECONDS, ...process.env, HOST: host, DATABASE_URL: getLocalDatabaseUrl()};
  if (storage === 'temporary') {
    return startTemporaryServer({environment, painterMode});
  }
  await createDatabaseIfMissing(parseSettings(environment).DATABASE_URL);
  return startDevServer({environment, painterMode});
}

await runServerProcess(async () => {
  const options = parseOptions();
  const {app, METRO_PORT: metroPort} = options;
  if (app) {
    await checkMetroPort(metroPort);
  }
  const server = await startServer(options);
  process.stdout.write(`The API is at ${server.url}\n`);
  if (app) {
    await startMetro({target: app, port: metroPort, apiUrl: server.url});
    const destination =
      app === 'browser' ? `http://localhost:${metroPort} in a browser` : `Veduta Dev on a phone, with the bundler address ${new URL(server.url).hostname}:${metroPort}`;
    process.stdout.write(`\nVeduta is ready. Open ${destination}. Press Ctrl-C to stop.\n`);
  }
  return server;
});
