import type {ReactElement, ReactNode} from 'react';

import {Box} from '@veduta/app/components/core';
import {CARD_CROP_HEIGHT, getCardCropTop} from '@veduta/app/scenes/rules/cardCrop';
import {type Region, SCENE_ASPECT_RATIO} from '@veduta/domain/framing';

interface CardCropProps {
  width: number;
  /** Where the scene letters its town's name. */
  nameRegion?: Region | null;
  hasRoundCorners?: boolean;
  /** Layers that fill a whole 9:16 scene. */
  children: ReactNode;
}

/** Crops a scene to a portrait card. */
export function CardCrop({width, nameRegion = null, hasRoundCorners = true, children}: CardCropProps): ReactElement {
  const sceneHeight = width / SCENE_ASPECT_RATIO;
  return (
    <Box width={width} height={Math.round(sceneHeight * CARD_CROP_HEIGHT)} radius={hasRoundCorners ? 'control' : undefined} overflow="hidden" background="tint">
      <Box height={sceneHeight} style={{marginTop: -sceneHeight * getCardCropTop(nameRegion)}}>
        {children}
      </Box>
    </Box>
  );
}
