import {useCallback, type ReactElement, type ReactNode} from 'react';
import {Pressable, type PressableProps, type PressableStateCallbackType, type StyleProp, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {PRESSED_SCALE} from '@veduta/app/theme';

const PRESSED_OPACITY = 0.8;

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({label, role = 'button', style, ...pressableProps}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const getStyle = useCallback(
    ({pressed}: PressableStateCallbackType) => [style, pressed && {opacity: PRESSED_OPACITY}, pressed && !isMotionReduced && {transform: [{scale: PRESSED_SCALE}]}],
    [style, isMotionReduced],
  );
  return <Pressable role={role} aria-label={label} {...pressableProps} style={getStyle} />;
}
