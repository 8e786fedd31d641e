import type {WidgetEntry} from '@veduta/app/widgets/widgetTimeline';

/** The Home Screen widgets. */
export interface WidgetHost {
  /** The first entry applies now. A platform without timelines draws that one, and asks for a new timeline periodically. */
  showTimeline(timeline: WidgetEntry[]): Promise<void>;
}
