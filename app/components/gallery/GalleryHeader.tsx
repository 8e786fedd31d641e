import type {ReactElement, ReactNode} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Box, Row} from '@veduta/app/components/core';
import {MaxFontScaleContext, TitleText} from '@veduta/app/components/text';
import {GUTTER, HEIGHTS, MAX_FONT_SCALES} from '@veduta/app/theme';

interface GalleryHeaderProps {
  title: string;
  /** Controls at the trailing edge. */
  children: ReactNode;
}

/** Includes the space under the status bar. */
export function GalleryHeader({title, children}: GalleryHeaderProps): ReactElement {
  return (
    <Box paddingTop={useSafeAreaInsets().top + 4}>
      <MaxFontScaleContext value={MAX_FONT_SCALES.bar}>
        <Row minHeight={HEIGHTS.header} gap={GUTTER} paddingX={GUTTER}>
          <TitleText role="heading" style={{flexGrow: 1}}>
            {title}
          </TitleText>
          {children}
        </Row>
      </MaxFontScaleContext>
    </Box>
  );
}
