import {useStore} from 'zustand';

import {useRuntime} from '@veduta/app/hooks/useRuntime';
import type {City} from '@veduta/app/weather/city';
import {findCity, getSelectedCity} from '@veduta/app/weather/cityStore';

/** The current location first, then the saved cities. */
export function useCities(): City[] {
  return useStore(useRuntime().cities, state => state.cities);
}

export function useCity(cityId: string): City | null {
  return useStore(useRuntime().cities, state => findCity(state, cityId));
}

/** Null when the user has deleted every city. */
export function useSelectedCity(): City | null {
  return useStore(useRuntime().cities, getSelectedCity);
}
