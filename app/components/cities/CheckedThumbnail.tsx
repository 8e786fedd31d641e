import type {ReactElement} from 'react';

import type {City} from '@veduta/app/cities/city';
import {CheckBadge} from '@veduta/app/components/content';
import {Box} from '@veduta/app/components/core';
import {CityThumbnail} from '@veduta/app/components/town/CityThumbnail';

interface CheckedThumbnailProps {
  city: City;
  size: number;
  /** `unchecked` draws an empty ring, as a checkbox does. */
  mark: 'checked' | 'unchecked' | 'none';
}

export function CheckedThumbnail({city, size, mark}: CheckedThumbnailProps): ReactElement {
  return (
    <Box>
      <CityThumbnail city={city} size={size} />
      {mark !== 'none' && <CheckBadge isChecked={mark === 'checked'} />}
    </Box>
  );
}
