import type {ReactElement, ReactNode} from 'react';
import type {SharedValue} from 'react-native-reanimated';

import {Box} from '@veduta/app/components/core';
import {MaxFontScaleContext} from '@veduta/app/components/text';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {useIsScrolledPast} from '@veduta/app/hooks/useScrollEffects';
import {MAX_FONT_SCALES, RADII} from '@veduta/app/theme';

interface PinnedBannersProps {
  scrollOffset: SharedValue<number>;
  /** How much of the ledge shows before scrolling. It is negative when the ledge starts below the fold. */
  visibleLedgeHeight: number;
  children: ReactNode;
}

/** Keeps the ledge's banners above the tabs of a short screen, until the ledge has scrolled up to their position. */
export function PinnedBanners({scrollOffset, visibleLedgeHeight, children}: PinnedBannersProps): ReactElement | null {
  const [size, handleLayout] = useLayoutSize();
  const isLedgeVisible = useIsScrolledPast(scrollOffset, Math.max(size.height - visibleLedgeHeight, 1));
  if (isLedgeVisible) return null;

  return (
    <Box
      overflow="hidden"
      onLayout={handleLayout}
      style={{position: 'absolute', left: 0, right: 0, bottom: 0, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet}}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.compact}>{children}</MaxFontScaleContext>
    </Box>
  );
}
