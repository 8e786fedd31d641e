import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {prepareEffects} from '@veduta/painter/page/effects/effectRenderers';
import {drawStamps} from '@veduta/painter/page/styles/pixel/air/stamps';
import {listBirdStamps, PIXEL_EFFECTS} from '@veduta/painter/page/styles/pixel/effects';
import {prepareNamePlate} from '@veduta/painter/page/styles/pixel/namePlate';
import {snapSceneToGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';
import {createPaletteUniforms} from '@veduta/painter/page/styles/pixel/pixelPalette';
import {preparePixelSky} from '@veduta/painter/page/styles/pixel/sky/pixelSky';
import {preparePixelTown} from '@veduta/painter/page/styles/pixel/town/pixelTown';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

/** Pixel art animates at a low rate: 15 distinct frames a second. */
const STEPS_PER_LOOP = 90;

/** Pixel art of a floating island, a side view or an isometric city. Every pixel of the town is one shade of a fixed palette. */
export const PIXEL: StyleDefinition = {
  detail: {...DETAIL_LEVELS.low, minThickness: 0.27},
  // Each pixel shows the surface that most of its four texels show, which drops slivers.
  supersampling: 2,
  getGridWidth: layout => layout.profile.pixelColumnCount,
  hasShadowMap: true,
  hasSmokeMesh: true,
  adjustScene: snapSceneToGrid,
  prepareFrames(stage) {
    stage.passes.shareUniforms({...createPaletteUniforms(stage), uGridSize: [stage.frame.target.width, stage.frame.target.height]});
    const drawEffects = prepareEffects(stage, PIXEL_EFFECTS);
    const {drawSky, drawNearClouds} = preparePixelSky(stage, drawEffects);
    const drawTown = preparePixelTown(stage);
    const drawNamePlate = prepareNamePlate(stage);
    let drawnStep: number | undefined;
    return phase => {
      const step = Math.floor(phase * STEPS_PER_LOOP + 0.25) % STEPS_PER_LOOP;
      if (step === drawnStep) return;
      drawnStep = step;
      const steppedPhase = step / STEPS_PER_LOOP;
      stage.passes.shareUniforms({uPhase: steppedPhase});
      drawSky(steppedPhase);
      drawTown(steppedPhase);
      drawNearClouds(steppedPhase);
      drawStamps(stage, listBirdStamps(stage, steppedPhase));
      drawEffects('air', steppedPhase);
      drawNamePlate?.(steppedPhase);
    };
  },
};
