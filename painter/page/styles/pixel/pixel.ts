import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {prepareEffects} from '@veduta/painter/page/effects/effectRenderers';
import lampHaloShader from '@veduta/painter/page/styles/pixel/air/lampHalo.glsl';
import {listLampHalos} from '@veduta/painter/page/styles/pixel/air/lampHalos';
import {drawStamps} from '@veduta/painter/page/styles/pixel/air/stamps';
import {listBirdStamps, removeBirdMeshes} from '@veduta/painter/page/styles/pixel/birds';
import {PIXEL_EFFECTS} from '@veduta/painter/page/styles/pixel/effects';
import {prepareNamePlate} from '@veduta/painter/page/styles/pixel/namePlate';
import {snapSceneToGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';
import {createPaletteUniforms} from '@veduta/painter/page/styles/pixel/pixelPalette';
import {createPixelStage} from '@veduta/painter/page/styles/pixel/pixelStage';
import {createColorwayUniforms} from '@veduta/painter/page/styles/pixel/resolveColorway';
import {preparePixelSky} from '@veduta/painter/page/styles/pixel/sky/pixelSky';
import {preparePixelTown} from '@veduta/painter/page/styles/pixel/town/pixelTown';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

/** Pixel art of a floating island, a view at eye level or an isometric city. Every pixel of the town is one shade of a fixed palette. */
export const PIXEL: StyleDefinition = {
  detail: {...DETAIL_LEVELS.low, minThickness: 0.27},
  fineDetail: {...DETAIL_LEVELS.low, minThickness: 0.18, minSpacing: 1.3},
  // Each pixel shows the surface that most of its four texels show, which drops slivers.
  supersampling: 2,
  getGridWidth: layout => layout.profile.pixelColumnCount,
  // Pixel art animates at a low rate: 15 distinct frames a second.
  frameRepeatCount: 2,
  hasShadowMap: true,
  hasSmokeMesh: true,
  adjustScene(scene) {
    snapSceneToGrid(scene);
    removeBirdMeshes(scene);
  },
  prepareFrames(baseStage) {
    const stage = createPixelStage(baseStage);
    const {passes, frame} = stage;
    passes.shareUniforms({
      ...createPaletteUniforms(stage),
      ...createColorwayUniforms(stage, stage.colorway),
      uHorizonLevel: stage.horizonLevel,
      uGridSize: [frame.target.width, frame.target.height],
    });
    const drawEffects = prepareEffects(stage, PIXEL_EFFECTS);
    const {drawSky, drawNearClouds} = preparePixelSky(stage, drawEffects);
    // Level surfaces mirror the frame as it stands now. Without perspective they mirror no clouds.
    if (stage.layout.camera.lens) drawSky(0);
    const drawTown = preparePixelTown(stage);
    const lampHalos = listLampHalos(stage);
    const drawNamePlate = prepareNamePlate(stage);
    return phase => {
      drawSky(phase);
      drawTown(phase);
      drawNearClouds(phase);
      drawStamps(stage, listBirdStamps(stage, phase));
      drawEffects('air', phase);
      passes.drawSprites(frame, lampHaloShader, lampHalos);
      drawNamePlate?.(phase);
    };
  },
};
