import {isNotNull} from 'drizzle-orm';
import {bigint, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {BUCKETS} from '@veduta/domain/credits';
import {HOLD_STATUSES, LEDGER_EVENT_TYPES, LEDGER_REASONS} from '@veduta/domain/ledger';
import {createTimestampColumn} from '@veduta/server/database/columns';
import {wallets} from '@veduta/server/devices/tables';

export const ledgerEvents = pgTable(
  'ledger_events',
  {
    id: bigint({mode: 'number'}).primaryKey().generatedAlwaysAsIdentity(),
    walletId: uuid()
      .notNull()
      .references(() => wallets.id),
    type: text({enum: LEDGER_EVENT_TYPES}).notNull(),
    holdStatus: text({enum: HOLD_STATUSES}),
    /** Has no foreign key, because the ledger outlives deleted scenes. */
    sceneId: uuid().unique('ledger_events_scene_id_unique'),
    /** For a lapse and its reversal: the end of the coverage that caused the lapse. */
    lapsedAt: createTimestampColumn(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [
    index('ledger_events_wallet_index').on(table.walletId, table.id),
    index('ledger_events_lapse_index').on(table.walletId, table.lapsedAt).where(isNotNull(table.lapsedAt)),
  ],
);

/** Append-only. Each bucket of a wallet equals the sum of its entries. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: bigint({mode: 'number'})
      .notNull()
      .references(() => ledgerEvents.id),
    bucket: text({enum: BUCKETS}).notNull(),
    reason: text({enum: LEDGER_REASONS}).notNull(),
    delta: integer().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  table => [index('ledger_entries_event_index').on(table.eventId)],
);

export const recoveryCodes = pgTable('recovery_codes', {
  codeHash: text().primaryKey(),
  /** May be a wallet that has since been merged into another. */
  walletId: uuid()
    .notNull()
    .references(() => wallets.id),
});
