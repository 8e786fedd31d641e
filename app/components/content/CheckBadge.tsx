import type {ReactElement} from 'react';

import {Box, Icon} from '@veduta/app/components/core';
import {useTheme} from '@veduta/app/theme';

const BADGE_SIZE = 24;
const ICON_SIZE = 15;
const INSET = 4;

/** Marks a picture in its parent's top right corner. Unchecked, it is an empty ring. */
export function CheckBadge({isChecked}: {isChecked: boolean}): ReactElement {
  const {colors} = useTheme();
  return (
    <Box
      width={BADGE_SIZE}
      height={BADGE_SIZE}
      align="center"
      justify="center"
      radius="full"
      background={isChecked ? 'accent' : 'darkArtMark'}
      style={{position: 'absolute', top: INSET, right: INSET, borderWidth: 2, borderColor: colors.onDarkArt}}>
      {isChecked && <Icon name="checkmark" color="onAccent" size={ICON_SIZE} />}
    </Box>
  );
}
