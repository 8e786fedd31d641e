import {count} from 'drizzle-orm';
import {fastify} from 'fastify';
import {collectDefaultMetrics, Gauge} from 'prom-client';

import {SCENE_KINDS} from '@veduta/domain/sceneOptions';
import type {ServerContext} from '@veduta/server/context';
import {startListening} from '@veduta/server/http/listen';
import {HAS_OPEN_JOB, scenes} from '@veduta/server/scenes/tables';
import type {Stoppable} from '@veduta/server/time/periodicTask';

function registerQueueDepth({database, databaseBreaker, metrics}: ServerContext): void {
  const countOpenJobs = () => database.select({kind: scenes.kind, jobCount: count()}).from(scenes).where(HAS_OPEN_JOB).groupBy(scenes.kind);
  const gauge = new Gauge({
    name: 'veduta_queue_depth',
    help: 'Queued and running jobs of the whole cluster. Absent while the database is unreachable.',
    labelNames: ['kind'],
    registers: [metrics.registry],
    async collect() {
      const rows = await databaseBreaker.execute(countOpenJobs).catch(() => null);
      gauge.reset();
      if (rows) {
        SCENE_KINDS.forEach(kind => gauge.set({kind}, rows.find(row => row.kind === kind)?.jobCount ?? 0));
      }
    },
  });
}

/** Serves `GET /metrics` on a port of its own, which the public proxy does not reach. */
export async function startMetricsServer(context: ServerContext): Promise<Stoppable> {
  const {registry} = context.metrics;
  collectDefaultMetrics({register: registry});
  registerQueueDepth(context);

  const server = fastify();
  server.get('/metrics', async (_request, reply) => reply.type(registry.contentType).send(await registry.metrics()));
  const url = await startListening(server, context.settings, 'METRICS_HOST', 'METRICS_PORT');
  context.logger.info({url}, 'Metrics ready');
  return {stop: () => server.close()};
}
