import type {ReactElement} from 'react';

import {SCHEME_COLORS} from '@veduta/app/theme';
import {type ArtGeometry, toTransparent} from '@veduta/app/widgets/layouts/ArtLayers';
import {AlertBadge, HourColumns, PrecipitationLine} from '@veduta/app/widgets/layouts/parts';
import type {LayoutProps} from '@veduta/app/widgets/layouts/widgetViews';
import type {Size} from '@veduta/domain/framing';

const PADDING = {x: 16, y: 12};
const HEADER = {widthFraction: 0.44, height: 128};
const FOOTER = {height: 92, fadeHeight: 32};
/** The share of the footer's width that the precipitation line may take from the attribution. */
const LINE_WIDTH_FRACTION = 0.54;
/** A framed image clears the alert badge. */
const FRAME_TOP = 58;

export function getLargeGeometry({width, height}: Size): ArtGeometry {
  const left = Math.round(width * HEADER.widthFraction);
  const freeHeight = height - FRAME_TOP - FOOTER.height - PADDING.y;
  const side = Math.min(width - left - PADDING.x, freeHeight);
  return {
    imageFrame: {left: 0, top: 0, width, height},
    framedImageFrame: {left: width - PADDING.x - side, top: FRAME_TOP + Math.round((freeHeight - side) / 3), width: side, height: side},
    textSize: {width, height: HEADER.height},
  };
}

function Footer({views, size, weather}: Omit<LayoutProps, 'art'>): ReactElement {
  const {Gradient, Label, Layers, Stack} = views;
  const {darkArtChip, onDarkArt} = SCHEME_COLORS.light;
  const top = size.height - FOOTER.height;
  const contentWidth = size.width - 2 * PADDING.x;
  const lineWidth = Math.round(contentWidth * LINE_WIDTH_FRACTION);

  return (
    <Layers frame={{left: 0, top: 0, ...size}}>
      <Gradient frame={{left: 0, top: top - FOOTER.fadeHeight, width: size.width, height: FOOTER.fadeHeight}} from={toTransparent(darkArtChip)} to={darkArtChip} />
      <Stack frame={{left: 0, top, width: size.width, height: FOOTER.height}} background={darkArtChip} />
      <Stack frame={{left: PADDING.x, top: 0, width: contentWidth, height: size.height - PADDING.y}} justify="flex-end" gap={8}>
        <Stack direction="row" align="center">
          <Stack width={lineWidth}>{weather.precipitationLine && <PrecipitationLine views={views} text={weather.precipitationLine} size={13} color={onDarkArt} />}</Stack>
          <Stack width={contentWidth - lineWidth} align="flex-end">
            <Label text={weather.attribution} size={11} weight="regular" color={onDarkArt} />
          </Stack>
        </Stack>
        <HourColumns views={views} hours={weather.hours} width={contentWidth} overlayColor="white" />
      </Stack>
    </Layers>
  );
}

export function LargeLayout({views, size, art: {textColor}, weather}: LayoutProps): ReactElement {
  const {Label, Layers, Stack} = views;
  const {alert, highLow} = weather;
  const headerRight = Math.round(size.width * HEADER.widthFraction);
  const headerFrame = {left: PADDING.x, top: PADDING.y, width: size.width - 2 * PADDING.x, height: size.height - FOOTER.height};

  return (
    <Layers frame={{left: 0, top: 0, ...size}}>
      <Stack frame={headerFrame}>
        <Stack width={alert ? headerRight - PADDING.x : headerFrame.width}>
          <Label text={weather.cityName} size={16} color={textColor} />
        </Stack>
        <Label text={weather.temperature} size={54} weight="black" color={textColor} />
        <Stack width={headerRight - PADDING.x} gap={1}>
          <Label text={weather.condition} size={13} color={textColor} maxLines={2} />
          {highLow && <Label text={highLow.text} size={13} color={textColor} />}
        </Stack>
      </Stack>
      {alert && (
        <AlertBadge views={views} alert={alert} frame={{...headerFrame, left: headerRight, width: size.width - headerRight - PADDING.y}} lines={[alert.title, alert.timing]} />
      )}
      <Footer views={views} size={size} weather={weather} />
    </Layers>
  );
}
