import type {ReactElement} from 'react';

import {Box, Icon, Touchable, type IconName} from '@veduta/app/components/core';
import {HEIGHTS, ICON_SIZES, INK_STYLES, MIN_TARGET_SIZE, useTheme, type InkColor} from '@veduta/app/theme';

interface CircleButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Set it when the button lies over art: the icon then sits on a disc. */
  ink?: InkColor;
  isDisabled?: boolean;
}

/** A button that shows only an icon. */
export function CircleButton({label, icon, onPress, ink, isDisabled = false}: CircleButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled}>
      <Box width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} align="center" justify="center">
        {ink ? (
          <Box
            width={HEIGHTS.chip}
            height={HEIGHTS.chip}
            align="center"
            justify="center"
            radius="full"
            background={INK_STYLES[ink].chip}
            style={{borderWidth: 1, borderColor: colors.onNavyRule}}>
            <Icon name={icon} color={INK_STYLES[ink].text} size={ICON_SIZES.button} />
          </Box>
        ) : (
          <Icon name={icon} color={isDisabled ? 'mutedMark' : 'accent'} />
        )}
      </Box>
    </Touchable>
  );
}
