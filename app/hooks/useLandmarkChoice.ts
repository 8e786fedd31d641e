import {useCallback} from 'react';

import type {City} from '@veduta/app/cities/city';
import {usePlaceDetails} from '@veduta/app/hooks/usePlaceDetails';
import {usePreference} from '@veduta/app/hooks/usePreference';

interface LandmarkChoice {
  /** The landmarks that a scene of the city will show. Undefined until the server has named them. */
  landmarks: string[] | undefined;
  usesNearbyCity: boolean;
  setUsesNearbyCity: (usesNearbyCity: boolean) => void;
}

/** A suburb can show the landmarks of the city beside it. The choice is remembered for each suburb. */
export function useLandmarkChoice(city: City): LandmarkChoice {
  const {data: details} = usePlaceDetails(city);
  const [placeIds, setPlaceIds] = usePreference('nearbyCityPlaceIds');
  const placeId = city.place.id;
  const chosenCity = placeIds.includes(placeId) ? details?.nearbyCity : null;

  const setUsesNearbyCity = useCallback(
    (usesNearbyCity: boolean) => {
      const otherPlaceIds = placeIds.filter(id => id !== placeId);
      setPlaceIds(usesNearbyCity ? [...otherPlaceIds, placeId] : otherPlaceIds);
    },
    [placeId, placeIds, setPlaceIds],
  );
  return {landmarks: (chosenCity ?? details)?.landmarks, usesNearbyCity: Boolean(chosenCity), setUsesNearbyCity};
}
