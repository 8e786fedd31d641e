import type {ReactElement} from 'react';
import {Modal} from 'react-native';
import {create} from 'zustand';

import {Box, Touchable} from '@veduta/app/components/core';
import {BodyText, SmallText} from '@veduta/app/components/text';
import type {DialogOptions} from '@veduta/app/services/system';
import {type ColorName, SHADOWS, useTheme} from '@veduta/app/theme';

const DIALOG_WIDTH = 290;
const DIALOG_RADIUS = 30;
const BUTTON_HEIGHT = 46;

const BUTTON_COLORS = {
  preferred: {background: 'accent', text: 'onAccent'},
  destructive: {background: 'dangerBackground', text: 'danger'},
  cancel: {background: 'divider', text: 'text'},
} satisfies Record<string, Record<string, ColorName>>;

interface QueuedDialog extends DialogOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useDialogQueue = create<{dialogs: QueuedDialog[]}>(() => ({dialogs: []}));

export function showBrowserDialog(options: DialogOptions): Promise<boolean> {
  return new Promise(resolve => useDialogQueue.setState(({dialogs}) => ({dialogs: [...dialogs, {...options, resolve}]})));
}

function closeDialog(isConfirmed: boolean): void {
  const {dialogs} = useDialogQueue.getState();
  useDialogQueue.setState({dialogs: dialogs.slice(1)});
  dialogs.at(0)?.resolve(isConfirmed);
}

const confirmDialog = () => closeDialog(true);
const cancelDialog = () => closeDialog(false);

function DialogButton({label, variant, onPress}: {label: string; variant: keyof typeof BUTTON_COLORS; onPress: () => void}): ReactElement {
  const {background, text} = BUTTON_COLORS[variant];
  return (
    <Touchable label={label} onPress={onPress}>
      <Box minHeight={BUTTON_HEIGHT} justify="center" paddingX={16} radius="full" background={background}>
        <BodyText weight="bold" align="center" color={text}>
          {label}
        </BodyText>
      </Box>
    </Touchable>
  );
}

/** Stands in for the platform's alert. */
export function BrowserDialog(): ReactElement | null {
  const {colors} = useTheme();
  const dialog = useDialogQueue(({dialogs}) => dialogs.at(0));
  if (!dialog) return null;
  return (
    <Modal transparent onRequestClose={cancelDialog} aria-label={dialog.title}>
      <Box flex={1} align="center" justify="center" background="backdrop">
        <Box
          width={DIALOG_WIDTH}
          gap={8}
          padding={14}
          background="surface"
          style={{borderRadius: DIALOG_RADIUS, borderWidth: 1, borderColor: colors.divider, boxShadow: SHADOWS.card}}>
          <Box gap={6} padding={8} paddingBottom={10}>
            <BodyText role="heading" weight="black">
              {dialog.title}
            </BodyText>
            <SmallText color="textSecondary">{dialog.message}</SmallText>
          </Box>
          <DialogButton label={dialog.confirmLabel} variant={dialog.isDestructive ? 'destructive' : 'preferred'} onPress={confirmDialog} />
          {dialog.cancelLabel !== null && <DialogButton label={dialog.cancelLabel} variant="cancel" onPress={cancelDialog} />}
        </Box>
      </Box>
    </Modal>
  );
}
