import {useStore} from 'zustand';

import type {City} from '@veduta/app/cities/city';
import {findCity, getSelectedCity} from '@veduta/app/cities/cityStore';
import {useRuntime} from '@veduta/app/hooks/useRuntime';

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
