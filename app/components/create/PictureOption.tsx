import {type ReactElement, type ReactNode, useCallback} from 'react';
import type {ViewStyle} from 'react-native';

import {CheckBadge} from '@veduta/app/components/content';
import {Box, Touchable} from '@veduta/app/components/core';
import {CaptionText} from '@veduta/app/components/text';
import {GUTTER, MAX_FONT_SCALES, MIN_TARGET_SIZE, RADII, useTheme} from '@veduta/app/theme';

const RING_OFFSET = 4;

interface PictureOptionProps<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onSelect: (value: Value) => void;
  /** A `tile` fills the option's width. A `circle` has `pictureHeight` as its diameter. */
  shape: 'tile' | 'circle';
  pictureHeight: number;
  /** Drawn over the picture's edge. */
  badge?: ReactNode;
  style?: ViewStyle;
  /** The layers of the picture. */
  children: ReactNode;
}

/** Returns the width at which `columnCount` tiles fill a row between its gutters. */
export function getTileWidth(rowWidth: number, columnCount: number, gap: number): number {
  return Math.max(MIN_TARGET_SIZE, Math.floor((rowWidth - 2 * GUTTER + gap) / columnCount) - gap);
}

/** An option that is shown as a picture with a caption. A ring marks it when it is selected. */
export function PictureOption<Value>(props: PictureOptionProps<Value>): ReactElement {
  const {value, label, accessibilityLabel = label, role = 'radio', isSelected, onSelect, shape, pictureHeight, badge, style, children} = props;
  const {colors} = useTheme();
  const selectValue = useCallback(() => onSelect(value), [onSelect, value]);
  const radius = shape === 'tile' ? 'control' : 'full';
  const ringStyle = {position: 'absolute', inset: -RING_OFFSET, borderRadius: RADII[radius] + RING_OFFSET, borderWidth: 2, borderColor: colors.accent} as const;

  return (
    <Touchable label={accessibilityLabel} role={role} aria-checked={isSelected} onPress={selectValue} style={[{alignItems: 'center', gap: 6}, style]}>
      <Box width={shape === 'tile' ? '100%' : pictureHeight} height={pictureHeight} aria-hidden>
        <Box flex={1} align="center" justify="center" radius={radius} overflow="hidden" background="tint">
          {children}
        </Box>
        {isSelected && <Box style={ringStyle}>{shape === 'tile' && <CheckBadge isChecked />}</Box>}
        {badge}
      </Box>
      <CaptionText weight="bold" maxFontSizeMultiplier={MAX_FONT_SCALES.compact} align="center" color={isSelected ? 'accent' : 'text'}>
        {label}
      </CaptionText>
    </Touchable>
  );
}
