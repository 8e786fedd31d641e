import type {ReactElement} from 'react';

import {Box} from '@veduta/app/components/core';
import {CardCrop} from '@veduta/app/components/scenes/CardCrop';
import {useLayoutSize} from '@veduta/app/hooks/useLayoutSize';
import {SHADOWS} from '@veduta/app/theme';

/** For each step from the centre, a card shrinks, turns and drops by these amounts. */
const SCALE_STEP = 0.15;
const ROTATION_STEP_DEGREES = 6;
const DROP_STEP = 8;

interface CardFanProps {
  /** Each fills a whole 9:16 scene and has a key. */
  pictures: ReactElement[];
  /** This and `spacingFraction` are fractions of the fan's width. */
  cardWidthFraction: number;
  spacingFraction: number;
}

/** Scenes fanned out like prints, with the middle one in front. It is decorative. */
export function CardFan({pictures, cardWidthFraction, spacingFraction}: CardFanProps): ReactElement {
  const [{width}, handleLayout] = useLayoutSize();
  return (
    <Box width="100%" align="center" justify="center" aria-hidden onLayout={handleLayout} style={{aspectRatio: 0.65 / cardWidthFraction}}>
      {pictures.map((picture, index) => {
        const offset = index - (pictures.length - 1) / 2;
        const distance = Math.abs(offset);
        const transform = [
          {translateX: offset * spacingFraction * width},
          {translateY: distance * DROP_STEP},
          {rotate: `${offset * ROTATION_STEP_DEGREES}deg`},
          {scale: 1 - distance * SCALE_STEP},
        ];
        return (
          <Box
            key={picture.key}
            padding={4}
            radius="card"
            background="onBrand"
            style={{position: 'absolute', zIndex: pictures.length - 2 * distance, transform, boxShadow: SHADOWS.card}}>
            <CardCrop width={width * cardWidthFraction}>{picture}</CardCrop>
          </Box>
        );
      })}
    </Box>
  );
}
