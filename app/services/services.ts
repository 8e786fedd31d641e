import type {Push, PushContext} from '@veduta/app/notifications/push';
import type {Background} from '@veduta/app/services/background';
import type {Billing} from '@veduta/app/services/billing';
import type {FileStore} from '@veduta/app/services/fileStore';
import type {LocationService} from '@veduta/app/services/location';
import type {Logger} from '@veduta/app/services/logger';
import type {MediaExporter} from '@veduta/app/services/mediaExporter';
import type {Network} from '@veduta/app/services/network';
import type {NotificationCenter} from '@veduta/app/services/notificationCenter';
import type {SecretStore} from '@veduta/app/services/secretStore';
import type {System} from '@veduta/app/services/system';
import type {WidgetHost} from '@veduta/app/widgets/widgetHost';
import type {Clock} from '@veduta/domain/time';

/** Everything outside the app that an entry point passes to `registerApp`. */
export interface Services {
  apiUrl: string;
  background: Background;
  /** Without it, the app says that buying is unavailable. */
  billing?: Billing;
  clock: Clock;
  createPush: (context: PushContext) => Push;
  files: FileStore;
  location: LocationService;
  logger: Logger;
  mediaExporter: MediaExporter;
  network: Network;
  notificationCenter: NotificationCenter;
  secrets: SecretStore;
  system: System;
  widgetHost: WidgetHost;
}
