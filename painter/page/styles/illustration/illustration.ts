import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {getDesign} from '@veduta/painter/models/scene/design';
import {prepareEffects} from '@veduta/painter/page/effects/effectRenderers';
import {paintSprites} from '@veduta/painter/page/effects/strokes';
import {limitToAnimatedStrip} from '@veduta/painter/page/landscape/animatedStrip';
import {cropRegions, shareLandscapeUniforms} from '@veduta/painter/page/landscape/landscape';
import {getFlatSupersampling} from '@veduta/painter/page/landscape/supersampling';
import {toUniforms} from '@veduta/painter/page/stage/sceneUniforms';
import {cacheSlowLayers} from '@veduta/painter/page/stage/slowLayers';
import fogRibbonShader from '@veduta/painter/page/styles/illustration/air/fogRibbon.glsl';
import {getFogBankUniforms, listFogRibbons} from '@veduta/painter/page/styles/illustration/air/fogRibbons';
import {ILLUSTRATION_EFFECTS} from '@veduta/painter/page/styles/illustration/effects';
import {listBorderSegments} from '@veduta/painter/page/styles/illustration/foreground/border';
import {prepareFoliage} from '@veduta/painter/page/styles/illustration/foreground/foliage';
import {prepareTitleBand, TITLE_BAND_TOP} from '@veduta/painter/page/styles/illustration/foreground/titleBand';
import {mixPosterInks} from '@veduta/painter/page/styles/illustration/posterInks';
import barShader from '@veduta/painter/page/styles/illustration/shapes/bar.glsl';
import {getGlowLevel, placeDisc} from '@veduta/painter/page/styles/illustration/sky/disc';
import {drawSky} from '@veduta/painter/page/styles/illustration/sky/sky';
import {drawMovers, prepareTown} from '@veduta/painter/page/styles/illustration/town/town';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

/** A screen-printed travel poster: the town in its landscape under a graphic sky, above a band with its name. */
export const ILLUSTRATION: StyleDefinition = {
  detail: DETAIL_LEVELS.medium,
  fineDetail: {...DETAIL_LEVELS.full, minThickness: 0.12, minSpacing: 0.5},
  supersampling: 2,
  getMaxSupersampling: getFlatSupersampling,
  hasShadowMap: true,
  hasSmokeMesh: true,
  prepareFrames(stage) {
    const design = getDesign(stage.layout, 'illustration');
    const disc = placeDisc(stage.layout);
    const inks = mixPosterInks(stage, design);
    shareLandscapeUniforms(stage);
    stage.passes.shareUniforms({...toUniforms({...inks}), uDisc: [disc.x, disc.y, disc.radius], uGlowLevel: getGlowLevel(stage.layout)});
    const drawTown = prepareTown(cropRegions(stage, TITLE_BAND_TOP - 1));
    const drawEffects = prepareEffects({...stage, inks}, ILLUSTRATION_EFFECTS);
    const drawFoliage = prepareFoliage(stage, inks);
    const drawTitleBand = prepareTitleBand(stage, design, inks);
    const border = stage.layout.profile.hasOrnaments ? paintSprites(listBorderSegments(), inks.accentInk) : [];
    const drawBorder = (): void => stage.passes.drawSprites(stage.frame, barShader, border);
    const fogRibbons = stage.layout.effects.includes('vapor') ? listFogRibbons(stage, inks) : [];
    const fogUniforms = getFogBankUniforms(fogRibbons, inks);
    const drawScenery = cacheSlowLayers(stage, phase => {
      drawSky({...stage, inks}, design, drawEffects, phase);
      drawTown(phase);
      stage.passes.drawSprites(stage.frame, fogRibbonShader, fogRibbons);
      // The cached copy replaces the whole frame, including what lies outside the animated strip.
      if (!stage.isAnimated) return;
      drawBorder();
      drawTitleBand(phase);
    });

    return limitToAnimatedStrip(stage, {layers: [stage.frame], bottom: TITLE_BAND_TOP - 1}, phase => {
      drawScenery(phase);
      drawMovers(stage, phase, fogUniforms);
      drawEffects('air', phase);
      drawBorder();
      drawFoliage(phase);
      drawTitleBand(phase);
    });
  },
};
