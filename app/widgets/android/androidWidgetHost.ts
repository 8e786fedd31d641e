import {registerWidgetTaskHandler, requestWidgetUpdate} from 'react-native-android-widget';

import type {BackgroundHandlers} from '@veduta/app/services/background';
import {ANDROID_WIDGET_NAMES, renderAndroidWidget} from '@veduta/app/widgets/android/AndroidWidget';
import type {WidgetHost} from '@veduta/app/widgets/widgetHost';

export const androidWidgetHost: WidgetHost = {
  async showTimeline([{content}]) {
    for (const widgetName of Object.values(ANDROID_WIDGET_NAMES)) {
      await requestWidgetUpdate({widgetName, renderWidget: widgetInfo => renderAndroidWidget(content, widgetInfo)});
    }
  },
};

/** Android has no timelines. It calls the handler when a widget is added or resized, and after each `updatePeriodMillis` of app.json. */
export function registerAndroidWidgetHandler(loadWidgetTimeline: BackgroundHandlers['loadWidgetTimeline']): void {
  registerWidgetTaskHandler(async ({widgetInfo, renderWidget}) => {
    const [{content}] = await loadWidgetTimeline();
    renderWidget(renderAndroidWidget(content, widgetInfo));
  });
}
