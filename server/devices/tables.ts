import {sql} from 'drizzle-orm';
import {type AnyPgColumn, check, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {PRO_OFFER_STATES} from '@veduta/domain/credits';
import type {Language} from '@veduta/domain/language';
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
    proOffer: text({enum: PRO_OFFER_STATES}).notNull().default('never'),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [check('wallets_credits_not_negative', sql`${table.subscriptionCredits} >= 0 and ${table.packCredits} >= 0`)],
);

/** An anonymous installation of the app. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    walletId: uuid()
      .notNull()
      .references(() => wallets.id),
    tokenHash: text().notNull().unique('devices_token_hash_unique'),
    language: text().$type<Language>(),
    pushToken: text(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
  },
  table => [index('devices_wallet_index').on(table.walletId)],
);
