import {randomUUID} from 'node:crypto';

import {and, eq, not} from 'drizzle-orm';

import type {Painter} from '@veduta/painter/host/painter';
import type {ServerContext} from '@veduta/server/context';
import type {Database, Queryable} from '@veduta/server/database/database';
import {DATABASE_TIME, matchExpiredHeartbeat} from '@veduta/server/jobs/heartbeat';
import type {QueueName} from '@veduta/server/jobs/queue';
import {runners} from '@veduta/server/jobs/tables';
import {startPeriodicTask, type Stoppable} from '@veduta/server/time/periodicTask';

const HEARTBEAT_INTERVAL_MS = 5000;
const IS_DEAD = matchExpiredHeartbeat(runners.heartbeatAt);

/** Counts a runner toward its queue's capacity until the result is stopped or the process dies, except while it cannot store files. */
export async function registerRunner({database, fileStore, logger}: ServerContext, queueName: QueueName, painter: Pick<Painter, 'version'>): Promise<Stoppable> {
  const id = randomUUID();
  async function unregisterRunner(): Promise<void> {
    await database.delete(runners).where(eq(runners.id, id));
  }

  async function sendHeartbeat(): Promise<void> {
    if (!(await fileStore.canWrite())) {
      logger.error({queueName}, 'The file store is full or unreachable, so no jobs are accepted for this runner.');
      return unregisterRunner();
    }
    await database
      .insert(runners)
      .values({id, queueName, painterVersion: painter.version})
      .onConflictDoUpdate({target: runners.id, set: {painterVersion: painter.version, heartbeatAt: DATABASE_TIME}});
  }

  await sendHeartbeat();
  const heartbeat = startPeriodicTask({name: 'runner heartbeat', intervalMs: HEARTBEAT_INTERVAL_MS, runTask: sendHeartbeat}, logger);
  return {
    async stop() {
      await heartbeat.stop();
      await unregisterRunner();
    },
  };
}

export async function countLiveRunners(database: Queryable, queueName: QueueName): Promise<number> {
  return database.$count(runners, and(eq(runners.queueName, queueName), not(IS_DEAD)));
}

export async function listLivePainterVersions(database: Queryable): Promise<string[]> {
  const rows = await database
    .selectDistinct({version: runners.painterVersion})
    .from(runners)
    .where(and(eq(runners.queueName, 'image'), not(IS_DEAD)));
  return rows.map(({version}) => version);
}

export async function deleteDeadRunners(database: Database): Promise<void> {
  await database.delete(runners).where(IS_DEAD);
}
