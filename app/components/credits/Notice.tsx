import type {ReactElement, ReactNode} from 'react';

import {Icon, type IconName, Row} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {GUTTER, HEIGHTS} from '@veduta/app/theme';

interface NoticeProps {
  message: string;
  icon?: IconName;
  /** An action at the trailing edge. */
  children?: ReactNode;
}

/** An edge-to-edge line of information. */
export function Notice({message, icon = 'information-circle-outline', children}: NoticeProps): ReactElement {
  useAnnouncement(message);
  return (
    <Row background="tint" gap={12} minHeight={HEIGHTS.button} paddingX={GUTTER} paddingY={8}>
      <Icon name={icon} color="accent" />
      <BodyText weight="bold" flex={1}>
        {message}
      </BodyText>
      {children}
    </Row>
  );
}
