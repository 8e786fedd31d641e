import type {ReactElement, ReactNode} from 'react';

import {Icon, type IconName, Row} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {GUTTER, MIN_TARGET_SIZE} from '@veduta/app/theme';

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
    <Row background="tint" gap={12} minHeight={MIN_TARGET_SIZE} paddingX={GUTTER} paddingY={4}>
      <Icon name={icon} color="accent" />
      <SmallText weight="bold" flex={1}>
        {message}
      </SmallText>
      {children}
    </Row>
  );
}
