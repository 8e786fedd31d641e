import type {ReactElement} from 'react';
import {OverlapWidget, type WidgetInfo} from 'react-native-android-widget';

import {ANDROID_VIEWS} from '@veduta/app/widgets/android/androidViews';
import {WidgetLayout} from '@veduta/app/widgets/layouts/WidgetLayout';
import {WIDGET_CORNER_RADIUS} from '@veduta/app/widgets/layouts/widgetViews';
import type {WidgetSize} from '@veduta/app/widgets/widgetArt';
import type {WidgetContent} from '@veduta/app/widgets/widgetContent';

/** app.json declares the same names. */
export const WIDGET_SIZES_BY_NAME: Record<string, WidgetSize> = {SmallWeather: 'small', MediumWeather: 'medium', LargeWeather: 'large'};

export function renderAndroidWidget(content: WidgetContent, {widgetName, width, height}: Pick<WidgetInfo, 'widgetName' | 'width' | 'height'>): ReactElement {
  return (
    <OverlapWidget
      accessibilityLabel={content.summary}
      clickAction="OPEN_URI"
      clickActionData={{uri: content.url}}
      style={{width, height, borderRadius: WIDGET_CORNER_RADIUS, overflow: 'hidden'}}>
      <WidgetLayout views={ANDROID_VIEWS} size={{width, height}} content={content} widgetSize={WIDGET_SIZES_BY_NAME[widgetName]} />
    </OverlapWidget>
  );
}
