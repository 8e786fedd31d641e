import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Section} from '@veduta/app/components/content';
import {Box, Icon, Row} from '@veduta/app/components/core';
import {BodyText, CapitalsText, HeadingText, MaxFontScaleContext} from '@veduta/app/components/text';
import {QuantityText} from '@veduta/app/components/weather/QuantityText';
import {SunPath} from '@veduta/app/components/weather/SunPath';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {MAX_FONT_SCALES} from '@veduta/app/theme';
import {WEATHER_MESSAGES} from '@veduta/app/weather/weatherMessages';
import type {OffsetTime} from '@veduta/domain/time';
import type {Forecast} from '@veduta/domain/weather/forecast';

interface SunEventProps {
  title: string;
  time: OffsetTime | null;
  align: 'flex-start' | 'flex-end';
}

function SunEvent({title, time, align}: SunEventProps): ReactElement {
  const intl = useIntl();
  const {formatTime} = useFormatter();
  // "AM" and "PM" at title size would leave no width for the diagram.
  const [digits, ...dayPeriodWords] = time === null ? [] : formatTime(time).split(/\s/);
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <Box accessible align={align}>
        <CapitalsText color="textSecondary">{title}</CapitalsText>
        {time === null ? (
          <HeadingText>{intl.formatMessage({defaultMessage: 'Not today', description: 'Replaces the time of a sunrise or sunset that does not occur'})}</HeadingText>
        ) : (
          <QuantityText value={digits} unit={dayPeriodWords.join(' ')} />
        )}
      </Box>
    </MaxFontScaleContext>
  );
}

export function SunSection({forecast: {sunrise, sunset, localTime, isDaylight}}: {forecast: Forecast}): ReactElement {
  const intl = useIntl();

  if (sunrise === null && sunset === null) {
    return (
      <Section>
        <Row gap={12}>
          <Icon name={isDaylight ? 'sunny-outline' : 'moon-outline'} color={isDaylight ? 'sun' : 'textSecondary'} />
          <BodyText flex={1}>
            {isDaylight
              ? intl.formatMessage({defaultMessage: 'The sun doesn’t set today', description: 'Shown during polar day'})
              : intl.formatMessage({defaultMessage: 'The sun doesn’t rise today', description: 'Shown during polar night'})}
          </BodyText>
        </Row>
      </Section>
    );
  }
  return (
    <Section>
      <Row gap={12}>
        <SunEvent title={intl.formatMessage(WEATHER_MESSAGES.sunrise)} time={sunrise} align="flex-start" />
        <Box flex={1}>{sunrise !== null && sunset !== null && <SunPath sunrise={sunrise} sunset={sunset} localTime={localTime} />}</Box>
        <SunEvent title={intl.formatMessage(WEATHER_MESSAGES.sunset)} time={sunset} align="flex-end" />
      </Row>
    </Section>
  );
}
