import type {FastifyInstance} from 'fastify';

import type {Settings} from '@veduta/server/settings';
import {StartupError} from '@veduta/server/startupError';

/** Opens the port that two settings name and returns the server's URL, or throws a `StartupError` with the fix. */
export async function startListening(
  server: Pick<FastifyInstance, 'ready' | 'listen'>,
  settings: Settings,
  hostSetting: 'HOST' | 'METRICS_HOST',
  portSetting: 'PORT' | 'METRICS_PORT',
): Promise<string> {
  const {[hostSetting]: host, [portSetting]: port} = settings;
  await server.ready();
  try {
    return await server.listen({host, port});
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    const message =
      code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that uses it, or set ${portSetting} to a free port.`
        : `Cannot listen on ${host}:${port} (${code}). Check ${hostSetting} and ${portSetting}.`;
    throw new StartupError(message, {cause: error});
  }
}
