import {registerWidgetTaskHandler, requestWidgetUpdate} from 'react-native-android-widget';

import {ANDROID_WIDGET_NAMES, renderAndroidWidget} from '@veduta/app/widgets/android/AndroidWidget';
import type {WidgetHost} from '@veduta/app/widgets/widgetHost';

export const androidWidgetHost: WidgetHost = {
  async showTimeline([{content}]) {
    for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
      await requestWidgetUpdate({widgetName, renderWidget: widgetInfo => renderAndroidWidget(content, widgetInfo)});
    }
  },
  // Android calls the handler when a widget is added or resized, and after each `updatePeriodMillis` of app.json.
  registerTimelineLoader(loadTimeline) {
    registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) => {
      const [{content}] = await loadTimeline();
      renderWidget(renderAndroidWidget(content, widgetInfo));
    });
  },
};
