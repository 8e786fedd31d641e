import type {ReactElement, ReactNode} from 'react';

import {Box} from '@veduta/app/components/core';
import {CaptionText} from '@veduta/app/components/text';
import {WeatherIcon} from '@veduta/app/components/weather/ConditionIcon';
import {type ColorName, getBodyFontScale, TEXT_STYLES, useTheme} from '@veduta/app/theme';
import type {WeatherIconName} from '@veduta/app/weather/conditionIconLayers';

export const CURVE_HEIGHT = 48;
const ICON_SIZE = 26;
const MARKER_SIZE = 11;
const LABEL_GAP = 5;

export interface ColumnLayout {
  width: number;
  /** The height of the temperature curve above the column's bottom edge. */
  curveLevel: number;
}

interface HourlyColumnProps extends ColumnLayout {
  title: string;
  iconName: WeatherIconName;
  chance?: string | null;
  /** A dot on the curve. A column with one also has a bold title. */
  marker?: {fill: ColorName; outline: ColorName};
  /** The label that sits on the curve. */
  children: ReactNode;
}

export function HourlyColumn({width, curveLevel, title, iconName, chance, marker, children}: HourlyColumnProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Box width={width} align="center" gap={2} style={{flexGrow: 1}}>
      <CaptionText color={marker ? 'text' : 'textSecondary'} weight={marker ? 'bold' : 'regular'}>
        {title}
      </CaptionText>
      <WeatherIcon name={iconName} size={ICON_SIZE} />
      {chance && (
        <CaptionText color="accent" weight="bold">
          {chance}
        </CaptionText>
      )}
      <Box
        minHeight={CURVE_HEIGHT + TEXT_STYLES.body.lineHeight * getBodyFontScale()}
        align="center"
        justify="flex-end"
        paddingBottom={curveLevel + LABEL_GAP}
        style={{flexGrow: 1}}>
        {children}
        {marker && (
          <Box
            width={MARKER_SIZE}
            height={MARKER_SIZE}
            radius="full"
            background={marker.fill}
            style={{position: 'absolute', bottom: curveLevel - MARKER_SIZE / 2, borderWidth: 2, borderColor: colors[marker.outline]}}
          />
        )}
      </Box>
    </Box>
  );
}
