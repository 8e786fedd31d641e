import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import type {City} from '@veduta/app/cities/city';
import {SEVERITY_STYLES} from '@veduta/app/components/alerts/severityStyles';
import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {BodyText, CaptionText, SmallText} from '@veduta/app/components/text';
import {SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {GUTTER, ICON_SIZES} from '@veduta/app/theme';
import {formatAlertTiming} from '@veduta/app/weather/alertFormat';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import {hasAlertStarted} from '@veduta/domain/weather/alerts';
import type {WeatherAlert} from '@veduta/domain/weather/snapshot';

interface AlertBannerProps {
  city: City;
  alert: WeatherAlert;
  /** When it is above 0, the banner opens the list of the city's alerts instead of `alert`. */
  otherAlertCount?: number;
  hasCheckFailed?: boolean;
}

export function AlertBanner({city, alert, otherAlertCount = 0, hasCheckFailed = false}: AlertBannerProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const formatter = useFormatter();
  const {icon, background, accent, label} = SEVERITY_STYLES[alert.severity];

  const openAlerts = useCallback(
    () => (otherAlertCount > 0 ? navigation.navigate('Alerts', {cityId: city.id}) : navigation.navigate('Alert', {cityId: city.id, alertId: alert.id})),
    [alert.id, city.id, navigation, otherAlertCount],
  );

  const timing = formatAlertTiming({intl, formatter}, alert, city.place.name, now);
  const details = [timing, alert.source, hasCheckFailed && intl.formatMessage(WEATHER_MESSAGES.couldNotCheckAlerts)].filter(Boolean);
  const otherAlerts = intl.formatMessage(
    {defaultMessage: '{count, plural, one {# more alert} other {# more alerts}}', description: 'Screen reader text of the alert banner'},
    {count: otherAlertCount},
  );
  const labelParts = [alert.title, intl.formatMessage(label), ...details, ...(otherAlertCount > 0 ? [otherAlerts] : [])];

  return (
    <Box background={background}>
      <Touchable label={labelParts.join(', ')} onPress={openAlerts}>
        <Row gap={12} minHeight={SHEET_ROW_HEIGHT} paddingX={GUTTER} paddingY={6}>
          <Icon name={hasAlertStarted(alert, now) ? icon : 'time-outline'} color={accent} />
          <Box flex={1}>
            <BodyText color={accent} weight="bold">
              {alert.title}
            </BodyText>
            <CaptionText color={accent}>{details.join(' · ')}</CaptionText>
          </Box>
          {otherAlertCount > 0 && <SmallText color={accent} weight="black">{`+${otherAlertCount}`}</SmallText>}
          <Icon name="chevron-forward" color={accent} size={ICON_SIZES.chip} />
        </Row>
      </Touchable>
    </Box>
  );
}
