import {type ReactElement, useCallback} from 'react';

import {Box, Row, Touchable} from '@veduta/app/components/core';
import type {SegmentedControlProps} from '@veduta/app/components/platform/PhoneSegmentedControl';
import {SmallText} from '@veduta/app/components/text';
import {MIN_TARGET_SIZE, SHADOWS, useTheme} from '@veduta/app/theme';

/** The track is drawn shorter than the targets that lie on it. */
const TRACK_INSET = 6;
const TRACK_PADDING = 2;

function Segment({labels, selectedIndex, onSelect, index}: SegmentedControlProps & {index: number}): ReactElement {
  const selectedColor = useTheme().colorScheme === 'dark' ? 'accentMuted' : 'surface';
  const selectSegment = useCallback(() => onSelect(index), [index, onSelect]);
  const isSelected = index === selectedIndex;
  return (
    <Touchable
      label={labels[index]}
      role="radio"
      aria-checked={isSelected}
      onPress={selectSegment}
      style={{flex: 1, height: MIN_TARGET_SIZE, paddingHorizontal: TRACK_PADDING, paddingVertical: TRACK_INSET + TRACK_PADDING}}>
      <Box flex={1} justify="center" radius="full" background={isSelected ? selectedColor : 'transparent'} style={isSelected && {boxShadow: SHADOWS.toast}}>
        <SmallText weight={isSelected ? 'black' : 'regular'} align="center">
          {labels[index]}
        </SmallText>
      </Box>
    </Touchable>
  );
}

export function BrowserSegmentedControl(props: SegmentedControlProps): ReactElement {
  return (
    <Row>
      <Box background="divider" radius="full" style={{position: 'absolute', top: TRACK_INSET, bottom: TRACK_INSET, left: 0, right: 0}} />
      {props.labels.map((label, index) => (
        <Segment key={label} index={index} {...props} />
      ))}
    </Row>
  );
}
