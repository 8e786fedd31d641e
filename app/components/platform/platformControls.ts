import {createContext, useContext} from 'react';

import {PhoneMenu} from '@veduta/app/components/platform/PhoneMenu';
import {PhoneSegmentedControl} from '@veduta/app/components/platform/PhoneSegmentedControl';
import {PHONE_SHEET_OPTIONS, PhoneScreenFrame} from '@veduta/app/components/platform/phoneSheets';
import {PhoneSwitch} from '@veduta/app/components/platform/PhoneSwitch';
import {PhoneTimePicker} from '@veduta/app/components/platform/PhoneTimePicker';

const PHONE_CONTROLS = {
  Menu: PhoneMenu,
  SegmentedControl: PhoneSegmentedControl,
  Switch: PhoneSwitch,
  TimePicker: PhoneTimePicker,
  /** Wraps every screen of the root stack. */
  ScreenFrame: PhoneScreenFrame,
  sheetOptions: PHONE_SHEET_OPTIONS,
};

/** The controls that the operating system draws. */
export type PlatformControls = typeof PHONE_CONTROLS;

export const PlatformControlsContext = createContext<PlatformControls>(PHONE_CONTROLS);

export function usePlatformControls(): PlatformControls {
  return useContext(PlatformControlsContext);
}
