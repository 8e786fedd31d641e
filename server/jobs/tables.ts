import {doublePrecision, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {JOB_TYPES} from '@veduta/domain/credits';
import {createTimestampColumn} from '@veduta/server/database/columns';
import type {QueueName} from '@veduta/server/jobs/queue';

/** The job runners of all worker processes, from which the API derives each queue's capacity. */
export const runners = pgTable('runners', {
  id: uuid().primaryKey(),
  queueName: text().$type<QueueName>().notNull(),
  painterVersion: text().notNull().default(''),
  heartbeatAt: createTimestampColumn().notNull().defaultNow(),
});

/** A moving average of each job type's running time. */
export const jobDurations = pgTable('job_durations', {
  type: text({enum: JOB_TYPES}).primaryKey(),
  seconds: doublePrecision().notNull(),
});
