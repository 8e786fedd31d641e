import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';

import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {useToast} from '@veduta/app/hooks/useToast';

/** Returns a function that selects a city and leaves Onboarding or the city picker. */
export function useShowCity(): (cityId: string) => void {
  const {cities} = useRuntime();
  const navigation = useNavigation();
  const {showError} = useToast();
  const [hasOnboarded, setHasOnboarded] = usePreference('hasOnboarded');

  return useCallback(
    cityId => {
      cities.selectCity(cityId).catch(showError);
      if (hasOnboarded) {
        navigation.goBack();
      } else {
        // The root navigator then replaces the onboarding screens with the tabs.
        setHasOnboarded(true);
      }
    },
    [cities, hasOnboarded, navigation, setHasOnboarded, showError],
  );
}
