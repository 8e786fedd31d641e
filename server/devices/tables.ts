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
    /** With the token, these derive the device's recovery codes. Replacing a salt retires its code. */
    codeSalt: text().notNull().default(''),
    spareCodeSalt: uuid().notNull().defaultRandom(),
    createdAt: createTimestampColumn().notNull().defaultNow(),
    lastUsedAt: createTimestampColumn(),
    /** When the user ordered the latest purge of a wallet that the device was in. */
    purgedBefore: createTimestampColumn(),
    /** When the device left its previous wallet, or was signed out of it. A restore clears both. */
    leftAt: createTimestampColumn(),
    signedOutAt: createTimestampColumn(),
  },
  table => [index('devices_wallet_index').on(table.walletId)],
);
export type DeviceRow = typeof devices.$inferSelect;
