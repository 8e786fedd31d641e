import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {Icon, Row, Touchable, type IconName} from '@veduta/app/components/core';
import {BodyText} from '@veduta/app/components/text';
import {GUTTER, HEIGHTS, ICON_SIZES, MAX_FONT_SCALES, useTheme, type ColorName} from '@veduta/app/theme';

interface ButtonColors {
  background: ColorName;
  border: ColorName;
  content: ColorName;
}

const VARIANT_COLORS = {
  primary: {background: 'accent', border: 'accent', content: 'onAccent'},
  outline: {background: 'transparent', border: 'accent', content: 'accent'},
  plain: {background: 'transparent', border: 'transparent', content: 'accent'},
  danger: {background: 'danger', border: 'danger', content: 'onAccent'},
  onBrand: {background: 'transparent', border: 'onBrandOutline', content: 'onBrand'},
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {background: 'divider', border: 'divider', content: 'textSecondary'};

export interface ButtonProps {
  label: string;
  /** Only a disabled button omits it. */
  onPress?: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  /** Shown at the trailing edge, such as a cost. */
  detail?: string;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses, and looks as usual. */
  isInert?: boolean;
}

export function Button({label, onPress, variant = 'primary', icon, detail, isDisabled = false, isBusy = false, isInert = false}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, border, content} = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable label={detail ? `${label}, ${detail}` : label} onPress={onPress} disabled={isDisabled || isBusy || isInert} aria-busy={isBusy}>
      <Row
        gap={8}
        justify="center"
        minHeight={HEIGHTS.button}
        paddingX={GUTTER}
        paddingY={4}
        radius="control"
        background={background}
        style={{borderWidth: 2, borderColor: colors[border]}}>
        {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
        {icon && !isBusy && <Icon name={icon} color={content} size={ICON_SIZES.button} />}
        <BodyText
          maxFontSizeMultiplier={MAX_FONT_SCALES.heading}
          color={content}
          weight={variant === 'plain' ? 'bold' : 'black'}
          align={detail ? 'left' : 'center'}
          style={{flexShrink: 1, flexGrow: detail ? 1 : 0}}>
          {label}
        </BodyText>
        {detail !== undefined && (
          <BodyText maxFontSizeMultiplier={MAX_FONT_SCALES.heading} color={content} weight="bold">
            {detail}
          </BodyText>
        )}
      </Row>
    </Touchable>
  );
}
