import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import type {ReactElement, ReactNode} from 'react';
import {type IntlShape, useIntl} from 'react-intl';

import {SEVERITY_STYLES} from '@veduta/app/components/alerts/severityStyles';
import {ListRow, ListSection, Section} from '@veduta/app/components/content';
import {Icon, type IconName, Row} from '@veduta/app/components/core';
import {BodyText, CapitalsText, TitleText} from '@veduta/app/components/text';
import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {useOpenUrl} from '@veduta/app/hooks/useOpenUrl';
import {HEIGHTS} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {OffsetTime} from '@veduta/domain/time';
import {getAlertStart, hasAlertStarted, isAlertOpenEnded} from '@veduta/domain/weather/alerts';
import type {WeatherAlert} from '@veduta/domain/weather/snapshot';

const MAX_HOURS_SHOWN = 48;

function formatDuration(intl: IntlShape, minuteCount: number): string {
  const hours = Math.floor(minuteCount / 60);
  if (hours >= MAX_HOURS_SHOWN) {
    return intl.formatMessage(
      {defaultMessage: 'in {days, plural, one {# day} other {# days}}', description: 'Time until a weather alert starts or ends'},
      {days: Math.round(hours / 24)},
    );
  }
  return intl.formatMessage(
    {defaultMessage: 'in {hours, plural, =0 {{minutes} min} other {# h {minutes} min}}', description: 'Time until a weather alert starts or ends'},
    {hours, minutes: minuteCount % 60},
  );
}

function formatCountdown(intl: IntlShape, alert: WeatherAlert, now: Date): string {
  const formatTimeUntil = (time: OffsetTime) => formatDuration(intl, differenceInMinutes(time, now));
  if (!hasAlertStarted(alert, now)) {
    return intl.formatMessage(
      {defaultMessage: 'starts {duration}', description: 'About a weather alert. The duration is “in 2 days”'},
      {duration: formatTimeUntil(getAlertStart(alert))},
    );
  }
  if (isAlertOpenEnded(alert)) return intl.formatMessage(WEATHER_MESSAGES.untilFurtherNotice);
  return intl.formatMessage({defaultMessage: 'ends {duration}', description: 'About a weather alert. The duration is “in 2 days”'}, {duration: formatTimeUntil(alert.expires)});
}

function AlertField({icon, name, value}: {icon: IconName; name: string; value: string}): ReactElement {
  return (
    <Row accessible gap={12} minHeight={HEIGHTS.row} paddingY={4}>
      <Icon name={icon} color="textSecondary" />
      <Row flex={1} wrap justify="space-between" style={{columnGap: 12}}>
        <BodyText color="textSecondary">{name}</BodyText>
        <BodyText weight="bold">{value}</BodyText>
      </Row>
    </Row>
  );
}

function AlertLink({url}: {url: string}): ReactElement {
  const intl = useIntl();
  const openUrl = useOpenUrl(url);
  return (
    <ListSection>
      <ListRow
        title={intl.formatMessage({defaultMessage: 'Read the full alert', description: 'Link to the web page of a weather alert'})}
        tone="accent"
        isExternal
        onPress={openUrl}
      />
    </ListSection>
  );
}

interface AlertDetailsProps {
  alert: WeatherAlert;
  cityName: string;
  /** Notices of what failed to load. */
  children: ReactNode;
}

export function AlertDetails({alert, cityName, children}: AlertDetailsProps): ReactElement {
  const intl = useIntl();
  const now = useCurrentMinute();
  const {formatDateTime} = useFormatter();
  const {icon, background, accent, text, label} = SEVERITY_STYLES[alert.severity];

  return (
    <>
      <Section background={background} paddingY={24}>
        <Row gap={8}>
          <Icon name={icon} color={accent} />
          <CapitalsText color={accent} flex={1}>
            {intl.formatMessage(label)}
          </CapitalsText>
        </Row>
        <TitleText role="heading" color={text}>
          {alert.title}
        </TitleText>
        <BodyText color={text}>{`${cityName} · ${formatCountdown(intl, alert, now)}`}</BodyText>
      </Section>
      <ListSection>
        <AlertField
          icon="time-outline"
          name={intl.formatMessage({defaultMessage: 'Effective', description: 'Label of the time at which a weather alert starts'})}
          value={formatDateTime(getAlertStart(alert), 'weekdayDayMonth')}
        />
        {!isAlertOpenEnded(alert) && (
          <AlertField
            icon="hourglass-outline"
            name={intl.formatMessage({defaultMessage: 'Expires', description: 'Label of the time at which a weather alert ends'})}
            value={formatDateTime(alert.expires, 'weekdayDayMonth')}
          />
        )}
        {alert.source !== '' && (
          <AlertField
            icon="business-outline"
            name={intl.formatMessage({defaultMessage: 'Source', description: 'Label of the agency that issued a weather alert'})}
            value={alert.source}
          />
        )}
      </ListSection>
      {children}
      {alert.description !== null && (
        <Section title={intl.formatMessage({defaultMessage: 'From the issuing agency', description: 'Heading above the text of a weather alert'})} paddingY={16}>
          <BodyText selectable>{alert.description}</BodyText>
        </Section>
      )}
      {alert.detailsUrl !== null && <AlertLink url={alert.detailsUrl} />}
    </>
  );
}
