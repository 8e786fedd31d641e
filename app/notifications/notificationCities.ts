import {type City, CURRENT_CITY_ID} from '@veduta/app/cities/city';
import {type CitiesState, findCity} from '@veduta/app/cities/cityStore';
import {getWidgetCity} from '@veduta/app/cities/widgetCity';
import type {Preferences} from '@veduta/app/storage/preferences';

/** True if the user has chosen to be notified of the alerts of `city`. */
export function isAlertCity({areAlertsOn, mutedAlertCityIds}: Preferences, city: City): boolean {
  return areAlertsOn && !mutedAlertCityIds.includes(city.id);
}

/** Rain matters where the user is, so the current location takes precedence over the widget city. */
export function getRainWarningCity(state: CitiesState, widgetCityId: string | null): City | null {
  return findCity(state, CURRENT_CITY_ID) ?? getWidgetCity(state, widgetCityId);
}
