import {sql} from 'drizzle-orm';
import {z} from 'zod';

import {ApiError} from '@veduta/domain/apiError';
import type {ServerContext} from '@veduta/server/context';
import type {Api} from '@veduta/server/http/api';

/** The port opens only after migration and the start of the runners, so readiness depends on the database alone. */
export function registerHealthRoute(api: Api, {database}: ServerContext): void {
  api.get(
    '/health',
    {config: {isPublic: true}, schema: {operationId: 'getHealth', summary: 'Report readiness', tags: ['health'], response: {200: z.object({status: z.literal('ready')})}}},
    async () => {
      try {
        await database.execute(sql`select 1`);
      } catch (error) {
        throw new ApiError('not_ready', 'The database is unreachable.', {cause: error});
      }
      return {status: 'ready' as const};
    },
  );
}
