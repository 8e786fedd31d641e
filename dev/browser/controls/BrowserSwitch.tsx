import type {ReactElement} from 'react';
import Animated from 'react-native-reanimated';

import {Box} from '@veduta/app/components/core';
import type {SwitchProps} from '@veduta/app/components/platform/PhoneSwitch';
import {SHADOWS} from '@veduta/app/theme';

const TRACK_WIDTH = 51;
const TRACK_PADDING = 2;
const THUMB_SIZE = 27;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const THUMB_STYLE = {width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE, backgroundColor: 'white', boxShadow: SHADOWS.toast};
const SLIDE_DURATION_MS = 160;

/** Only draws the switch. Its row handles the press. */
export function BrowserSwitch({isOn}: SwitchProps): ReactElement {
  return (
    <Box width={TRACK_WIDTH} padding={TRACK_PADDING} radius="full" background={isOn ? 'accent' : 'divider'}>
      <Animated.View style={{...THUMB_STYLE, transform: [{translateX: isOn ? THUMB_TRAVEL : 0}], transitionProperty: 'transform', transitionDuration: SLIDE_DURATION_MS}} />
    </Box>
  );
}
