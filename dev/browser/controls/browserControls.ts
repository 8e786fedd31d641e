import type {NativeStackNavigationOptions} from '@react-navigation/native-stack';

import type {PlatformControls} from '@veduta/app/components/platform/platformControls';
import {BrowserMenu} from '@veduta/dev/browser/controls/BrowserMenu';
import {BrowserScreenFrame} from '@veduta/dev/browser/controls/BrowserScreenFrame';
import {BrowserSegmentedControl} from '@veduta/dev/browser/controls/BrowserSegmentedControl';
import {BrowserSwitch} from '@veduta/dev/browser/controls/BrowserSwitch';
import {BrowserTimePicker} from '@veduta/dev/browser/controls/BrowserTimePicker';

/** Keeps the screen below visible. `BrowserScreenFrame` draws the sheet. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {presentation: 'transparentModal', contentStyle: {backgroundColor: 'transparent'}};

export const BROWSER_CONTROLS: PlatformControls = {
  Menu: BrowserMenu,
  SegmentedControl: BrowserSegmentedControl,
  Switch: BrowserSwitch,
  TimePicker: BrowserTimePicker,
  ScreenFrame: BrowserScreenFrame,
  sheetOptions: {page: SHEET_OPTIONS, fitted: SHEET_OPTIONS},
};
