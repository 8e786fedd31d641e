import {memo, type ReactElement} from 'react';
import {useIntl} from 'react-intl';

import {Box, Row} from '@veduta/app/components/core';
import {listDayFacts} from '@veduta/app/components/day/dayFacts';
import {CapitalsText, CaptionText, HeadingText} from '@veduta/app/components/text';
import {useCurrentMinute} from '@veduta/app/hooks/useCurrentMinute';
import {useFormatter} from '@veduta/app/hooks/useFormatter';
import {getBodyFontScale, GUTTER, useTheme} from '@veduta/app/theme';
import type {DayPoint, HourPoint} from '@veduta/domain/weather/snapshot';

/** It grows with the text, so the facts fill three columns, two or one. */
const MIN_COLUMN_WIDTH = 112;

export const DayFactsSection = memo(function DayFactsSection({day, hours}: {day: DayPoint; hours: HourPoint[]}): ReactElement {
  const {colors} = useTheme();
  const facts = listDayFacts({intl: useIntl(), formatter: useFormatter(), now: useCurrentMinute(), day, hours});
  const flexBasis = MIN_COLUMN_WIDTH * Math.max(getBodyFontScale(), 1);

  return (
    <Box paddingX={GUTTER} overflow="hidden">
      {/* The margin clips the first row's separator. */}
      <Row wrap align="stretch" style={{marginTop: -1}}>
        {facts.map(({title, value, caption}) => (
          <Box key={title} accessible gap={2} paddingY={10} style={{flexBasis, flexGrow: 1, paddingRight: 4, borderTopWidth: 1, borderColor: colors.divider}}>
            <CapitalsText color="textSecondary">{title}</CapitalsText>
            <HeadingText>{value}</HeadingText>
            <CaptionText color="textSecondary">{caption}</CaptionText>
          </Box>
        ))}
      </Row>
    </Box>
  );
});
