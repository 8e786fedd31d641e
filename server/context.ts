import type {Logger} from 'pino';

import type {Clock} from '@veduta/domain/time';
import type {Database} from '@veduta/server/database/database';
import type {FileStore} from '@veduta/server/files/fileStore';
import type {Settings} from '@veduta/server/settings';

/** What every process has, whatever its role. */
export interface ServerContext {
  settings: Settings;
  logger: Logger;
  clock: Clock;
  database: Database;
  fileStore: FileStore;
}
