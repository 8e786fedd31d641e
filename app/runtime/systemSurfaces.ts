import {focusManager} from '@tanstack/react-query';

import type {Runtime} from '@veduta/app/runtime/runtime';

/** What the system shows outside the app. Both are derived from stored state alone. */
type SystemSurfaces = Pick<Runtime, 'notifications' | 'widgets'>;

/** Resolves once the widgets and notifications reflect the current state. It never rejects. */
export async function updateSystemSurfaces({notifications, widgets}: SystemSurfaces): Promise<void> {
  await Promise.all([widgets.updateWidgets(), notifications.updateNotifications()]);
}

/** Updates the surfaces now, on any change of a store that they read, and on returning to the app, when a permission may have changed. */
export function watchSystemSurfaces({
  cities,
  notifications,
  preferences,
  previews,
  scenes,
  weather,
  widgets,
}: SystemSurfaces & Pick<Runtime, 'cities' | 'preferences' | 'previews' | 'scenes' | 'weather'>): () => void {
  const startUpdate = () => void updateSystemSurfaces({notifications, widgets});
  const unsubscribeCallbacks = [cities, preferences, previews, scenes.records, weather.snapshots].map(store => store.subscribe(startUpdate));
  unsubscribeCallbacks.push(focusManager.subscribe(isFocused => isFocused && startUpdate()));
  startUpdate();
  return () => unsubscribeCallbacks.forEach(unsubscribe => unsubscribe());
}
