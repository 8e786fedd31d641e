import type {Api} from '@veduta/server/http/api';
import type {Settings} from '@veduta/server/settings';
import {StartupError} from '@veduta/server/startupError';

/** Opens the port and returns the server's URL, or throws a `StartupError` with the fix. */
export async function startListening(api: Api, {HOST, PORT}: Settings): Promise<string> {
  await api.ready();
  try {
    return await api.listen({host: HOST, port: PORT});
  } catch (error) {
    const {code} = error as NodeJS.ErrnoException;
    const message =
      code === 'EADDRINUSE'
        ? `Port ${PORT} is in use. Stop the program that uses it, or set PORT to a free port.`
        : `Cannot listen on ${HOST}:${PORT} (${code}). Check HOST and PORT.`;
    throw new StartupError(message, {cause: error});
  }
}
