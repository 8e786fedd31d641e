import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';

import {useServices} from '@veduta/app/hooks/useServices';

/** Has the screen reader say `text` when it appears or changes, unless its screen is covered. VoiceOver ignores `aria-live` and the `status` and `alert` roles. */
export function useAnnouncement(text: string | null): void {
  const {system} = useServices();
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isCovered = navigation?.isFocused() === false;
    if (text !== null && !isCovered) system.announceText(text);
  }, [navigation, system, text]);
}
