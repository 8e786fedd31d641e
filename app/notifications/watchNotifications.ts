import type {Runtime} from '@veduta/app/runtime/runtime';
import {watchStores} from '@veduta/app/utils/watchStores';

/** Updates the notifications at launch and whenever something in their text or timing changes. */
export function watchNotifications({cities, preferences, snapshots, updateNotifications}: Runtime): () => void {
  function selectInputs(): unknown[] {
    const {areAlertsOn, isReminderOn, language, reminderTime, unit, widgetCityId} = preferences.getState();
    return [areAlertsOn, isReminderOn, language, reminderTime, unit, widgetCityId, cities.getState().cities, snapshots.getState()];
  }
  return watchStores([cities, preferences, snapshots], selectInputs, updateNotifications);
}

export function watchPushRegistration({preferences, updatePushRegistration}: Runtime): () => void {
  function selectInputs(): unknown[] {
    const {areAlertsOn, hasOnboarded, isReminderOn, language} = preferences.getState();
    return [areAlertsOn, hasOnboarded, isReminderOn, language];
  }
  return watchStores([preferences], selectInputs, updatePushRegistration);
}
