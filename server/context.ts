import type {Logger} from 'pino';

import type {Clock} from '@veduta/domain/time';
import type {Database} from '@veduta/server/database/database';
import type {DatabaseBreaker} from '@veduta/server/database/databaseBreaker';
import type {FileStore} from '@veduta/server/files/fileStore';
import type {Metrics} from '@veduta/server/metrics';
import type {Settings} from '@veduta/server/settings';

/** What every process has, whatever its role. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  database: Database;
  databaseBreaker: DatabaseBreaker;
  fileStore: FileStore;
  metrics: Metrics;
}
