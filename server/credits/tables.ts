import {isNotNull, sql} from 'drizzle-orm';
import {type AnyPgColumn, bigint, check, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {BUCKETS, PRO_OFFER_STATES} from '@veduta/domain/credits';
import {HOLD_STATUSES, LEDGER_EVENT_TYPES, LEDGER_REASONS} from '@veduta/domain/ledger';
import {STYLES} from '@veduta/domain/sceneOptions';
import {createTimestampColumn} from '@veduta/server/database/columns';

/** The owner of credits and scenes. Every change to either first locks the wallet's row. */
export const wallets = pgTable(
  'wallets',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Set by a restore, after which this id is an alias of the other wallet. */
    mergedIntoId: uuid().references((): AnyPgColumn => wallets.id),
    /** Replaced by a purge, which invalidates every cursor of `GET /scenes/changes`. */
    galleryEpoch: uuid().notNull().defaultRandom(),
    /** Counts up from a random start, so that consecutive pictures differ. */
    lastSeed: integer()
      .notNull()
      .default(sql`floor(random() * 1e9)`),
    subscriptionCredits: integer().notNull().default(0),
    packCredits: integer().notNull().default(0),
    /** When the subscription bucket expires. */
    coverageEnd: createTimestampColumn(),
    /** The zone in which the Daily scene counts days. */
    dailyTimezone: text().notNull().default('UTC'),
    dailyStyle: text({enum: STYLES}),
    /** Null while the Daily scene is off. */
    dailySwitchedOnAt: createTimestampColumn(),
    dailyChargedAt: createTimestampColumn(),
    proOffer: text({enum: PRO_OFFER_STATES}).notNull().default('never'),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [check('wallets_credits_not_negative', sql`${table.subscriptionCredits} >= 0 and ${table.packCredits} >= 0`)],
);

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
