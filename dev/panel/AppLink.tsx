import {type ReactElement, type ReactNode, useCallback} from 'react';
import {Linking, Platform} from 'react-native';

import {Touchable} from '@veduta/app/components/core';
import {LINK_PREFIX} from '@veduta/app/links';

/** Opens a deep link. In a browser it loads the link's page, which acts as a cold start. */
export function AppLink({label, url, children}: {label: string; url: string; children: ReactNode}): ReactElement {
  const openLink = useCallback(() => (Platform.OS === 'web' ? location.assign(url.replace(LINK_PREFIX, '/')) : void Linking.openURL(url)), [url]);
  return (
    <Touchable role="link" label={label} onPress={openLink} style={{maxWidth: '100%'}}>
      {children}
    </Touchable>
  );
}
