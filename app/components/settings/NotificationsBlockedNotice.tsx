import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {TextButton} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {useOpenSettings} from '@veduta/app/hooks/useOpenSettings';
import {COMMON_MESSAGES} from '@veduta/app/lang/commonMessages';

export function NotificationsBlockedNotice(): ReactElement {
  const intl = useIntl();
  const openSettings = useOpenSettings();
  return (
    <Box role="alert" align="flex-start" background="warningBackground" radius="control" paddingX={12} paddingTop={12} style={{marginVertical: 8}}>
      <SmallText color="warning" weight="bold">
        {intl.formatMessage({defaultMessage: 'Notifications are off for Veduta. Allow them in your phone’s settings.', description: 'The notification permission is denied'})}
      </SmallText>
      <TextButton role="link" size="medium" label={intl.formatMessage(COMMON_MESSAGES.openSettings)} onPress={openSettings} />
    </Box>
  );
}
