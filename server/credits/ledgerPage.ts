import {and, desc, eq, inArray, lt} from 'drizzle-orm';

import type {LedgerPage} from '@veduta/domain/ledger';
import {ledgerEntries, ledgerEvents} from '@veduta/server/credits/tables';
import type {Queryable} from '@veduta/server/database/database';

/** Reads up to `limit` events, newest first. `cursor` is the id of the last event of the previous page. */
export async function readLedgerPage(database: Queryable, walletId: string, {cursor, limit}: {cursor?: number; limit: number}): Promise<LedgerPage> {
  const rows = await database
    .select()
    .from(ledgerEvents)
    .where(and(eq(ledgerEvents.walletId, walletId), cursor ? lt(ledgerEvents.id, cursor) : undefined))
    .orderBy(desc(ledgerEvents.id))
    .limit(limit + 1);
  const events = rows.slice(0, limit);
  const eventIds = events.map(({id}) => id);
  const entries = await database.select().from(ledgerEntries).where(inArray(ledgerEntries.eventId, eventIds)).orderBy(ledgerEntries.createdAt, ledgerEntries.delta);

  return {
    events: events.map(event => ({
      id: event.id,
      type: event.type,
      holdStatus: event.holdStatus,
      sceneId: event.sceneId,
      createdAt: event.createdAt.toISOString(),
      entries: entries
        .filter(({eventId}) => eventId === event.id)
        .map(({id, delta, bucket, reason, createdAt}) => ({id, delta, bucket, reason, createdAt: createdAt.toISOString()})),
    })),
    nextCursor: rows.length > limit ? String(eventIds.at(-1)) : null,
  };
}
