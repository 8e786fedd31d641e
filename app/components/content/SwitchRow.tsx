import {type ReactElement, useCallback} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {ListRow, type ListRowProps} from '@veduta/app/components/content/ListRow';
import {Box, Touchable} from '@veduta/app/components/core';

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const SLIDE_DURATION_MS = 160;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch's target. */
export function SwitchRow({title, icon, isOn, onChange}: SwitchRowProps): ReactElement {
  const toggleSwitch = useCallback(() => onChange(!isOn), [isOn, onChange]);
  const thumbStyle = useAnimatedStyle(() => ({transform: [{translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {duration: SLIDE_DURATION_MS})}]}));
  const track = (
    <Box width={TRACK_WIDTH} padding={TRACK_PADDING} align="flex-start" radius="full" background={isOn ? 'accent' : 'mutedMark'}>
      <Animated.View style={thumbStyle}>
        <Box width={THUMB_SIZE} height={THUMB_SIZE} radius="full" background="onNavy" />
      </Animated.View>
    </Box>
  );

  return (
    <Touchable label={title} role="switch" aria-checked={isOn} onPress={toggleSwitch}>
      <ListRow title={title} icon={icon} trailing={track} />
    </Touchable>
  );
}
