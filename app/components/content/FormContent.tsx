import type {ReactElement, RefAttributes} from 'react';
import {KeyboardAvoidingView, Platform, type ScrollView, type ScrollViewProps} from 'react-native';

import {ScrollContent} from '@veduta/app/components/content/ScrollContent';

/**
 * The `ScrollContent` of a screen with a text field. It ends above the keyboard: an edge-to-edge Android window does not
 * resize, and on iOS `KeyboardAvoidingView` ignores a sheet's offset from the top of the window.
 */
export function FormContent(scrollProps: ScrollViewProps & RefAttributes<ScrollView>): ReactElement {
  return (
    <KeyboardAvoidingView enabled={Platform.OS === 'android'} behavior="padding" style={{flex: 1}}>
      {/* eslint-disable-next-line no-restricted-syntax -- KeyboardAvoidingView covers Android. */}
      <ScrollContent automaticallyAdjustKeyboardInsets keyboardShouldPersistTaps="handled" {...scrollProps} />
    </KeyboardAvoidingView>
  );
}
