import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {Box, Icon, Touchable, type IconName} from '@veduta/app/components/core';
import {SmallText} from '@veduta/app/components/text';
import {ICON_SIZES, useTheme} from '@veduta/app/theme';

interface SceneActionProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: 'accent' | 'danger';
  isBusy?: boolean;
}

export function SceneAction({label, icon, onPress, color = 'accent', isBusy = false}: SceneActionProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable label={label} onPress={onPress} disabled={isBusy} aria-busy={isBusy} style={{flexGrow: 1, flexShrink: 1, minWidth: '28%', alignItems: 'center', gap: 4}}>
      <Box height={ICON_SIZES.regular} justify="center">
        {isBusy ? <ActivityIndicator color={colors[color]} aria-hidden /> : <Icon name={icon} color={color} />}
      </Box>
      <SmallText color={color} weight="bold" align="center">
        {label}
      </SmallText>
    </Touchable>
  );
}
