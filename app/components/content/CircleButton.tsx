import type {ReactElement} from 'react';

import {Box, Icon, Touchable, type IconName} from '@veduta/app/components/core';
import {HEIGHTS, ICON_SIZES, OVERLAY_STYLES, MIN_TARGET_SIZE, useTheme, type OverlayColor} from '@veduta/app/theme';

interface CircleButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Set it when the button lies over art: the icon then sits on a disc. */
  overlay?: OverlayColor;
  isDisabled?: boolean;
}

/** A button that shows only an icon. */
export function CircleButton({label, icon, onPress, overlay, isDisabled = false}: CircleButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled}>
      <Box width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} align="center" justify="center">
        {overlay ? (
          <Box
            width={HEIGHTS.chip}
            height={HEIGHTS.chip}
            align="center"
            justify="center"
            radius="full"
            background={OVERLAY_STYLES[overlay].chip}
            style={{borderWidth: 1, borderColor: colors.onBrandDivider}}>
            <Icon name={icon} color={OVERLAY_STYLES[overlay].text} size={ICON_SIZES.button} />
          </Box>
        ) : (
          <Icon name={icon} color={isDisabled ? 'mutedMark' : 'accent'} />
        )}
      </Box>
    </Touchable>
  );
}
