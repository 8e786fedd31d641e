import {format} from 'date-fns';
import {type ReactElement, useCallback} from 'react';

import {AppIcon} from '@veduta/app/components/content';
import {Box, Row} from '@veduta/app/components/core';
import {CaptionText, SmallText} from '@veduta/app/components/text';
import {useRuntime} from '@veduta/app/hooks/useRuntime';
import {refreshWeatherInBackground} from '@veduta/app/runtime/backgroundRefresh';
import type {LocalNotification, NotificationChannel} from '@veduta/app/services/notificationCenter';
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

function NextNotification({channel, name}: {channel: NotificationChannel; name: string}): ReactElement {
  const {notificationCenter} = useRuntime().services;
  const notification = useNotificationState(({scheduled}) => scheduled.find(candidate => candidate.channel === channel));
  const deliverNotification = useCallback(() => notification && notificationCenter.showNotification(notification), [notification, notificationCenter]);

  if (!notification) return <SmallText>{`No ${name} is scheduled.`}</SmallText>;
  return (
    <>
      <SmallText>{`Next ${name}: ${format(notification.date, 'EEE d MMM, HH:mm O')}`}</SmallText>
      <PanelActions>
        <PanelButton label="Deliver it now" onPress={deliverNotification} />
      </PanelActions>
    </>
  );
}

export function NotificationsSection(): ReactElement {
  const runtime = useRuntime();
  const {delivered, pushCalls} = useNotificationState();
  const runBackgroundRefresh = useCallback(() => refreshWeatherInBackground(runtime), [runtime]);

  return (
    <PanelSection title="Notifications" icon="notifications-outline">
      <NextNotification channel="reminders" name="reminder" />
      <NextNotification channel="rain" name="rain warning" />
      <PanelActions>
        <PanelButton label="Run background refresh" onPress={runBackgroundRefresh} />
      </PanelActions>
      {delivered.map(notification => (
        <DeliveredNotification key={notification.id} {...notification} />
      ))}
      <CaptionText color="textSecondary">Push calls: {pushCalls.join(' · ')}</CaptionText>
    </PanelSection>
  );
}
