import {type AnyPgColumn, index, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import type {Language} from '@veduta/domain/language';
import {timestampColumn} from '@veduta/server/database/columns';

/** The owner of credits and scenes. Every change to either first locks the wallet's row. */
export const wallets = pgTable('wallets', {
  id: uuid().primaryKey().defaultRandom(),
  /** Set by a restore, after which this id is an alias of the other wallet. */
  mergedIntoId: uuid().references((): AnyPgColumn => wallets.id),
  /** Replaced by a purge, which invalidates every cursor of `GET /scenes/changes`. */
  galleryEpoch: uuid().notNull().defaultRandom(),
  createdAt: timestampColumn().notNull().defaultNow(),
});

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
    createdAt: timestampColumn().notNull().defaultNow(),
  },
  table => [index().on(table.walletId)],
);
