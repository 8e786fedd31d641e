import {create} from 'zustand';

import type {WidgetHost} from '@veduta/app/widgets/widgetHost';
import type {WidgetEntry} from '@veduta/app/widgets/widgetTimeline';

export const useWidgetState = create<{timeline: WidgetEntry[]}>(() => ({timeline: []}));

/** Copies each timeline to the dev panel's previews. */
export function addWidgetMirror(widgetHost: WidgetHost): WidgetHost {
  return {
    showTimeline(timeline) {
      useWidgetState.setState({timeline});
      return widgetHost.showTimeline(timeline);
    },
  };
}
