import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import type {Language} from '@veduta/domain/language';
import {wallets} from '@veduta/server/credits/tables';
import {createTimestampColumn} from '@veduta/server/database/columns';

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
