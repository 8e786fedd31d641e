import type {ReactElement, ReactNode} from 'react';

import {Box} from '@veduta/app/components/core';
import {SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

/** The part of a scene's height that a card shows. */
const CARD_REGION = {top: 0.12, height: 0.815};

interface CardCropProps {
  width: number;
  /** Layers that fill a whole 9:16 scene. */
  children: ReactNode;
}

/** Crops a scene to a portrait card. */
export function CardCrop({width, children}: CardCropProps): ReactElement {
  const sceneHeight = width / SCENE_ASPECT_RATIO;
  return (
    <Box width={width} height={Math.round(sceneHeight * CARD_REGION.height)} radius="control" overflow="hidden" background="tint">
      <Box height={sceneHeight} style={{marginTop: -sceneHeight * CARD_REGION.top}}>
        {children}
      </Box>
    </Box>
  );
}
