import {loadCoreRuntime, type CoreRuntime} from '@veduta/app/runtime/coreRuntime';
import type {Services} from '@veduta/app/services/services';

/** The app's state and operations outside React. Screens get it by context; background tasks by argument. */
export interface Runtime extends CoreRuntime {}

/** Reads what the phone has stored. It sends no request and starts no timer. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const core = await loadCoreRuntime(services);
  return {
    ...core,
  };
}
