import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {formatPlaceLocative} from '@veduta/app/cities/placeNames';
import {ListRow, Section} from '@veduta/app/components/content';
import {ChannelOption} from '@veduta/app/components/notifications/ChannelOption';
import {NotificationSwitch} from '@veduta/app/components/notifications/NotificationSwitch';
import {SETTINGS_TITLES} from '@veduta/app/components/settings/messages';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {useRainWarningCity} from '@veduta/app/hooks/useRainWarningCity';
import {RAIN_WARNING_LEAD_MINUTES} from '@veduta/app/notifications/rainWarningPlan';
import {toEpochDayTime} from '@veduta/domain/time';

export function RainWarningSection(): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const {formatHour} = useFormatter();
  const city = useRainWarningCity();
  const [quietHours] = usePreference('quietHours');
  const openQuietHours = useCallback(() => navigation.navigate('QuietHours'), [navigation]);

  const subtitle = city
    ? intl.formatMessage(
        {defaultMessage: 'About {minuteCount} min before rain or snow {place}', description: 'Under the switch of the rain warning. The place is “in Paris”'},
        {minuteCount: RAIN_WARNING_LEAD_MINUTES, place: formatPlaceLocative(intl, city.place)},
      )
    : undefined;
  const quietHoursText = quietHours.isOn
    ? intl.formatMessage(
        {defaultMessage: '{start} to {end}', description: 'The quiet hours, such as “10 PM to 7 AM”'},
        {start: formatHour(toEpochDayTime(quietHours.start)), end: formatHour(toEpochDayTime(quietHours.end))},
      )
    : intl.formatMessage({defaultMessage: 'None', description: 'The user has no quiet hours'});

  return (
    <Section gap={0} paddingY={0}>
      <NotificationSwitch channel="rain" subtitle={subtitle} />
      <ChannelOption>
        <ListRow title={intl.formatMessage(SETTINGS_TITLES.QuietHours)} value={quietHoursText} onPress={openQuietHours} />
      </ChannelOption>
    </Section>
  );
}
