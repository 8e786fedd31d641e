import {type ComponentType, type ReactElement, useContext} from 'react';
import {ActivityIndicator} from 'react-native';

import {Box, Icon, type IconName, Row, Touchable} from '@veduta/app/components/core';
import {BodyText, MaxFontScaleContext, SmallText} from '@veduta/app/components/text';
import {type ColorName, GUTTER, HEIGHTS, ICON_SIZES, MAX_FONT_SCALES, useTheme} from '@veduta/app/theme';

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
  /** For a button that shares its row: it has less padding, and `detail` goes under the label. */
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  /** Ignores presses, and looks as usual. */
  isInert?: boolean;
}

/** The props of a component that decides a button's state, and lets its caller choose the button's look. */
export interface ButtonControlProps {
  /** Defaults to `Button`. */
  Control?: ComponentType<ButtonProps>;
}

export function Button({label, onPress, variant = 'primary', icon, detail, isCompact = false, isDisabled = false, isBusy = false, isInert = false}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {background, border, content} = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const maxFontScale = Math.min(MAX_FONT_SCALES.heading, useContext(MaxFontScaleContext));
  const hasTrailingDetail = detail !== undefined && !isCompact;
  return (
    <Touchable label={detail ? `${label}, ${detail}` : label} onPress={onPress} disabled={isDisabled || isBusy || isInert} aria-busy={isBusy}>
      <Row
        gap={8}
        justify="center"
        minHeight={HEIGHTS.button}
        paddingX={isCompact ? 8 : GUTTER}
        paddingY={4}
        radius="control"
        background={background}
        style={{borderWidth: 2, borderColor: colors[border]}}>
        {isBusy && <ActivityIndicator color={colors[content]} aria-hidden />}
        {icon && !isBusy && <Icon name={icon} color={content} size={ICON_SIZES.button} />}
        <MaxFontScaleContext value={maxFontScale}>
          <Box style={{flexShrink: 1, flexGrow: hasTrailingDetail ? 1 : 0}}>
            <BodyText color={content} weight={variant === 'plain' ? 'bold' : 'black'} align={hasTrailingDetail ? 'left' : 'center'}>
              {label}
            </BodyText>
            {detail !== undefined && isCompact && (
              <SmallText color={content} weight="bold" align="center" style={{marginTop: -4}}>
                {detail}
              </SmallText>
            )}
          </Box>
          {hasTrailingDetail && (
            <BodyText color={content} weight="bold">
              {detail}
            </BodyText>
          )}
        </MaxFontScaleContext>
      </Row>
    </Touchable>
  );
}
