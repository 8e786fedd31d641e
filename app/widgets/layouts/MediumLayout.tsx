import type {ReactElement} from 'react';

import type {ArtGeometry} from '@veduta/app/widgets/layouts/ArtLayers';
import {AlertBadge, HourColumns, PrecipitationLine} from '@veduta/app/widgets/layouts/parts';
import type {LayoutProps} from '@veduta/app/widgets/layouts/widgetViews';
import type {Size} from '@veduta/domain/framing';

const PADDING = {x: 14, y: 10};
/** A framed image clears the alert badge. */
const FRAME_MARGINS = {top: 35, bottom: 13};
/** A lower launcher cell has no room for the hours. */
const MIN_HEIGHT_WITH_HOURS = 145;

export function getMediumGeometry({width, height}: Size): ArtGeometry {
  const imageWidth = Math.min(height, Math.floor(width / 2));
  const side = Math.min(imageWidth - 2 * PADDING.x, height - FRAME_MARGINS.top - FRAME_MARGINS.bottom);
  return {
    imageFrame: {left: width - imageWidth, top: 0, width: imageWidth, height},
    framedImageFrame: {left: Math.round(width - (imageWidth + side) / 2), top: FRAME_MARGINS.top, width: side, height: side},
    textSize: {width: width - imageWidth - PADDING.x, height},
  };
}

export function MediumLayout({views, size, art: {overlayColor, textColor}, weather}: LayoutProps): ReactElement {
  const {Label, Layers, Stack} = views;
  const {alert, highLow, precipitationLine} = weather;
  const {imageFrame} = getMediumGeometry(size);
  const textFrame = {left: PADDING.x, top: PADDING.y, width: imageFrame.left - PADDING.x, height: size.height - 2 * PADDING.y};

  return (
    <Layers frame={{left: 0, top: 0, ...size}}>
      <Stack frame={textFrame} justify="space-between">
        <Stack width={textFrame.width}>
          <Label text={weather.cityName} size={14} color={textColor} />
          <Stack direction="row" align="center" gap={7}>
            <Label text={weather.temperature} size={32} weight="black" color={textColor} />
            <Stack>
              <Label text={weather.condition} size={11} color={textColor} maxLines={2} />
              {highLow && <Label text={highLow.text} size={11} color={textColor} />}
            </Stack>
          </Stack>
          {precipitationLine ? (
            <PrecipitationLine views={views} text={precipitationLine} size={12} color={textColor} />
          ) : (
            <Label text={weather.attribution} size={11} weight="regular" color={textColor} />
          )}
        </Stack>
        {size.height >= MIN_HEIGHT_WITH_HOURS && <HourColumns views={views} hours={weather.hours} width={textFrame.width - PADDING.x} overlayColor={overlayColor} />}
      </Stack>
      {alert && <AlertBadge views={views} alert={alert} frame={{...imageFrame, top: PADDING.y, width: imageFrame.width - PADDING.y}} lines={[alert.title]} />}
    </Layers>
  );
}
