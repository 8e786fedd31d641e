import {useNavigation} from '@react-navigation/native';
import {differenceInHours} from 'date-fns/differenceInHours';
import {type ReactElement, useCallback} from 'react';
import {useIntl} from 'react-intl';

import {SEVERITY_STYLES} from '@veduta/app/components/alerts/severityStyles';
import {Box, Icon, Row, Touchable} from '@veduta/app/components/core';
import {BodyText, CaptionText, SmallText} from '@veduta/app/components/text';
import {SHEET_ROW_HEIGHT} from '@veduta/app/components/weather/sheetLayout';
import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {GUTTER, ICON_SIZES} from '@veduta/app/theme';
import type {WeatherAlert} from '@veduta/domain/weather/snapshot';

/** A later expiry is ambiguous without its day. */
const MAX_HOURS_WITHOUT_WEEKDAY = 12;

interface AlertBannerProps {
  cityId: string;
  alert: WeatherAlert;
  /** When it is above 0, the banner opens the list of the city's alerts instead of `alert`. */
  otherAlertCount?: number;
}

export function AlertBanner({cityId, alert, otherAlertCount = 0}: AlertBannerProps): ReactElement {
  const intl = useIntl();
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const {formatTime, formatDateTime} = useFormatter();
  const {icon, background, accent, label} = SEVERITY_STYLES[alert.severity];

  const openAlerts = useCallback(
    () => (otherAlertCount > 0 ? navigation.navigate('Alerts', {cityId}) : navigation.navigate('Alert', {cityId, alertId: alert.id})),
    [alert.id, cityId, navigation, otherAlertCount],
  );

  const time = differenceInHours(alert.expires, now) < MAX_HOURS_WITHOUT_WEEKDAY ? formatTime(alert.expires) : formatDateTime(alert.expires, 'weekday');
  const expiry = intl.formatMessage({defaultMessage: 'Until {time}', description: 'When a weather alert ends. The time may include a weekday'}, {time});
  const otherAlerts = intl.formatMessage(
    {defaultMessage: '{count, plural, one {# more alert} other {# more alerts}}', description: 'Screen reader text of the alert banner'},
    {count: otherAlertCount},
  );
  const labelParts = [alert.title, intl.formatMessage(label), expiry, alert.source, ...(otherAlertCount > 0 ? [otherAlerts] : [])];

  return (
    <Box background={background}>
      <Touchable label={labelParts.join(', ')} onPress={openAlerts}>
        <Row gap={12} minHeight={SHEET_ROW_HEIGHT} paddingX={GUTTER} paddingY={6}>
          <Icon name={icon} color={accent} />
          <Box flex={1}>
            <BodyText color={accent} weight="bold">
              {alert.title}
            </BodyText>
            <CaptionText color={accent}>{`${expiry} · ${alert.source}`}</CaptionText>
          </Box>
          {otherAlertCount > 0 && <SmallText color={accent} weight="black">{`+${otherAlertCount}`}</SmallText>}
          <Icon name="chevron-forward" color={accent} size={ICON_SIZES.chip} />
        </Row>
      </Touchable>
    </Box>
  );
}
