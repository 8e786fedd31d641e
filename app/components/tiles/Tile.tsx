import type {ReactElement, ReactNode} from 'react';
import {Svg} from 'react-native-svg';

import type {City} from '@veduta/app/cities/city';
import {Box, Row} from '@veduta/app/components/core';
import {DayLink} from '@veduta/app/components/day/DayLink';
import {CapitalsText, SmallText} from '@veduta/app/components/text';
import {QuantityText} from '@veduta/app/components/weather/QuantityText';
import {getBodyFontScale} from '@veduta/app/theme';
import type {DayMetric} from '@veduta/app/weather/metrics';
import {getLocalDate} from '@veduta/domain/time';
import type {Forecast} from '@veduta/domain/weather/forecast';

/** The width grows with the text, so large text and narrow phones get one column. */
const MIN_SIZE = {width: 160, height: 116};
const GRAPHIC_SIZE = 54;

export interface TileSubject {
  city: City;
  forecast: Forecast;
}

interface TileProps extends TileSubject {
  /** The chart of today that the tile opens. */
  metric?: DayMetric;
  title: string;
  value: string;
  unit?: string;
  caption: string;
  /** SVG content, centered on the origin. */
  children: ReactNode;
}

export function Tile({city, forecast, metric, title, value, unit, caption, children}: TileProps): ReactElement {
  const label = [title, [value, unit].join(' ').trim(), caption].filter(Boolean).join(', ');
  return (
    <DayLink
      label={label}
      cityId={city.id}
      date={getLocalDate(forecast.localTime)}
      metric={metric}
      style={{flexBasis: MIN_SIZE.width * Math.max(getBodyFontScale(), 1), flexGrow: 1, flexShrink: 1}}>
      <Box minHeight={MIN_SIZE.height} justify="space-between" padding={12} radius="control" background="tile" style={{flexGrow: 1}}>
        <CapitalsText color="textSecondary">{title}</CapitalsText>
        <Row>
          <Box flex={1}>
            <QuantityText value={value} unit={unit} />
          </Box>
          <Svg width={GRAPHIC_SIZE} height={GRAPHIC_SIZE} viewBox={`${-GRAPHIC_SIZE / 2} ${-GRAPHIC_SIZE / 2} ${GRAPHIC_SIZE} ${GRAPHIC_SIZE}`} style={{marginTop: -2}} aria-hidden>
            {children}
          </Svg>
        </Row>
        <SmallText color="textSecondary" style={{flexGrow: 1}}>
          {caption}
        </SmallText>
      </Box>
    </DayLink>
  );
}
