import type {ReactElement} from 'react';

import {Box, Icon, type IconName, Touchable} from '@veduta/app/components/core';
import {HEIGHTS, ICON_SIZES, MIN_TARGET_SIZE, OVERLAY_STYLES, type OverlayColor, useTheme} from '@veduta/app/theme';

interface CircleButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  /** Set it when the button lies over art: the icon then sits on a disc. */
  overlay?: OverlayColor;
  isDisabled?: boolean;
}

/** A `CircleButton` that handles no presses, for the trigger of a menu. */
export function CircleButtonFace({icon, overlay, isDisabled}: Omit<CircleButtonProps, 'label' | 'onPress'>): ReactElement {
  const {colors} = useTheme();
  return (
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
  );
}

/** A button that shows only an icon. */
export function CircleButton({label, onPress, ...faceProps}: CircleButtonProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} disabled={faceProps.isDisabled}>
      <CircleButtonFace {...faceProps} />
    </Touchable>
  );
}
