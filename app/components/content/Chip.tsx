import type {ReactElement} from 'react';

import {Icon, type IconName, Row, Touchable} from '@veduta/app/components/core';
import {BodyText, CaptionText, SmallText} from '@veduta/app/components/text';
import {type ColorName, HEIGHTS, ICON_SIZES, MIN_TARGET_SIZE, OVERLAY_STYLES, type OverlayColor, useTheme} from '@veduta/app/theme';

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

/** A chip that handles no presses, for the trigger of a menu. */
export function ChipFace({label, icon, trailingIcon, size = 'large', overlay, isSelected}: Omit<ChipProps, 'accessibilityLabel' | 'onPress'>): ReactElement {
  const {colors} = useTheme();
  const {height, paddingX, gap, iconSize, Label} = SIZES[size];
  const {chip, text} = getChipColors({overlay, isSelected});
  const borderStyle = {borderWidth: 1, borderColor: overlay === 'white' ? colors.onBrandDivider : colors.transparent};
  return (
    <Row gap={gap} minHeight={height} paddingX={paddingX} justify="center" radius="full" background={chip} style={[borderStyle, {minWidth: MIN_TARGET_SIZE}]}>
      {icon && <Icon name={icon} color={text} size={iconSize} />}
      <Label color={text} weight="bold" numberOfLines={1} style={{flexShrink: 1}}>
        {label}
      </Label>
      {trailingIcon && <Icon name={trailingIcon} color={text} size={iconSize} />}
    </Row>
  );
}

export function Chip({accessibilityLabel, onPress, ...faceProps}: ChipProps): ReactElement {
  const {label, size = 'large', isSelected} = faceProps;
  // The target is taller than the chip, without taking more room.
  const targetOutset = (MIN_TARGET_SIZE - SIZES[size].height) / 2;
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={{flexShrink: 1, paddingVertical: targetOutset, marginVertical: -targetOutset}}>
      <ChipFace {...faceProps} />
    </Touchable>
  );
}
