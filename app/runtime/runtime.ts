import {type CityStore, openCityStore} from '@veduta/app/cities/cityStore';
import type {Push} from '@veduta/app/notifications/push';
import {updatePushRegistration} from '@veduta/app/notifications/pushRegistration';
import {updateNotifications} from '@veduta/app/notifications/updateNotifications';
import {loadCoreRuntime, type CoreRuntime} from '@veduta/app/runtime/coreRuntime';
import {openSceneLibrary, type SceneLibrary} from '@veduta/app/scenes/library';
import type {Services} from '@veduta/app/services/services';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import {openSnapshotStore, type SnapshotStore} from '@veduta/app/weather/snapshotStore';
import {loadWidgetTimeline} from '@veduta/app/widgets/widgetTimeline';

/** The app's state and operations outside React. Screens get it by context; background tasks by argument. */
export interface Runtime extends CoreRuntime {
  cities: CityStore;
  push: Push;
  scenes: SceneLibrary;
  snapshots: SnapshotStore;
  /** These three apply the stored state outside the app. They log a failure instead of rejecting. */
  updateNotifications: () => Promise<void>;
  updatePushRegistration: () => Promise<void>;
  updateWidgets: () => Promise<void>;
}

/** Reads what the phone has stored. It sends no request and starts no timer. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const core = await loadCoreRuntime(services);
  const cities = await openCityStore(core.storage);
  const snapshots = await openSnapshotStore(core, cities);

  function createUpdateTask(subject: string, runUpdate: () => Promise<void>): () => Promise<void> {
    return createSerialTask(() => runUpdate().catch(error => core.logger.warn(`Updating ${subject} failed`, error)));
  }

  const runtime: Runtime = {
    ...core,
    cities,
    push: services.createPush({...core, cities, snapshots}),
    scenes: await openSceneLibrary(core),
    snapshots,
    updateNotifications: createUpdateTask('notifications', () => updateNotifications(runtime)),
    updatePushRegistration: createUpdateTask('the push registration', () => updatePushRegistration(runtime)),
    updateWidgets: createUpdateTask('widgets', async () => services.widgetHost.showTimeline(await loadWidgetTimeline(runtime))),
  };
  return runtime;
}
