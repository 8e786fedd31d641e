import {getWidgetInfo, registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo} from 'react-native-android-widget';

import {renderAndroidWidget, WIDGET_SIZES_BY_NAME} from '@veduta/app/widgets/android/AndroidWidget';
import type {WidgetHost} from '@veduta/app/widgets/widgetHost';

const MIN_TABLET_SIDE_DP = 600;

/** The library draws at the size of the current orientation. A phone's launcher stays in portrait, and would crop that bitmap. */
function isPhoneInLandscape({screenInfo: {screenWidthDp, screenHeightDp}}: WidgetInfo): boolean {
  return screenWidthDp > screenHeightDp && screenHeightDp < MIN_TABLET_SIDE_DP;
}

export const androidWidgetHost: WidgetHost = {
  async showTimeline([{content}]) {
    for (const widgetName of Object.keys(WIDGET_SIZES_BY_NAME)) {
      const placedWidgets = await getWidgetInfo(widgetName);
      if (placedWidgets.some(isPhoneInLandscape)) return;
      await requestWidgetUpdate({widgetName, renderWidget: widgetInfo => renderAndroidWidget(content, widgetInfo)});
    }
  },
  // Android calls the handler when a widget is added or resized, and after each `updatePeriodMillis` of app.json.
  registerTimelineLoader(loadTimeline) {
    registerWidgetTaskHandler(async ({widgetAction, widgetInfo, renderWidget}) => {
      if (widgetAction === 'WIDGET_UPDATE' && isPhoneInLandscape(widgetInfo)) return;
      const [{content}] = await loadTimeline();
      renderWidget(renderAndroidWidget(content, widgetInfo));
    });
  },
};
