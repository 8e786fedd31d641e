import {useMutation, useQuery} from '@tanstack/react-query';
import {type ReactElement, useCallback} from 'react';

import {SmallText} from '@veduta/app/components/text';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {PanelActions, PanelButton, PanelChoice, PanelSection, PanelSwitch} from '@veduta/dev/panel/controls';
import {DEFAULT_WEATHER_CONTROLS, WEATHER_CONTROLS_PATH, type WeatherControls, weatherControlsResponseSchema} from '@veduta/dev/weather/weatherControls';
import type {AlertSeverity, DatasetStatus} from '@veduta/domain/weather/snapshot';

const QUERY_KEY = ['weatherControls'];
const REQUEST = {path: WEATHER_CONTROLS_PATH, schema: weatherControlsResponseSchema};

const CONDITION_LABELS: Record<WeatherControls['condition'], string> = {
  auto: 'Auto',
  clear: 'Clear',
  partlyCloudy: 'Partly cloudy',
  overcast: 'Overcast',
  fog: 'Fog',
  haze: 'Haze',
  wind: 'Wind',
  rainSoon: 'Rain soon',
  drizzle: 'Drizzle',
  rain: 'Rain',
  downpour: 'Downpour',
  thunderstorm: 'Storm',
  sleet: 'Sleet',
  snow: 'Snow',
};
const TIME_LABELS: Record<WeatherControls['timeOfDay'], string> = {auto: 'Auto', dawn: 'Dawn', day: 'Day', golden: 'Golden hour', night: 'Night'};
const DATASET_LABELS: Record<DatasetStatus, string> = {available: 'Available', unsupported: 'Missing', failed: 'Failing'};

/** Each raised alert takes the next severity. */
const RAISED_SEVERITIES: AlertSeverity[] = ['moderate', 'severe', 'minor', 'extreme'];

export function WeatherSection(): ReactElement {
  const {api, cities, queryClient, weather} = useRuntime();
  const {data} = useQuery({queryKey: QUERY_KEY, queryFn: () => api.sendRequest(REQUEST)});
  const {mutate: updateControls} = useMutation({
    mutationFn: (changes: Partial<WeatherControls>) => api.sendRequest({...REQUEST, method: 'POST', body: changes}),
    onSuccess(response) {
      queryClient.setQueryData(QUERY_KEY, response);
      return Promise.all(cities.getState().cities.map(city => weather.refreshCity(city)));
    },
  });
  const controls = data?.controls ?? DEFAULT_WEATHER_CONTROLS;
  const alertCount = controls.alertSeverities.length;

  const setCondition = useCallback((condition: WeatherControls['condition']) => updateControls({condition}), [updateControls]);
  const setTimeOfDay = useCallback((timeOfDay: WeatherControls['timeOfDay']) => updateControls({timeOfDay}), [updateControls]);
  const setMinutesStatus = useCallback((minutesStatus: DatasetStatus) => updateControls({minutesStatus}), [updateControls]);
  const setAlertsStatus = useCallback((alertsStatus: DatasetStatus) => updateControls({alertsStatus}), [updateControls]);
  const setIsOffline = useCallback((isOffline: boolean) => updateControls({isOffline}), [updateControls]);
  const setHasFutureAlert = useCallback((hasFutureAlert: boolean) => updateControls({hasFutureAlert}), [updateControls]);
  const setHasAlertTextFailed = useCallback((hasAlertTextFailed: boolean) => updateControls({hasAlertTextFailed}), [updateControls]);
  const raiseAlert = useCallback(() => updateControls({alertsStatus: 'available', alertSeverities: RAISED_SEVERITIES.slice(0, alertCount + 1)}), [alertCount, updateControls]);
  const clearAlerts = useCallback(() => updateControls({alertSeverities: [], hasFutureAlert: false}), [updateControls]);

  if (data?.controls === null) {
    return (
      <PanelSection title="Weather" icon="partly-sunny-outline">
        <SmallText color="textSecondary">Live from WeatherKit. Unset the WEATHERKIT_ settings to get sample weather and its switches.</SmallText>
      </PanelSection>
    );
  }
  return (
    <PanelSection title="Sample weather" icon="partly-sunny-outline">
      <PanelChoice label="Condition" options={CONDITION_LABELS} value={controls.condition} onChange={setCondition} />
      <PanelChoice label="Time of day" options={TIME_LABELS} value={controls.timeOfDay} onChange={setTimeOfDay} />
      <PanelChoice label="Minute data" options={DATASET_LABELS} value={controls.minutesStatus} onChange={setMinutesStatus} />
      <PanelChoice label="Alert data" options={DATASET_LABELS} value={controls.alertsStatus} onChange={setAlertsStatus} />
      <PanelSwitch label="An alert starts in 30 hours" value={controls.hasFutureAlert} onChange={setHasFutureAlert} />
      <PanelSwitch label="Alert texts fail to load" value={controls.hasAlertTextFailed} onChange={setHasAlertTextFailed} />
      <PanelSwitch label="Weather service is down" value={controls.isOffline} onChange={setIsOffline} />
      <PanelActions>
        <PanelButton label="Raise an alert" onPress={raiseAlert} />
        <PanelButton label="Clear alerts" onPress={clearAlerts} />
      </PanelActions>
    </PanelSection>
  );
}
