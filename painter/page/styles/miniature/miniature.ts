import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {prepareAir} from '@veduta/painter/page/styles/miniature/air/air';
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
    const drawAir = prepareAir(stage);
    return phase => {
      drawSky(stage, sky, phase);
      drawTown(stage, town, phase);
      drawAir(phase);
    };
  },
};
