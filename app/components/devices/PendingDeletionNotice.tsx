import type {ReactElement} from 'react';
import {defineMessages, useIntl} from 'react-intl';

import {Icon, Row, type BoxProps} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useAnnouncement} from '@veduta/app/hooks/useAnnouncement';
import {usePendingDeletion} from '@veduta/app/hooks/useDeleteData';
import {GUTTER} from '@veduta/app/theme';

const MESSAGES = defineMessages({
  everywhere: {
    defaultMessage: 'Deleted from this phone, but not yet from our server. Keep Veduta open and online to finish.',
    description: 'Shown until the server confirms deleting all data',
  },
  thisPhone: {
    defaultMessage: 'This phone still has access to your credits. Keep Veduta open and online to finish removing it.',
    description: 'Shown until the server confirms removing this phone',
  },
});

/** Renders nothing unless the server has yet to confirm "Delete all my data". */
export function PendingDeletionNotice(boxProps: BoxProps): ReactElement | null {
  const intl = useIntl();
  const scope = usePendingDeletion();
  const message = scope && intl.formatMessage(MESSAGES[scope]);
  useAnnouncement(message);
  return message === null ? null : (
    <Row background="warningBackground" gap={12} paddingX={GUTTER} paddingY={10} {...boxProps}>
      <Icon name="time-outline" color="warning" />
      <SmallText color="warning" weight="bold" flex={1}>
        {message}
      </SmallText>
    </Row>
  );
}
