import {SegmentedControl} from '@expo/ui/community/segmented-control';
import {type ReactElement, useCallback} from 'react';

import {useTheme} from '@veduta/app/theme';

export interface SegmentedControlProps {
  /** Each is unique. */
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Fills its parent's width. */
export function PhoneSegmentedControl({labels, selectedIndex, onSelect}: SegmentedControlProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  const selectLabel = useCallback((label: string) => onSelect(labels.indexOf(label)), [labels, onSelect]);
  return <SegmentedControl values={labels} selectedIndex={selectedIndex} onValueChange={selectLabel} appearance={colorScheme} tintColor={colors.accentMuted} />;
}
