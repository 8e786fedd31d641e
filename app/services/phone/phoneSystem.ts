import {AccessibilityInfo, Alert, type AlertButton, Dimensions, Linking} from 'react-native';

import type {DialogOptions, SystemUi} from '@veduta/app/services/system';

function showDialog({title, message, confirmLabel, cancelLabel, isDestructive = false}: DialogOptions): Promise<boolean> {
  return new Promise(resolve => {
    const cancelButtons: AlertButton[] = cancelLabel === null ? [] : [{text: cancelLabel, style: 'cancel', onPress: () => resolve(false)}];
    const confirmButton: AlertButton = {text: confirmLabel, style: isDestructive ? 'destructive' : 'default', isPreferred: !isDestructive, onPress: () => resolve(true)};
    // Android makes the last button the positive one.
    Alert.alert(title, message, [...cancelButtons, confirmButton], {cancelable: true, onDismiss: () => resolve(false)});
  });
}

export function createPhoneSystem(): SystemUi {
  let receivedUrl: string | null = null;
  Linking.addEventListener('url', ({url}) => {
    receivedUrl = url;
  });

  return {
    openSettings: () => Linking.openSettings(),
    showDialog,
    announceText: text => AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true}),
    getScreenSize: () => Dimensions.get('screen'),
    consumeReceivedUrl() {
      const url = receivedUrl;
      receivedUrl = null;
      return url;
    },
  };
}
