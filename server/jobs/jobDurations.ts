import {sql} from 'drizzle-orm';

import type {JobType} from '@veduta/domain/credits';
import type {Queryable} from '@veduta/server/database/database';
import {jobDurations} from '@veduta/server/jobs/tables';

/** Estimates for two cores, which measured times then replace. */
const INITIAL_SECONDS: Record<JobType, number> = {standard: 2, pro: 6, video: 15, recap: 15};

/** The weight of the newest job in the moving average. */
const SMOOTHING_FACTOR = 0.25;

export async function readJobDurations(database: Queryable): Promise<Record<JobType, number>> {
  const rows = await database.select().from(jobDurations);
  return {...INITIAL_SECONDS, ...Object.fromEntries(rows.map(({type, seconds}) => [type, seconds]))};
}

export async function recordJobDuration(database: Queryable, type: JobType, seconds: number): Promise<void> {
  const weightedSeconds = SMOOTHING_FACTOR * seconds;
  const previousWeight = 1 - SMOOTHING_FACTOR;
  await database
    .insert(jobDurations)
    .values({type, seconds: previousWeight * INITIAL_SECONDS[type] + weightedSeconds})
    .onConflictDoUpdate({target: jobDurations.type, set: {seconds: sql`${previousWeight} * ${jobDurations.seconds} + ${weightedSeconds}`}});
}
