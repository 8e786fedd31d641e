import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Section} from '@veduta/app/components/content';
import {Box, Icon, Row} from '@veduta/app/components/core';
import {BodyText, CapitalsText, HeadingText, MaxFontScaleContext, TitleText} from '@veduta/app/components/text';
import {SunPath} from '@veduta/app/components/weather/SunPath';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {usePreference} from '@veduta/app/hooks/usePreference';
import {MAX_FONT_SCALES} from '@veduta/app/theme';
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
  const [uses24HourClock] = usePreference('uses24HourClock');
  // "AM" and "PM" at title size would leave no width for the diagram.
  const TimeText = uses24HourClock ? TitleText : HeadingText;
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>
      <Box accessible align={align}>
        <CapitalsText color="textSecondary">{title}</CapitalsText>
        <TimeText>
          {time === null ? intl.formatMessage({defaultMessage: 'Not today', description: 'Replaces the time of a sunrise or sunset that does not occur'}) : formatTime(time)}
        </TimeText>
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
        <SunEvent title={intl.formatMessage({defaultMessage: 'Sunrise', description: 'Label of the time of sunrise; about 10 characters fit'})} time={sunrise} align="flex-start" />
        <Box flex={1}>{sunrise !== null && sunset !== null && <SunPath sunrise={sunrise} sunset={sunset} localTime={localTime} />}</Box>
        <SunEvent title={intl.formatMessage({defaultMessage: 'Sunset', description: 'Label of the time of sunset; about 10 characters fit'})} time={sunset} align="flex-end" />
      </Row>
    </Section>
  );
}
