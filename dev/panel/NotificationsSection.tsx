import {format} from 'date-fns';
import {type ReactElement, useCallback} from 'react';

import {AppIcon} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {CaptionText, SmallText} from '@veduta/app/components/text';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import type {LocalNotification} from '@veduta/app/services/notificationCenter';
import {useNotificationState} from '@veduta/dev/notifications/notificationState';
import {AppLink} from '@veduta/dev/panel/AppLink';
import {PanelActions, PanelButton, PanelSection} from '@veduta/dev/panel/controls';

function DeliveredNotification({title, body, url}: LocalNotification): ReactElement {
  return (
    <AppLink label={`${title}: ${body}`} url={url}>
      <Row gap={10} padding={10} radius="card" background="page">
        <AppIcon size={34} />
        <Box flex={1}>
          <SmallText weight="bold">{title}</SmallText>
          <SmallText>{body}</SmallText>
        </Box>
      </Row>
    </AppLink>
  );
}

export function NotificationsSection(): ReactElement {
  const runtime = useRuntime();
  const {delivered, pushCalls, scheduled} = useNotificationState();
  const nextReminder = scheduled.at(0);
  const deliverNextReminder = useCallback(() => nextReminder && runtime.services.notificationCenter.showNotification(nextReminder), [nextReminder, runtime]);
  const runBackgroundRefresh = useCallback(() => refreshWeatherInBackground(runtime), [runtime]);

  return (
    <PanelSection title="Notifications" icon="notifications-outline">
      <SmallText>{nextReminder ? `Next reminder: ${format(nextReminder.date, 'EEE d MMM, HH:mm O')}` : 'No reminder is scheduled. Turn it on in Settings.'}</SmallText>
      <PanelActions>
        {nextReminder && <PanelButton label="Deliver it now" onPress={deliverNextReminder} />}
        <PanelButton label="Run background refresh" onPress={runBackgroundRefresh} />
      </PanelActions>
      {delivered.map(notification => (
        <DeliveredNotification key={notification.id} {...notification} />
      ))}
      <CaptionText color="textSecondary">Push calls: {pushCalls.join(' · ')}</CaptionText>
    </PanelSection>
  );
}
