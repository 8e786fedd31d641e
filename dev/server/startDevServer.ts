import cors from '@fastify/cors';

import {loadAtlas} from '@veduta/atlas/loadAtlas';
import type {PainterMode} from '@veduta/dev/painterMode';
import {registerSampleGalleryRoute} from '@veduta/dev/server/sampleGallery';
import {createSwitchablePainter, registerPainterSwitchRoutes} from '@veduta/dev/server/switchablePainter';
import {registerStoreRoutes} from '@veduta/dev/store/routes';
import {createStoreSigner} from '@veduta/dev/store/storeSigner';
import {createDevWeather} from '@veduta/dev/weather/devWeather';
import {type Clock, systemClock} from '@veduta/domain/time';
import type {Painter} from '@veduta/painter/host/painter';
import {createLogger} from '@veduta/server/logger';
import {parseSettings} from '@veduta/server/settings';
import {type RunningServer, startServer} from '@veduta/server/startServer';

/** The browser preview has its own port. No other website may call the dev routes. */
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const DEFAULT_FILES_DIRECTORY = '.data/files';
const PREFLIGHT_CACHE_SECONDS = 3600;

export interface DevServerOptions {
  /** Settings, in the form of environment variables. */
  environment: Record<string, string | undefined>;
  painterMode?: PainterMode;
  /** Below 1, the real painter's output is smaller and quicker. */
  painterScale?: number;
  clock?: Clock;
}

async function createRealPainter(chromiumPath: string | undefined, scale: number): Promise<Painter> {
  // Imported on demand, so that a server with a fake painter starts without Playwright and esbuild.
  const {buildPageScript} = await import('@veduta/painter/host/buildPageScript');
  const {createChromiumPainter} = await import('@veduta/painter/host/chromiumPainter');
  return createChromiumPainter({pageScript: await buildPageScript(), chromiumPath, scale});
}

/** Starts the server with fake weather, a fake store, a switchable painter and the `/dev` routes. The database must exist. */
export async function startDevServer({environment, painterMode = 'real', painterScale = 1, clock = systemClock}: DevServerOptions): Promise<RunningServer> {
  const settings = parseSettings({LOG_LEVEL: 'warn', ...environment, FILES_DIR: environment.FILES_DIR || DEFAULT_FILES_DIRECTORY});
  const painterSwitch = {mode: painterMode};
  const weather = createDevWeather(environment, clock);
  const storeSigner = await createStoreSigner(clock);

  return startServer({
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    services: {
      clock,
      createApiServices: async () => ({atlas: await loadAtlas(), weatherProvider: weather.provider, purchaseVerifiers: [storeSigner.verifier]}),
      createPainter: () => createSwitchablePainter(painterSwitch, () => createRealPainter(settings.CHROMIUM_PATH, painterScale)),
    },
    async extendApi(api, context) {
      await api.register(cors, {origin: LOOPBACK_ORIGIN, methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'], exposedHeaders: '*', maxAge: PREFLIGHT_CACHE_SECONDS});
      registerPainterSwitchRoutes(api, painterSwitch);
      registerSampleGalleryRoute(api, context);
      registerStoreRoutes(api, context, storeSigner);
      weather.registerRoutes(api, context);
    },
  });
}
