import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {prepareEffects} from '@veduta/painter/page/effects/effectRenderers';
import {cacheSlowLayers} from '@veduta/painter/page/stage/slowLayers';
import {createFiberTexture} from '@veduta/painter/page/styles/papercut/cutouts/fibers';
import {PAPERCUT_EFFECTS} from '@veduta/painter/page/styles/papercut/effects';
import {prepareNameRibbon} from '@veduta/painter/page/styles/papercut/nameRibbon';
import {createPaperPalette, toPaletteUniforms} from '@veduta/painter/page/styles/papercut/paperPalette';
import {prepareMovingPieces} from '@veduta/painter/page/styles/papercut/rows/movingPieces';
import {getRowUniforms, prepareRows} from '@veduta/painter/page/styles/papercut/rows/rows';
import {prepareClouds} from '@veduta/painter/page/styles/papercut/sky/paperClouds';
import {prepareSkySheets} from '@veduta/painter/page/styles/papercut/sky/skySheets';
import {prepareMoon, prepareSun} from '@veduta/painter/page/styles/papercut/sky/sunAndMoon';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

/** A paper theatre: rows of cut card in a shadow box, which is lit from behind after dark. */
export const PAPERCUT: StyleDefinition = {
  detail: {finestPart: 'trim', minThickness: 0.2, minSpacing: 0.9, hasSolidLattices: false, magnification: 1},
  fineDetail: {...DETAIL_LEVELS.full, minThickness: 0.14, minSpacing: 0.6},
  // The G-buffer only hides sprites. The rows are drawn into a lighter, supersampled buffer of their own.
  supersampling: 1,
  hasShadowMap: false,
  hasSmokeMesh: false,
  prepareFrames(stage) {
    const palette = createPaperPalette(stage);
    stage.passes.shareUniforms({...toPaletteUniforms(palette), uFibers: createFiberTexture(stage), ...getRowUniforms(stage.layout)});
    const {drawBackground, drawSurround} = prepareSkySheets(stage);
    const drawDisc = prepareSun(stage, palette) ?? prepareMoon(stage, palette);
    const drawClouds = prepareClouds(stage, palette);
    const drawRows = prepareRows(stage);
    const drawMovingPieces = prepareMovingPieces(stage);
    const drawEffects = prepareEffects({...stage, palette}, PAPERCUT_EFFECTS);
    const drawNameRibbon = prepareNameRibbon(stage);
    const drawScenery = cacheSlowLayers(stage, phase => {
      drawBackground(phase);
      drawEffects('backdrop', phase);
      drawDisc?.(phase);
      drawEffects('sky', phase);
      drawClouds(phase);
      drawRows(phase);
    });

    return phase => {
      drawScenery(phase);
      drawMovingPieces?.(phase);
      drawEffects('air', phase);
      drawSurround?.(phase);
      drawNameRibbon?.(phase);
    };
  },
};
