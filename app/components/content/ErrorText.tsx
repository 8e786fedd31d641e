import type {ReactElement} from 'react';

import {SmallText, type StyledTextProps} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';

interface ErrorTextProps extends Pick<StyledTextProps, 'align'> {
  children: string;
}

/** An error beside the control that caused it. */
export function ErrorText({align, children}: ErrorTextProps): ReactElement {
  useAnnouncement(children);
  return (
    <SmallText role="alert" color="danger" align={align}>
      {children}
    </SmallText>
  );
}
