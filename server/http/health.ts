import {timeout, TimeoutStrategy} from 'cockatiel';
import {sql} from 'drizzle-orm';
import {z} from 'zod';

import {ApiError} from '@veduta/domain/apiError';
import type {ServerContext} from '@veduta/server/context';
import type {Api} from '@veduta/server/http/api';

const CHECK_TIMEOUT = timeout(1500, TimeoutStrategy.Aggressive);

const config = {isPublic: true, isUnlimited: true};
const tags = ['health'];

async function checkDependencies({database, fileStore}: ServerContext): Promise<void> {
  const [databaseCheck, fileStoreCheck] = await Promise.allSettled([
    CHECK_TIMEOUT.execute(() => database.execute(sql`select 1`)),
    CHECK_TIMEOUT.execute(() => fileStore.canWrite()),
  ]);
  if (databaseCheck.status === 'rejected') {
    throw new ApiError('not_ready', 'The database is unreachable.', {cause: databaseCheck.reason});
  }
  if (fileStoreCheck.status === 'rejected' || !fileStoreCheck.value) {
    throw new ApiError('not_ready', 'The file store is full or unreachable.');
  }
}

/** The port opens only after migration and the start of the runners, so readiness depends on the database and the file store alone. */
export function registerHealthRoutes(api: Api, context: ServerContext): void {
  // The route has no rate limit, so concurrent requests share one check.
  let pendingCheck: Promise<void> | null = null;

  api.get(
    '/health',
    {config, schema: {operationId: 'getHealth', summary: 'Report whether everything works', tags, response: {200: z.object({status: z.literal('ready')})}}},
    async () => {
      await (pendingCheck ??= checkDependencies(context).finally(() => (pendingCheck = null)));
      return {status: 'ready' as const};
    },
  );

  api.get(
    '/health/live',
    {config, schema: {operationId: 'getLiveness', summary: 'Report that the process answers', tags, response: {200: z.object({status: z.literal('live')})}}},
    () => ({status: 'live' as const}),
  );
}
