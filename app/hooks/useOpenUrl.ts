import {useCallback} from 'react';
import {Linking} from 'react-native';

import {useToast} from '@veduta/app/hooks/useToast';

/** Returns a function that opens `url` outside the app, and shows an error if that fails. */
export function useOpenUrl(url: string): () => void {
  const {showError} = useToast();
  return useCallback(() => void Linking.openURL(url).catch(showError), [showError, url]);
}
