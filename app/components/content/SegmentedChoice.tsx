import {type ReactElement, useCallback} from 'react';
import {Platform} from 'react-native';

import type {ChoiceProps} from '@veduta/app/components/content/choice';
import {Box} from '@veduta/app/components/core';
import {usePlatformControls} from '@veduta/app/components/platform/platformControls';
import {getBodyFontScale, MIN_TARGET_SIZE} from '@veduta/app/theme';
import {playHaptic} from '@veduta/app/utils/haptics';

const IOS_SEGMENT_WIDTH = 54;
const ANDROID_SEGMENT_WIDTHS = {paddingAndCheckMark: 52, label: 32};

/** The native control has no width of its own. Only Android scales its text. */
function getSegmentWidth(): number {
  return Platform.OS === 'android' ? ANDROID_SEGMENT_WIDTHS.paddingAndCheckMark + ANDROID_SEGMENT_WIDTHS.label * getBodyFontScale() : IOS_SEGMENT_WIDTH;
}

/** The platform's segmented control, for labels of up to four characters. */
export function SegmentedChoice<Value>({label, options, selectedValue, onSelect}: ChoiceProps<Value>): ReactElement {
  const {SegmentedControl} = usePlatformControls();
  const selectOption = useCallback(
    (index: number) => {
      playHaptic('selection');
      onSelect(options[index].value);
    },
    [onSelect, options],
  );
  return (
    <Box role="radiogroup" aria-label={label} width={options.length * getSegmentWidth()} minHeight={MIN_TARGET_SIZE} justify="center">
      <SegmentedControl labels={options.map(option => option.label)} selectedIndex={options.findIndex(option => option.value === selectedValue)} onSelect={selectOption} />
    </Box>
  );
}
