import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {useCityActions} from '@veduta/app/hooks/useCityActions';
import {usePreference} from '@veduta/app/hooks/usePreference';

/** Returns a function that selects a city and leaves Onboarding or the city picker. */
export function useShowCity(): (cityId: string) => void {
  const {selectCity} = useCityActions();
  const navigation = useNavigation();
  const [hasOnboarded, setHasOnboarded] = usePreference('hasOnboarded');

  return useCallback(
    cityId => {
      selectCity(cityId);
      if (hasOnboarded) {
        navigation.goBack();
      } else {
        // The root navigator then replaces the onboarding screens with the tabs.
        setHasOnboarded(true);
      }
    },
    [hasOnboarded, navigation, selectCity, setHasOnboarded],
  );
}
