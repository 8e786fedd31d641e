import {createStore} from 'zustand/vanilla';

import type {ReadonlyStore} from '@veduta/app/storage/storage';
import {createSerialTask} from '@veduta/app/utils/serialTask';
import type {WidgetHost} from '@veduta/app/widgets/widgetHost';
import {loadWidgetTimeline, type WidgetEntry, type WidgetSources} from '@veduta/app/widgets/widgetTimeline';

/** The state is the timeline of the latest update. It is empty before the first. */
export interface Widgets extends ReadonlyStore<{timeline: WidgetEntry[]}> {
  loadTimeline: () => Promise<WidgetEntry[]>;
  /** Logs a failure instead of rejecting. */
  updateWidgets: () => Promise<void>;
}

export function createWidgets(host: WidgetHost, sources: WidgetSources): Widgets {
  const {setState, ...store} = createStore<{timeline: WidgetEntry[]}>(() => ({timeline: []}));

  async function showCurrentTimeline(): Promise<void> {
    const timeline = await loadWidgetTimeline(sources);
    setState({timeline});
    await host.showTimeline(timeline);
  }

  return {
    ...store,
    loadTimeline: () => loadWidgetTimeline(sources),
    updateWidgets: createSerialTask(() => showCurrentTimeline().catch(error => sources.logger.warn('Updating the widgets failed', error))),
  };
}
