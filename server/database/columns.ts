import {type PgTimestampBuilderInitial, timestamp} from 'drizzle-orm/pg-core';

/** An instant with the precision of a JavaScript Date, so that a value read back compares equal. */
export function createTimestampColumn(): PgTimestampBuilderInitial<''> {
  return timestamp({withTimezone: true, precision: 3});
}
