import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {prepareEffects} from '@veduta/painter/page/effects/effectRenderers';
import {MINIATURE_EFFECTS} from '@veduta/painter/page/styles/miniature/effects';
import {drawSky} from '@veduta/painter/page/styles/miniature/sky/sky';
import {renderSkyLayers} from '@veduta/painter/page/styles/miniature/sky/skyLayers';
import {drawTown} from '@veduta/painter/page/styles/miniature/town/town';
import {renderTownLayers} from '@veduta/painter/page/styles/miniature/town/townLayers';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

/** A scale model on a plinth, photographed against a seamless backdrop. */
export const MINIATURE: StyleDefinition = {
  detail: DETAIL_LEVELS.full,
  supersampling: 2,
  hasShadowMap: true,
  hasSmokeMesh: false,
  prepareFrames(stage) {
    const town = renderTownLayers(stage);
    const sky = renderSkyLayers(stage, town);
    const drawEffects = prepareEffects(stage, MINIATURE_EFFECTS);
    return phase => {
      drawSky(stage, sky, drawEffects, phase);
      drawTown(stage, town, phase);
      drawEffects('air', phase);
    };
  },
};
