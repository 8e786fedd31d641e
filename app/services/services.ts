import type {BackgroundScheduler} from '@veduta/app/services/backgroundScheduler';
import type {Billing} from '@veduta/app/services/billing';
import type {FileStore} from '@veduta/app/services/fileStore';
import type {LocationService} from '@veduta/app/services/location';
import type {Logger} from '@veduta/app/services/logger';
import type {MediaExporter} from '@veduta/app/services/mediaExporter';
import type {Network} from '@veduta/app/services/network';
import type {NotificationCenter} from '@veduta/app/services/notificationCenter';
import type {SecretStore} from '@veduta/app/services/secretStore';
import type {SystemUi} from '@veduta/app/services/system';
import type {Clock} from '@veduta/domain/time';

/** The platform's capabilities. None of them knows a feature of the app. */
export interface Services {
  apiUrl: string;
  backgroundScheduler: BackgroundScheduler;
  /** Without it, the app says that buying is unavailable. */
  billing?: Billing;
  clock: Clock;
  files: FileStore;
  location: LocationService;
  logger: Logger;
  mediaExporter: MediaExporter;
  network: Network;
  notificationCenter: NotificationCenter;
  secrets: SecretStore;
  system: SystemUi;
}
