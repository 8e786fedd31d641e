import type {ReactElement, ReactNode} from 'react';
import {Modal, ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button, CircleButton} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {useDisclosure} from '@veduta/app/hooks/useDisclosure';
import {GUTTER} from '@veduta/app/theme';
import {DevPanel} from '@veduta/dev/panel/DevPanel';
import {PreviewTheme} from '@veduta/dev/PreviewTheme';

/** On a phone the panel opens from a button at the screen's edge. */
export function PhoneShell({children}: {children: ReactNode}): ReactElement {
  const panel = useDisclosure();
  const insets = useSafeAreaInsets();
  return (
    <PreviewTheme>
      {children}
      <Box style={{position: 'absolute', right: 0, top: '30%'}}>
        <CircleButton label="Open the dev panel" icon="construct-outline" overlay="white" onPress={panel.open} />
      </Box>
      <Modal visible={panel.isOpen} animationType="slide" onRequestClose={panel.close}>
        <Box flex={1} gap={8} background="page" paddingX={GUTTER} paddingTop={insets.top + 8} paddingBottom={insets.bottom + 8}>
          <ScrollView>
            <DevPanel />
          </ScrollView>
          <Button label="Back to the app" onPress={panel.close} />
        </Box>
      </Modal>
    </PreviewTheme>
  );
}
