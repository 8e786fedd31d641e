import {useMemo} from 'react';
import {useIntl} from 'react-intl';

import {createSavedCity} from '@veduta/app/cities/city';
import {canSaveCity, findCity, MAX_SAVED_CITIES} from '@veduta/app/cities/cityStore';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';
import type {Place} from '@veduta/domain/place';

interface CityActions {
  /** Returns false when the list is full. */
  addCity: (place: Place) => boolean;
  /** Ignores the id of a deleted city, which an old link may hold. */
  selectCity: (cityId: string) => void;
  removeCity: (cityId: string) => void;
  moveCity: (cityId: string, newIndex: number) => void;
}

/** Each action reports a refusal or a failed save in a toast. */
export function useCityActions(): CityActions {
  const intl = useIntl();
  const {cities, preferences} = useRuntime();
  const {showError, showToast} = useToast();

  return useMemo(
    () => ({
      addCity(place) {
        if (!canSaveCity(cities.getState(), place.id)) {
          const message = intl.formatMessage(
            {defaultMessage: 'You can save {count} cities. Delete one to add another.', description: 'Error: the list of saved cities is full'},
            {count: MAX_SAVED_CITIES},
          );
          showToast({tone: 'error', message});
          return false;
        }
        cities.saveCity(createSavedCity(place, preferences.getState().language)).catch(showError);
        return true;
      },
      selectCity(cityId) {
        if (findCity(cities.getState(), cityId)) cities.selectCity(cityId).catch(showError);
      },
      removeCity(cityId) {
        const mutedAlertCityIds = preferences.getState().mutedAlertCityIds.filter(id => id !== cityId);
        Promise.all([cities.removeCity(cityId), preferences.updateState({mutedAlertCityIds})]).catch(showError);
      },
      moveCity: (cityId, newIndex) => void cities.moveSavedCity(cityId, newIndex).catch(showError),
    }),
    [cities, intl, preferences, showError, showToast],
  );
}
