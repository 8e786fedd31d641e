import {useCallback} from 'react';

import type {City} from '@veduta/app/cities/city';
import {usePlaceDetails} from '@veduta/app/hooks/usePlaceDetails';
import {usePreference} from '@veduta/app/hooks/usePreference';

interface NearbyCity {
  name: string;
  isChosen: boolean;
  setIsChosen: (isChosen: boolean) => void;
}

/** The city whose landmarks a suburb's scenes can show, or null if there is none. The choice is remembered for each suburb. */
export function useNearbyCity(city: City): NearbyCity | null {
  const nearbyCity = usePlaceDetails(city).data?.nearbyCity;
  const [placeIds, setPlaceIds] = usePreference('nearbyCityPlaceIds');
  const placeId = city.place.id;

  const setIsChosen = useCallback(
    (isChosen: boolean) => {
      const otherPlaceIds = placeIds.filter(id => id !== placeId);
      setPlaceIds(isChosen ? [...otherPlaceIds, placeId] : otherPlaceIds);
    },
    [placeId, placeIds, setPlaceIds],
  );

  return nearbyCity ? {name: nearbyCity.name, isChosen: placeIds.includes(placeId), setIsChosen} : null;
}
