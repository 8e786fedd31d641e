import {useStore} from 'zustand';

import type {City} from '@veduta/app/cities/city';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {WidgetContent} from '@veduta/app/widgets/widgetContent';

export function useWidgetCity(): City | null {
  const [widgetCityId] = usePreference('widgetCityId');
  return useStore(useRuntime().cities, state => getWidgetCity(state, widgetCityId));
}

/** What the widgets show now. Null until their picture has loaded. */
export function useWidgetContent(): WidgetContent | null {
  return useStore(useRuntime().widgets, state => state.timeline.at(0)?.content ?? null);
}
