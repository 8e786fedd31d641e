import {customType, index, pgTable, text} from 'drizzle-orm/pg-core';

import {createTimestampColumn} from '@veduta/server/database/columns';

const bytea = customType<{data: Buffer}>({dataType: () => 'bytea'});

/** A cache that all users share. No column refers to a device, a wallet or an address. */
export const previews = pgTable(
  'previews',
  {
    /** A hash of the painter's input. */
    key: text().primaryKey(),
    /** This column and `painterVersion` are null until the preview is first drawn. */
    image: bytea(),
    painterVersion: text(),
    /** Set while a task to draw it is pending. */
    queuedAt: createTimestampColumn(),
    /** Rounded down to the hour. */
    usedAt: createTimestampColumn().notNull(),
  },
  table => [index('previews_used_index').on(table.usedAt), index('previews_queued_index').on(table.queuedAt)],
);
