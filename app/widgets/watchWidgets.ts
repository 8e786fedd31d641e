import type {Runtime} from '@veduta/app/runtime/runtime';
import {watchStores} from '@veduta/app/utils/watchStores';

/** Calls `listener` now and whenever something that the widgets show changes. */
export function watchWidgetInputs({cities, preferences, scenes, snapshots}: Runtime, listener: () => unknown): () => void {
  function selectInputs(): unknown[] {
    const {language, unit, uses24HourClock, widgetCityId} = preferences.getState();
    return [language, unit, uses24HourClock, widgetCityId, cities.getState().cities, scenes.records.getState().scenes, snapshots.getState()];
  }
  return watchStores([cities, preferences, scenes.records, snapshots], selectInputs, listener);
}

export function watchWidgets(runtime: Runtime): () => void {
  return watchWidgetInputs(runtime, runtime.updateWidgets);
}
