import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {formatPlaceLocative} from '@veduta/app/cities/placeNames';
import {Section} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {ChannelOption, OPTION_INDENT} from '@veduta/app/components/notifications/ChannelOption';
import {NotificationSwitch} from '@veduta/app/components/notifications/NotificationSwitch';
import {ReminderPreview} from '@veduta/app/components/notifications/ReminderPreview';
import {TimeRow} from '@veduta/app/components/notifications/TimeRow';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useWidgetCity} from '@veduta/app/hooks/useWidget';

export function ReminderSection(): ReactElement {
  const intl = useIntl();
  const city = useWidgetCity();
  const [time, setTime] = usePreference('reminderTime');
  const subtitle = city
    ? intl.formatMessage(
        {defaultMessage: 'The day ahead {place}', description: 'Under the switch of the morning reminder. The place is “in Paris”'},
        {place: formatPlaceLocative(intl, city.place)},
      )
    : undefined;

  return (
    <Box>
      <ReminderPreview time={time} />
      <Section gap={0} paddingY={0}>
        <NotificationSwitch channel="reminders" subtitle={subtitle} />
        <ChannelOption />
        <TimeRow
          title={intl.formatMessage({defaultMessage: 'Time', description: 'Setting: when the morning reminder arrives'})}
          time={time}
          onChange={setTime}
          indent={OPTION_INDENT}
        />
      </Section>
    </Box>
  );
}
