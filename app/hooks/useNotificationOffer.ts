import {useEffect} from 'react';
import {useStore} from 'zustand';

import {useDisclosure} from '@veduta/app/hooks/useDisclosure';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRuntime} from '@veduta/app/hooks/useRuntime';

const OFFER_LAUNCH_NUMBER = 2;

/** Opens once, from the second launch on, unless the user has already turned a notification on. */
export function useNotificationOffer(canShowOffer: boolean): {isOpen: boolean; close: () => void} {
  const {isOpen, open, close} = useDisclosure();
  const [hasSeenOffer, setHasSeenOffer] = usePreference('hasSeenNotificationOffer');
  const isDue = useStore(useRuntime().preferences, state => state.launchCount >= OFFER_LAUNCH_NUMBER && !state.isReminderOn && !state.areAlertsOn);

  useEffect(() => {
    if (canShowOffer && isDue && !hasSeenOffer) {
      open();
      setHasSeenOffer(true);
    }
  }, [canShowOffer, hasSeenOffer, isDue, open, setHasSeenOffer]);

  return {isOpen, close};
}
