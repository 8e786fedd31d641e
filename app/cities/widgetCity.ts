import type {City} from '@veduta/app/cities/city';
import {type CitiesState, findCity} from '@veduta/app/cities/cityStore';

/** Returns the city of the widgets and the reminder: the chosen one, else the current location, else the first saved city. */
export function getWidgetCity(state: CitiesState, widgetCityId: string | null): City | null {
  return findCity(state, widgetCityId) ?? state.cities.at(0) ?? null;
}
