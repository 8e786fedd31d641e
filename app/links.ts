export const LINK_PREFIX = 'veduta://';

export function buildWeatherLink(cityId?: string): string {
  return cityId === undefined ? `${LINK_PREFIX}weather` : `${LINK_PREFIX}weather?cityId=${encodeURIComponent(cityId)}`;
}

export function buildAlertLink(cityId: string, alertId: string): string {
  return `${LINK_PREFIX}alert?cityId=${encodeURIComponent(cityId)}&alertId=${encodeURIComponent(alertId)}`;
}
