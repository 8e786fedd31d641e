import type {WidgetEntry} from '@veduta/app/widgets/widgetTimeline';

/** The platform's Home Screen widgets. */
export interface WidgetHost {
  /** The first entry applies now. */
  showTimeline(timeline: WidgetEntry[]): Promise<void>;
  /** A platform without timelines calls `loadTimeline` whenever it redraws, also while the app is closed. Call it while the bundle loads. */
  registerTimelineLoader?(loadTimeline: () => Promise<WidgetEntry[]>): void;
}
