import {loadCoreRuntime, type CoreRuntime} from '@veduta/app/runtime/coreRuntime';
import {openSceneLibrary, type SceneLibrary} from '@veduta/app/scenes/sceneLibrary';
import type {Services} from '@veduta/app/services/services';
import {type CityStore, openCityStore} from '@veduta/app/weather/cityStore';
import {openSnapshotStore, type SnapshotStore} from '@veduta/app/weather/snapshotStore';

/** The app's state and operations outside React. Screens get it by context; background tasks by argument. */
export interface Runtime extends CoreRuntime {
  cities: CityStore;
  scenes: SceneLibrary;
  snapshots: SnapshotStore;
}

/** Reads what the phone has stored. It sends no request and starts no timer. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const core = await loadCoreRuntime(services);
  const cities = await openCityStore(core.storage);
  return {
    ...core,
    cities,
    scenes: await openSceneLibrary(core),
    snapshots: await openSnapshotStore(core, cities),
  };
}
