import type {WidgetEntry} from '@veduta/app/widgets/widgetTimeline';

/** What the system may call while the app is closed. */
export interface BackgroundHandlers {
  refreshWeather: () => Promise<void>;
  loadWidgetTimeline: () => Promise<WidgetEntry[]>;
}

export interface Background {
  /** Call it while the bundle loads: on Android a background launch runs the handlers without mounting a component. */
  registerHandlers(handlers: BackgroundHandlers): Promise<void>;
}
