import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';

import {Box, Icon, type IconName, Touchable} from '@veduta/app/components/core';
import {CaptionText} from '@veduta/app/components/text';
import type {SavedScene} from '@veduta/app/scenes/schemas';
import {HEIGHTS, ICON_SIZES, MAX_FONT_SCALES, useTheme} from '@veduta/app/theme';

export interface SelectionActionProps {
  /** The selected scenes, newest first. */
  scenes: SavedScene[];
  /** Ends selection mode. */
  onDone: () => void;
}

interface ActionButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled: boolean;
  isBusy?: boolean;
}

/** A button of the selection bar, sized like a tab. */
export function SelectionAction({label, icon, onPress, isDisabled, isBusy = false}: ActionButtonProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled || isBusy} aria-busy={isBusy} style={{flex: 1}}>
      <Box minHeight={HEIGHTS.tabBar} align="center" gap={2} paddingTop={7}>
        <Box height={ICON_SIZES.regular} justify="center">
          {isBusy ? <ActivityIndicator color={colors.accent} aria-hidden /> : <Icon name={icon} color={isDisabled ? 'mutedMark' : 'accent'} />}
        </Box>
        <CaptionText color={isDisabled ? 'textSecondary' : 'accent'} weight="bold" align="center" maxFontSizeMultiplier={MAX_FONT_SCALES.bar}>
          {label}
        </CaptionText>
      </Box>
    </Touchable>
  );
}
