import type {ReactElement} from 'react';
import {useIntl} from 'react-intl';
import {Line, Svg} from 'react-native-svg';

import {Box, Row} from '@veduta/app/components/core';
import {DASHED_STROKE} from '@veduta/app/components/day/ChartPlot';
import {CaptionText} from '@veduta/app/components/text';
import {TEXT_STYLES, useTheme} from '@veduta/app/theme';
import {METRIC_NAMES} from '@veduta/app/weather/metrics';
import {getHourAmount} from '@veduta/domain/weather/precipitation';
import type {HourPoint} from '@veduta/domain/weather/snapshot';

const DASHES_WIDTH = 18;

/** It is as high as the other charts' headline, so that the facts below it stay in place. */
export function TemperatureLegend({hours}: {hours: HourPoint[]}): ReactElement {
  const intl = useIntl();
  const {colors} = useTheme();
  return (
    <Row wrap minHeight={TEXT_STYLES.small.lineHeight} style={{columnGap: 16}}>
      <Row gap={6}>
        <Svg width={DASHES_WIDTH} height={2}>
          <Line {...DASHED_STROKE} x1={1} x2={DASHES_WIDTH} y1={1} y2={1} stroke={colors.mutedMark} />
        </Svg>
        <CaptionText color="textSecondary">{intl.formatMessage({defaultMessage: 'Feels like', description: 'Legend of a chart: the apparent temperature'})}</CaptionText>
      </Row>
      {hours.some(hour => getHourAmount(hour) > 0) && (
        <Row gap={6}>
          <Box width={8} height={10} background="accent" style={{borderRadius: 2}} />
          <CaptionText color="textSecondary">{intl.formatMessage(METRIC_NAMES.precipitation)}</CaptionText>
        </Row>
      )}
    </Row>
  );
}
