import {useCallback, type ReactElement, type ReactNode} from 'react';
import {type GestureResponderEvent, Pressable, type PressableProps, type PressableStateCallbackType, type StyleProp, type ViewStyle} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {PRESSED_SCALE} from '@veduta/app/theme';
import {playHaptic} from '@veduta/app/utils/haptics';

const PRESSED_OPACITY = 0.8;
const SELECTION_ROLES = ['checkbox', 'radio', 'switch'];

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** What a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: it has a role and a label, and shows that it is pressed. */
export function Touchable({label, role = 'button', style, onPress, ...pressableProps}: TouchableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const getStyle = useCallback(
    ({pressed}: PressableStateCallbackType) => [style, pressed && {opacity: PRESSED_OPACITY}, pressed && !isMotionReduced && {transform: [{scale: PRESSED_SCALE}]}],
    [style, isMotionReduced],
  );
  const handlePress = useCallback(
    (event: GestureResponderEvent) => {
      if (SELECTION_ROLES.includes(role)) playHaptic('selection');
      onPress?.(event);
    },
    [onPress, role],
  );
  return <Pressable role={role} aria-label={label} {...pressableProps} onPress={handlePress} style={getStyle} />;
}
