import {pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {createTimestampColumn} from '@veduta/server/database/columns';
import type {QueueName} from '@veduta/server/jobs/queue';

/** The job runners of all worker processes, from which the API derives each queue's capacity. */
export const runners = pgTable('runners', {
  id: uuid().primaryKey(),
  queueName: text().$type<QueueName>().notNull(),
  heartbeatAt: createTimestampColumn().notNull().defaultNow(),
});
