import {Pressable, Text, View} from 'react-native';
import {createStore, useStore} from 'zustand';

import type {DialogOptions, SystemUi} from '@veduta/app/services/system';

type OpenDialog = DialogOptions & {confirmDialog: () => void; cancelDialog: () => void};

export class FakeSystemUi implements SystemUi {
  readonly dialogStore = createStore<{dialog: OpenDialog | null}>(() => ({dialog: null}));
  openSettings = jest.fn().mockResolvedValue(undefined);
  announceText = jest.fn();
  consumeReceivedUrl = jest.fn(() => null);
  getScreenSize = () => ({width: 390, height: 844});

  showDialog(options: DialogOptions) {
    return new Promise<boolean>(resolve => {
      const closeDialog = (isConfirmed: boolean) => {
        this.dialogStore.setState({dialog: null});
        resolve(isConfirmed);
      };
      this.dialogStore.setState({dialog: {...options, confirmDialog: () => closeDialog(true), cancelDialog: () => closeDialog(false)}});
    });
  }
}

/** Renders the open alert, so that a test finds its text and buttons like any other. */
export function FakeDialog({system}: {system: FakeSystemUi}) {
  const {dialog} = useStore(system.dialogStore);
  if (!dialog) return null;
  return (
    <View testID="dialog">
      <Text>{dialog.title}</Text>
      <Text>{dialog.message}</Text>
      <Pressable role="button" aria-label={dialog.confirmLabel} onPress={dialog.confirmDialog} />
      {dialog.cancelLabel !== null && <Pressable role="button" aria-label={dialog.cancelLabel} onPress={dialog.cancelDialog} />}
    </View>
  );
}
