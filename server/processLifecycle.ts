import {ChromiumNotFoundError} from '@veduta/painter/host/findChromium';
import type {RunningServer} from '@veduta/server/startServer';
import {StartupError} from '@veduta/server/startupError';

const STOP_SIGNALS = ['SIGTERM', 'SIGINT', 'SIGHUP'] as const;

/** The listeners stay, because npm repeats a Ctrl-C to its child, and a repeated signal must not interrupt the drain. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise(resolve => {
    for (const signal of STOP_SIGNALS) {
      process.on(signal, resolve);
    }
  });
}

function exitOnStartupError(error: unknown): never {
  if (error instanceof StartupError || error instanceof ChromiumNotFoundError) {
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
  throw error;
}

/** Runs a server as the whole process. A start-up problem with a known fix prints one line, and a signal drains the server. */
export async function runServerProcess(startServer: () => Promise<RunningServer>): Promise<never> {
  const server = await startServer().catch(exitOnStartupError);
  const {logger, settings} = server.context;
  // Node's default report prints every property of the error, which may include request data.
  process.on('uncaughtException', error => {
    logger.fatal({err: error}, 'Uncaught exception');
    process.exit(1);
  });

  logger.info({signal: await waitForStopSignal()}, 'Server draining');
  setTimeout(() => {
    logger.error('Work was still in progress after SHUTDOWN_TIMEOUT_SECONDS');
    process.exit(1);
  }, settings.SHUTDOWN_TIMEOUT_SECONDS * 1000);
  await server.stop();
  logger.info('Server stopped');
  process.exit(0);
}
