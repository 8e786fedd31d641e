import {type Column, lt, type SQL, sql} from 'drizzle-orm';

const HEARTBEAT_TIMEOUT_SECONDS = 30;

/** Heartbeats use the database's clock, on which all machines agree. */
export const DATABASE_TIME = sql`now()`;

/** Matches the rows whose worker is presumed dead. A row without a heartbeat does not match. */
export function matchExpiredHeartbeat(heartbeatAt: Column): SQL {
  return lt(heartbeatAt, sql`${DATABASE_TIME} - make_interval(secs => ${HEARTBEAT_TIMEOUT_SECONDS})`);
}
