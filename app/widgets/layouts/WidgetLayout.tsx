import type {ReactElement} from 'react';

import {ArtLayers} from '@veduta/app/widgets/layouts/ArtLayers';
import {getLargeGeometry, LargeLayout} from '@veduta/app/widgets/layouts/LargeLayout';
import {getMediumGeometry, MediumLayout} from '@veduta/app/widgets/layouts/MediumLayout';
import {getSmallGeometry, SmallLayout} from '@veduta/app/widgets/layouts/SmallLayout';
import type {LayoutProps} from '@veduta/app/widgets/layouts/widgetViews';
import type {WidgetSize} from '@veduta/app/widgets/widgetArt';
import type {WidgetContent} from '@veduta/app/widgets/widgetContent';

const LAYOUTS = {
  small: {WeatherLayout: SmallLayout, getGeometry: getSmallGeometry, messageSize: 15},
  medium: {WeatherLayout: MediumLayout, getGeometry: getMediumGeometry, messageSize: 18},
  large: {WeatherLayout: LargeLayout, getGeometry: getLargeGeometry, messageSize: 20},
};
const MAX_MESSAGE_WIDTH = 170;

interface WidgetLayoutProps extends Pick<LayoutProps, 'views' | 'size'> {
  content: WidgetContent;
  widgetSize: WidgetSize;
}

/** The widgets of Android and of the preview. The launcher decides their `size`, so they adapt to it. */
export function WidgetLayout({views, size, content, widgetSize}: WidgetLayoutProps): ReactElement {
  const {Label, Layers, Stack} = views;
  const {WeatherLayout, getGeometry, messageSize} = LAYOUTS[widgetSize];
  const art = content.art[widgetSize];
  const frame = {left: 0, top: 0, ...size};

  return (
    <Layers frame={frame}>
      <ArtLayers views={views} size={size} art={art} geometry={getGeometry(size)} />
      {content.weather ? (
        <WeatherLayout views={views} size={size} art={art} weather={content.weather} />
      ) : (
        <Stack frame={{...frame, width: Math.min(size.width, MAX_MESSAGE_WIDTH)}} paddingX={14} paddingY={14}>
          <Label text={content.summary} size={messageSize} weight="black" color={art.textColor} maxLines={3} />
        </Stack>
      )}
    </Layers>
  );
}
