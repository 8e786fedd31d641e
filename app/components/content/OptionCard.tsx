import type {ReactElement, ReactNode} from 'react';

import {Box, Touchable} from '@veduta/app/components/core';
import {useTheme} from '@veduta/app/theme';

interface OptionCardProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** One of a `Row` of equally wide, outlined options. */
export function OptionCard({label, isSelected, onPress, children}: OptionCardProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Touchable label={label} role="radio" aria-checked={isSelected} onPress={onPress} style={{flex: 1, alignSelf: 'stretch'}}>
      <Box
        paddingX={12}
        paddingY={8}
        radius="control"
        background={isSelected ? 'tint' : 'surface'}
        style={{flexGrow: 1, borderWidth: 2, borderColor: isSelected ? colors.accent : colors.divider}}>
        {children}
      </Box>
    </Touchable>
  );
}
