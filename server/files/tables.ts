import {pgTable, text} from 'drizzle-orm/pg-core';

/** Generated at first start, so that all API processes share a key without a setting. */
export const signingKeys = pgTable('signing_keys', {name: text().primaryKey(), secret: text().notNull()});
