import {prepareButterflies} from '@veduta/painter/page/styles/papercut/air/butterflies';
import {prepareFireflies} from '@veduta/painter/page/styles/papercut/air/fireflies';
import {prepareFrost} from '@veduta/painter/page/styles/papercut/air/frost';
import {preparePrecipitation} from '@veduta/painter/page/styles/papercut/air/paperPrecipitation';
import {prepareGusts, prepareHeat} from '@veduta/painter/page/styles/papercut/air/quilling';
import {prepareSmoke, prepareVellum} from '@veduta/painter/page/styles/papercut/air/vellum';
import {createFibreTexture} from '@veduta/painter/page/styles/papercut/cutouts/fibres';
import {prepareNameRibbon} from '@veduta/painter/page/styles/papercut/nameRibbon';
import {createPaperPalette, toPaletteUniforms} from '@veduta/painter/page/styles/papercut/paperPalette';
import {prepareMovingPieces} from '@veduta/painter/page/styles/papercut/rows/movingPieces';
import {getDepthUniforms, prepareRows} from '@veduta/painter/page/styles/papercut/rows/rows';
import {prepareBolts, prepareClouds, prepareRainbow} from '@veduta/painter/page/styles/papercut/sky/paperClouds';
import {prepareStars} from '@veduta/painter/page/styles/papercut/sky/paperStars';
import {prepareSkySheets} from '@veduta/painter/page/styles/papercut/sky/skySheets';
import {prepareMoon, prepareSun} from '@veduta/painter/page/styles/papercut/sky/sunAndMoon';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

/** A paper theatre: rows of cut card in a shadow box, which is lit from behind after dark. */
export const PAPERCUT: StyleDefinition = {
  detail: {finestPart: 'trim', minThickness: 0.2, minSpacing: 0.9, hasSolidLattices: false, magnification: 1},
  // The G-buffer only hides sprites. The rows are drawn into a lighter buffer of their own at twice the resolution.
  supersampling: 1,
  hasShadowMap: false,
  hasSmokeMesh: false,
  prepareFrames(stage) {
    const palette = createPaperPalette(stage);
    stage.passes.shareUniforms({...toPaletteUniforms(palette), uFibres: createFibreTexture(stage), ...getDepthUniforms(stage.layout)});
    const {drawBackground, drawSurround} = prepareSkySheets(stage);
    const drawers = [
      drawBackground,
      prepareStars(stage),
      prepareSun(stage, palette),
      prepareMoon(stage, palette),
      prepareRainbow(stage),
      prepareClouds(stage, palette),
      prepareRows(stage),
      prepareMovingPieces(stage),
      prepareSmoke(stage, palette),
      prepareVellum(stage, palette),
      prepareBolts(stage),
      prepareGusts(stage, palette),
      prepareHeat(stage),
      preparePrecipitation(stage),
      drawSurround,
      prepareButterflies(stage),
      prepareFireflies(stage),
      prepareFrost(stage),
      prepareNameRibbon(stage),
    ];
    return phase => drawers.forEach(drawPart => drawPart?.(phase));
  },
};
