import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';

import {Box} from '@veduta/app/components/core';
import {type ColorName, RADII} from '@veduta/app/theme';

const MIN_ART_HEIGHT = 200;

/** Art at the top of a screen. It takes the height that the `ContentPanel` under it leaves, and extends behind that panel's corners. */
export function ArtPanel({children}: {children: ReactNode}): ReactElement {
  return (
    <Box minHeight={MIN_ART_HEIGHT} overflow="hidden" style={{flexGrow: 1, marginBottom: -RADII.sheet}}>
      {children}
    </Box>
  );
}

/** It is as tall as its content, and scrolls once the art has shrunk to its minimum. */
export function ContentPanel({background, children}: {background: ColorName; children: ReactNode}): ReactElement {
  return (
    <Box background={background} overflow="hidden" style={{flexShrink: 1, borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet}}>
      <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
    </Box>
  );
}
