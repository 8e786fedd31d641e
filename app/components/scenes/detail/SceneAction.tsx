import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import type {ButtonProps} from '@veduta/app/components/content/Button';
import {Box, Icon, Touchable} from '@veduta/app/components/core';
import {CaptionText} from '@veduta/app/components/text';
import {getBodyFontScale, MIN_TARGET_SIZE, useTheme} from '@veduta/app/theme';

/** A quarter of the narrowest screen. */
const MAX_LABEL_WIDTH = 78;

/** A round button with its label below, for the row under a scene. Only the `primary` variant is filled. */
export function SceneAction({label, detail, icon, variant, onPress, isBusy = false, isDisabled = false, isInert = false}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const isPrimary = variant === 'primary';
  const iconColor = isPrimary ? 'onAccent' : 'accent';
  // With larger text, the row wraps into two columns.
  const minWidth = getBodyFontScale() > 1 ? '50%' : '21%';
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      onPress={onPress}
      disabled={isBusy || isDisabled || isInert}
      aria-busy={isBusy}
      style={{flex: 1, minWidth, alignItems: 'center', gap: 5}}>
      <Box width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} align="center" justify="center" radius="full" background={isPrimary ? 'accent' : 'tint'}>
        {isBusy && <ActivityIndicator color={colors[iconColor]} aria-hidden />}
        {icon && !isBusy && <Icon name={icon} color={isDisabled ? 'mutedMark' : iconColor} size={22} />}
      </Box>
      <Box style={{maxWidth: MAX_LABEL_WIDTH * getBodyFontScale()}}>
        <CaptionText color={isDisabled ? 'textSecondary' : 'text'} weight="bold" align="center">
          {label}
        </CaptionText>
        {detail !== undefined && (
          <CaptionText color="textSecondary" align="center">
            {detail}
          </CaptionText>
        )}
      </Box>
    </Touchable>
  );
}
