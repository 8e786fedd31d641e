import type {ReactElement} from 'react';

import {Icon, Row, Touchable, type IconName} from '@veduta/app/components/core';
import {BodyText, CaptionText, SmallText} from '@veduta/app/components/text';
import {HEIGHTS, ICON_SIZES, OVERLAY_STYLES, MIN_TARGET_SIZE, useTheme, type ColorName, type OverlayColor} from '@veduta/app/theme';

const SIZES = {
  large: {height: HEIGHTS.chip, paddingX: 11, gap: 6, iconSize: ICON_SIZES.chip, Label: BodyText},
  medium: {height: HEIGHTS.chip, paddingX: 9, gap: 6, iconSize: ICON_SIZES.chip, Label: SmallText},
  small: {height: 28, paddingX: 11, gap: 4, iconSize: 12, Label: CaptionText},
};

export interface ChipProps {
  label: string;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  size?: keyof typeof SIZES;
  /** Set it when the chip lies over art. */
  overlay?: OverlayColor;
  /** Set it, to true or false, when the chip is one option of a choice. */
  isSelected?: boolean;
}

function getChipColors({overlay, isSelected}: Pick<ChipProps, 'overlay' | 'isSelected'>): {chip: ColorName; text: ColorName} {
  if (overlay) {
    return OVERLAY_STYLES[overlay];
  }
  return isSelected ? {chip: 'accent', text: 'onAccent'} : {chip: 'tint', text: 'accent'};
}

export function Chip({label, accessibilityLabel = label, onPress, icon, trailingIcon, size = 'large', overlay, isSelected}: ChipProps): ReactElement {
  const {colors} = useTheme();
  const {height, paddingX, gap, iconSize, Label} = SIZES[size];
  const {chip, text} = getChipColors({overlay, isSelected});
  // The target is taller than the chip, without taking more room.
  const targetOutset = (MIN_TARGET_SIZE - height) / 2;
  const borderStyle = {borderWidth: 1, borderColor: overlay === 'white' ? colors.onBrandDivider : colors.transparent};
  return (
    <Touchable
      label={accessibilityLabel}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={{flexShrink: 1, paddingVertical: targetOutset, marginVertical: -targetOutset}}>
      <Row gap={gap} minHeight={height} paddingX={paddingX} radius="full" background={chip} style={borderStyle}>
        {icon && <Icon name={icon} color={text} size={iconSize} />}
        <Label color={text} weight="bold" numberOfLines={1} style={{flexShrink: 1}}>
          {label}
        </Label>
        {trailingIcon && <Icon name={trailingIcon} color={text} size={iconSize} />}
      </Row>
    </Touchable>
  );
}
