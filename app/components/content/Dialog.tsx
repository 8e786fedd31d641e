import type {ReactElement, ReactNode} from 'react';
import {Modal, ScrollView} from 'react-native';

import {Box} from '@veduta/app/components/core';
import {BodyText, HeadingText, MaxFontScaleContext} from '@veduta/app/components/text';
import {MAX_FONT_SCALES} from '@veduta/app/theme';

const MAX_WIDTH = 326;

interface DialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  /** Called by Android's back button and by the screen reader's escape gesture. */
  onDismiss: () => void;
  /** The dialog's buttons, with the main one first. */
  children: ReactNode;
}

export function Dialog({isOpen, title, message, onDismiss, children}: DialogProps): ReactElement {
  return (
    <Modal visible={isOpen} transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onDismiss} aria-label={title}>
      <Box flex={1} background="backdrop">
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={{flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 16, paddingVertical: 60}}>
          <Box width="100%" background="surface" radius="card" padding={24} gap={8} style={{maxWidth: MAX_WIDTH}} onAccessibilityEscape={onDismiss}>
            <HeadingText role="heading" align="center" maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
              {title}
            </HeadingText>
            <MaxFontScaleContext value={MAX_FONT_SCALES.title}>
              <BodyText color="textSecondary" align="center">
                {message}
              </BodyText>
              <Box gap={8} paddingTop={8}>
                {children}
              </Box>
            </MaxFontScaleContext>
          </Box>
        </ScrollView>
      </Box>
    </Modal>
  );
}
