import {useMutation} from '@tanstack/react-query';
import {formatISO} from 'date-fns';
import {useCallback} from 'react';
import {useIntl} from 'react-intl';
import {useStore} from 'zustand';

import type {City} from '@veduta/app/cities/city';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import type {DailySceneSettings} from '@veduta/app/creation/dailyScene';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import type {DailyScene} from '@veduta/domain/dailyScene';

interface DailySceneControl extends DailySceneSettings {
  /** The city that it paints. */
  city: City | null;
  saveSettings: (settings: DailySceneSettings) => void;
}

/** Shows a change at once, and reverts it with a toast if the server does not store it. */
export function useDailyScene({dueAt, style}: DailyScene): DailySceneControl {
  const intl = useIntl();
  const {formatRecentTime} = useFormatter();
  const {cities, dailyScene} = useRuntime();
  const {showToast, showError} = useToast();
  const [widgetCityId] = usePreference('widgetCityId');
  const city = useStore(cities, state => getWidgetCity(state, widgetCityId));

  const {mutate, isPending, variables} = useMutation({mutationFn: dailyScene.saveSettings, scope: {id: 'dailyScene'}, onError: showError});

  const announceFirstScene = useCallback(
    (saved: DailyScene) => {
      if (saved.dueAt === null) return;
      const message = intl.formatMessage(
        {defaultMessage: 'Your next Daily scene comes after {time}', description: 'Toast after switching the Daily scene on. The time may include a date'},
        {time: formatRecentTime(formatISO(saved.dueAt))},
      );
      showToast({tone: 'success', message});
    },
    [formatRecentTime, intl, showToast],
  );
  const saveSettings = useCallback((settings: DailySceneSettings) => mutate(settings, dueAt === null ? {onSuccess: announceFirstScene} : {}), [announceFirstScene, dueAt, mutate]);

  return {...(isPending ? variables : {isOn: dueAt !== null, style}), city, saveSettings};
}
