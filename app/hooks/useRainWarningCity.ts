import {useStore} from 'zustand';

import type {City} from '@veduta/app/cities/city';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {getRainWarningCity} from '@veduta/app/notifications/notificationCities';

export function useRainWarningCity(): City | null {
  const [widgetCityId] = usePreference('widgetCityId');
  return useStore(useRuntime().cities, state => getRainWarningCity(state, widgetCityId));
}
