import {boolean, doublePrecision, index, integer, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import type {ProductId} from '@veduta/domain/purchase';
import {wallets} from '@veduta/server/credits/tables';
import {createTimestampColumn} from '@veduta/server/database/columns';

/** One pack or one subscription period: what the store last said about it, and what the ledger has done so far. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    /** Null for a purchase made outside the app, until a device reports it. */
    walletId: uuid().references(() => wallets.id),
    /** Whether a device of that wallet has reported the purchase. Only then can its proof restore the wallet. */
    isConfirmed: boolean().notNull().default(false),
    /** The wallet id that the store has attached. It differs from `walletId` after a merge or a transfer. */
    purchaseUserId: text(),
    productId: text().$type<ProductId>().notNull(),
    quantity: integer().notNull(),
    storeAccountId: text(),
    isSandbox: boolean().notNull(),
    purchasedAt: createTimestampColumn().notNull(),
    signedAt: createTimestampColumn().notNull(),
    refundedFraction: doublePrecision().notNull(),

    subscriptionId: text(),
    expiresAt: createTimestampColumn(),
    graceEnd: createTimestampColumn(),
    terminatedAt: createTimestampColumn(),
    willRenew: boolean().notNull().default(true),
    renewalSignedAt: createTimestampColumn(),

    /** What the grant added after the cap. Null until it is granted. */
    grantedCredits: integer(),
    /** What a store refund took back. Null unless one is in effect. */
    revokedCredits: integer(),
  },
  table => [
    index('purchases_wallet_index').on(table.walletId),
    index('purchases_store_account_index').on(table.storeAccountId),
    index('purchases_subscription_index').on(table.subscriptionId),
  ],
);
export type PurchaseRow = typeof purchases.$inferSelect;
