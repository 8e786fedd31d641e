import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {CompositeScreenProps, NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackNavigationProp, NativeStackScreenProps} from '@react-navigation/native-stack';

import type {GalleryFilter} from '@veduta/app/scenes/rules/gallery';
import type {RecapForm} from '@veduta/app/scenes/rules/recap';
import type {DayMetric} from '@veduta/app/weather/metrics';
import type {LocalDate, OffsetTime} from '@veduta/domain/time';

export type TabParams = {
  Weather: {cityId?: string} | undefined;
  Create: undefined;
  Gallery: undefined;
  Settings: undefined;
};

export type RootParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  /** `time` and `metric` select the hour and the chart that the sheet opens with. */
  Day: {cityId: string; date: LocalDate; time?: OffsetTime; metric?: DayMetric};
  /** The chosen city becomes the widget city, or without a `purpose` the selected one. */
  Cities: {purpose: 'widgetCity'} | undefined;
  Alerts: {cityId: string};
  Alert: {cityId: string; alertId: string};

  Landmarks: undefined;
  Progress: {sceneId: string};
  /** A swipe reaches the other scenes that match the filter. */
  Scene: {sceneId: string} & GalleryFilter;
  SceneViewer: {sceneId: string};
  /** `placeId` is the Gallery's city filter. `selection` is that of the Gallery or of a failed recap. */
  Recap: Partial<RecapForm>;

  /** `cost` is the cost of the job that the balance did not cover. */
  Credits: {cost?: number} | undefined;
  RecoveryCode: undefined;
  EnterRecoveryCode: undefined;

  NotificationOffer: undefined;
  Notifications: undefined;
  QuietHours: undefined;
  WidgetCity: undefined;
  WidgetGuide: undefined;
  DeleteData: undefined;
  RemovePhone: undefined;
  Terms: undefined;
  Privacy: undefined;
  Licenses: undefined;
};

/** A `page` sheet covers most of the screen. A `fitted` sheet is as tall as its content. */
export type SheetKind = 'page' | 'fitted';

export const SHEET_KINDS: Partial<Record<keyof RootParams, SheetKind>> = {Cities: 'page', Credits: 'page', Day: 'page', Landmarks: 'fitted', NotificationOffer: 'fitted'};

export type RootNavigation = NativeStackNavigationProp<RootParams>;
export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<RootParams, Name>;
export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<BottomTabScreenProps<TabParams, Name>, RootScreenProps<keyof RootParams>>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
