import type {ReactElement} from 'react';
import {Platform, Switch} from 'react-native';

import {useTheme} from '@veduta/app/theme';

export interface SwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function PhoneSwitch({isOn, onChange}: SwitchProps): ReactElement {
  const {colors} = useTheme();
  // Android's thumb would take the system theme's teal. On iOS a thumb color removes its shadow.
  const androidThumbColor = isOn ? colors.accent : colors.mutedMark;
  return Platform.OS === 'android' ? (
    <Switch value={isOn} onValueChange={onChange} thumbColor={androidThumbColor} trackColor={{true: colors.accentMuted, false: colors.divider}} />
  ) : (
    <Switch value={isOn} onValueChange={onChange} trackColor={{true: colors.accent}} />
  );
}
