import type {ReactElement, ReactNode} from 'react';
import type {SharedValue} from 'react-native-reanimated';

import {Box} from '@veduta/app/components/core';
import {MaxFontScaleContext} from '@veduta/app/components/text';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useIsScrolledPast} from '@veduta/app/hooks/useScrollEffects';
import {MAX_FONT_SCALES, RADII} from '@veduta/app/theme';

interface PinnedBannersProps {
  scrollOffset: SharedValue<number>;
  /** How much of the sheet shows before scrolling. It is negative when the sheet starts below the fold. */
  visibleSheetHeight: number;
  children: ReactNode;
}

/** Keeps the sheet's banners above the tabs of a short screen, until the sheet has scrolled up to their position. */
export function PinnedBanners({scrollOffset, visibleSheetHeight, children}: PinnedBannersProps): ReactElement | null {
  const [size, handleLayout] = useLayoutSize();
  const isSheetVisible = useIsScrolledPast(scrollOffset, Math.max(size.height - visibleSheetHeight, 1));
  if (isSheetVisible) return null;

  return (
    <Box
      overflow="hidden"
      onLayout={handleLayout}
      style={{position: 'absolute', left: 0, right: 0, bottom: 0, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet}}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>{children}</MaxFontScaleContext>
    </Box>
  );
}
