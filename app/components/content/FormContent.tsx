import type {ReactElement} from 'react';
import {KeyboardAvoidingView, type ScrollViewProps} from 'react-native';

import {ScrollContent} from '@veduta/app/components/content/ScrollContent';

/** The `ScrollContent` of a screen with a text field. It ends above the keyboard, because an edge-to-edge Android window does not resize. */
export function FormContent(scrollProps: ScrollViewProps): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={{flex: 1}}>
      <ScrollContent keyboardShouldPersistTaps="handled" {...scrollProps} />
    </KeyboardAvoidingView>
  );
}
