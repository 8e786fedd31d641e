import type {ReactElement} from 'react';

import type {City} from '@veduta/app/cities/city';
import {Box, Icon} from '@veduta/app/components/core';
import {CityThumbnail} from '@veduta/app/components/town/CityThumbnail';
import {useTheme} from '@veduta/app/theme';

const MARK_SIZE = 22;
const MARK_INSET = 4;

interface CheckedThumbnailProps {
  city: City;
  size: number;
  /** `unchecked` draws an empty ring, as a checkbox does. */
  mark: 'checked' | 'unchecked' | 'none';
}

export function CheckedThumbnail({city, size, mark}: CheckedThumbnailProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Box>
      <CityThumbnail city={city} size={size} />
      {mark !== 'none' && (
        <Box
          width={MARK_SIZE}
          height={MARK_SIZE}
          align="center"
          justify="center"
          radius="full"
          background={mark === 'checked' ? 'accent' : 'backdrop'}
          style={{position: 'absolute', top: MARK_INSET, right: MARK_INSET, borderWidth: 1.5, borderColor: colors.onDarkArt}}>
          {mark === 'checked' && <Icon name="checkmark" color="onAccent" size={14} />}
        </Box>
      )}
    </Box>
  );
}
