const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const CONDITIONS = {
  conditionCode: 'PartlyCloudy',
  temperature: 14.2,
  temperatureApparent: 13.1,
  cloudCover: 0.4,
  daylight: true,
  humidity: 0.6,
  uvIndex: 3,
  windSpeed: 11,
  windDirection: 240,
};

function addMs(time: string | number, durationMs: number) {
  return new Date(new Date(time).getTime() + durationMs).toISOString().replace('.000', '');
}

export function buildWeatherKitHours(firstStart: string | number, hourCount: number, overrides = {}) {
  return Array.from({length: hourCount}, (_, index) => ({
    ...CONDITIONS,
    forecastStart: addMs(firstStart, index * HOUR_MS),
    precipitationChance: 0,
    precipitationIntensity: 0,
    ...overrides,
  }));
}

export function buildWeatherKitDays(firstStart: string | number, dayCount: number, overrides = {}) {
  return Array.from({length: dayCount}, (_, index) => {
    const forecastStart = addMs(firstStart, index * 24 * HOUR_MS);
    return {
      forecastStart,
      forecastEnd: addMs(forecastStart, 24 * HOUR_MS),
      sunrise: addMs(forecastStart, 7 * HOUR_MS),
      sunset: addMs(forecastStart, 20 * HOUR_MS),
      conditionCode: 'Clear',
      temperatureMax: 17,
      temperatureMin: 6,
      precipitationChance: 0,
      precipitationAmount: 0,
      ...overrides,
    };
  });
}

export function buildWeatherKitAlert(overrides = {}) {
  return {
    id: '7f3a1c52-9b1e-4d0a-8c55-2e6f0b9d4a10',
    description: 'Flood Watch',
    severity: 'severe',
    source: 'National Weather Service',
    effectiveTime: '2027-04-14T09:00:00Z',
    expireTime: '2027-04-14T18:00:00Z',
    detailsUrl: 'https://example.com/alerts/flood-watch',
    ...overrides,
  };
}

/** All five datasets for a calm day at UTC+2, with only the fields that the client reads. */
export function buildWeatherKitResponse(now: Date) {
  const floorNow = (stepMs: number) => Math.floor(now.getTime() / stepMs) * stepMs;
  const metadata = {attributionURL: 'https://example.com/legal'};
  return {
    currentWeather: {metadata, ...CONDITIONS, precipitationIntensity: 0},
    forecastHourly: {metadata, hours: buildWeatherKitHours(floorNow(HOUR_MS), 48)},
    forecastDaily: {metadata, days: buildWeatherKitDays(floorNow(24 * HOUR_MS) - 2 * HOUR_MS, 10)},
    forecastNextHour: {
      metadata,
      minutes: Array.from({length: 80}, (_, index) => ({startTime: addMs(floorNow(MINUTE_MS), index * MINUTE_MS), precipitationChance: 0, precipitationIntensity: 0})),
    },
    weatherAlerts: {metadata, alerts: []},
  };
}
