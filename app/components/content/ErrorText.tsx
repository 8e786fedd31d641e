import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';

import {SmallText, type StyledTextProps} from '@veduta/app/components/text';

interface ErrorTextProps extends Pick<StyledTextProps, 'align'> {
  children: string;
}

/** An error beside the control that caused it. It announces itself, because on a phone the `alert` role does not. */
export function ErrorText({align, children}: ErrorTextProps): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
  return (
    <SmallText role="alert" color="danger" align={align}>
      {children}
    </SmallText>
  );
}
