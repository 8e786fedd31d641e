import {type ReactElement, useCallback} from 'react';

import type {ChoiceProps, OptionProps} from '@veduta/app/components/content/choice';
import {Box, Row, Touchable} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {MAX_FONT_SCALES, MIN_TARGET_SIZE, RADII} from '@veduta/app/theme';

/** The track is drawn shorter than the targets that lie on it. */
const TRACK_INSET = 4;
const TRACK_PADDING = 2;
const SEGMENT_SIZE = {minWidth: 48, height: MIN_TARGET_SIZE - 2 * (TRACK_INSET + TRACK_PADDING)};

interface GridProps {
  /** Fills the width and wraps after this many options. */
  columnCount?: number;
}

function Segment<Value>({value, label, selectedValue, onSelect, columnCount}: OptionProps<Value> & GridProps): ReactElement {
  const selectOption = useCallback(() => onSelect(value), [onSelect, value]);
  const isSelected = value === selectedValue;
  return (
    <Touchable
      label={label}
      role="radio"
      aria-checked={isSelected}
      onPress={selectOption}
      style={{paddingHorizontal: TRACK_PADDING, paddingVertical: TRACK_INSET + TRACK_PADDING, width: columnCount === undefined ? 'auto' : `${100 / columnCount}%`}}>
      <Box
        minHeight={SEGMENT_SIZE.height}
        justify="center"
        radius="thumbnail"
        background={isSelected ? 'accent' : 'transparent'}
        style={columnCount === undefined && {minWidth: SEGMENT_SIZE.minWidth, paddingHorizontal: 4}}>
        <BodyText weight="bold" align="center" color={isSelected ? 'onAccent' : 'textSecondary'} maxFontSizeMultiplier={MAX_FONT_SCALES.compact}>
          {label}
        </BodyText>
      </Box>
    </Touchable>
  );
}

export function SegmentedChoice<Value>({label, options, ...segmentProps}: ChoiceProps<Value> & GridProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} wrap>
      <Box background="page" style={{position: 'absolute', top: TRACK_INSET, bottom: TRACK_INSET, left: 0, right: 0, borderRadius: RADII.thumbnail + TRACK_PADDING}} />
      {options.map(option => (
        <Segment key={String(option.value)} {...option} {...segmentProps} />
      ))}
    </Row>
  );
}
