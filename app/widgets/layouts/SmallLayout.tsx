import type {ReactElement} from 'react';

import {SCHEME_COLORS} from '@veduta/app/theme';
import type {ArtGeometry} from '@veduta/app/widgets/layouts/ArtLayers';
import {getConditionShapes} from '@veduta/app/widgets/layouts/glyphs';
import {AlertBadge, PrecipitationLine} from '@veduta/app/widgets/layouts/parts';
import type {LayoutProps} from '@veduta/app/widgets/layouts/widgetViews';
import type {Size} from '@veduta/domain/framing';

const PADDING = 11;
const HEADER_HEIGHT = 64;
const FOOTER_HEIGHT = 26;
const BADGE_WIDTH = 28;
const MIN_FRAME_SIDE = 32;
/** A longer temperature, such as "−12°", gets the smaller size. */
const TEMPERATURE_SIZES = {maxRegularLength: 3, regular: 32, reduced: 27};

export function getSmallGeometry({width, height}: Size): ArtGeometry {
  const side = Math.max(Math.min(width - 2 * PADDING, height - HEADER_HEIGHT - FOOTER_HEIGHT), MIN_FRAME_SIDE);
  return {
    imageFrame: {left: 0, top: 0, width, height},
    framedImageFrame: {left: Math.round((width - side) / 2), top: HEADER_HEIGHT, width: side, height: side},
    textSize: {width, height: HEADER_HEIGHT},
  };
}

export function SmallLayout({views, size, art: {overlayColor, textColor}, weather}: LayoutProps): ReactElement {
  const {Glyph, Label, Layers, Stack} = views;
  const {alert, highLow, precipitationLine, temperature} = weather;
  const widgetFrame = {left: 0, top: 0, ...size};
  const headerFrame = {left: PADDING, top: PADDING - 1, width: size.width - 2 * PADDING, height: HEADER_HEIGHT};
  const temperatureSize = temperature.length > TEMPERATURE_SIZES.maxRegularLength ? TEMPERATURE_SIZES.reduced : TEMPERATURE_SIZES.regular;

  return (
    <Layers frame={widgetFrame}>
      <Stack frame={headerFrame}>
        <Stack width={headerFrame.width - (alert ? BADGE_WIDTH : 0)}>
          <Label text={weather.cityName} size={14} color={textColor} />
        </Stack>
        <Stack width={headerFrame.width} direction="row" align="center" justify="space-between">
          <Label text={temperature} size={temperatureSize} weight="black" color={textColor} />
          <Stack align="flex-end">
            {weather.isConditionShort ? (
              <Label text={weather.condition} size={11} color={textColor} />
            ) : (
              <Glyph shapes={getConditionShapes(weather.iconName, overlayColor)} size={17} />
            )}
            {highLow && <Label text={highLow.text} size={11} color={textColor} />}
          </Stack>
        </Stack>
      </Stack>
      {alert && <AlertBadge views={views} alert={alert} frame={{...headerFrame, top: PADDING - 3}} lines={[]} />}
      {precipitationLine && (
        <Stack frame={widgetFrame} justify="flex-end">
          <Stack width={size.width} align="center" paddingX={PADDING} paddingY={5} background={SCHEME_COLORS.light.darkArtChip}>
            <PrecipitationLine views={views} text={precipitationLine} size={11} color={SCHEME_COLORS.light.onDarkArt} />
          </Stack>
        </Stack>
      )}
    </Layers>
  );
}
