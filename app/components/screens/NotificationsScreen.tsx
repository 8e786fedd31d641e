import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Screen, ScreenHeader, ScrollContent} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {AlertDelayNote} from '@veduta/app/components/notifications/AlertDelayNote';
import {AlertsSection} from '@veduta/app/components/notifications/AlertsSection';
import {RainWarningSection} from '@veduta/app/components/notifications/RainWarningSection';
import {ReminderSection} from '@veduta/app/components/notifications/ReminderSection';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {GUTTER} from '@veduta/app/theme';

export function NotificationsScreen(): ReactElement {
  const intl = useIntl();
  return (
    <Screen>
      <ScreenHeader title={intl.formatMessage(SETTINGS_TITLES.Notifications)} exit="back" />
      <ScrollContent>
        <ReminderSection />
        <RainWarningSection />
        <AlertsSection />
        <Box paddingX={GUTTER}>
          <AlertDelayNote />
        </Box>
      </ScrollContent>
    </Screen>
  );
}
