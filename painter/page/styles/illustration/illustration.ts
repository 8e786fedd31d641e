import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {paintSprites} from '@veduta/painter/page/effects/strokes';
import {limitToAnimatedStrip} from '@veduta/painter/page/landscape/animatedStrip';
import {shareLandscapeUniforms} from '@veduta/painter/page/landscape/landscape';
import {toUniforms} from '@veduta/painter/page/stage/sceneUniforms';
import {drawAir} from '@veduta/painter/page/styles/illustration/air/air';
import {listBorderSegments} from '@veduta/painter/page/styles/illustration/foreground/border';
import {prepareFoliage} from '@veduta/painter/page/styles/illustration/foreground/foliage';
import {prepareTitleBand, TITLE_BAND_TOP} from '@veduta/painter/page/styles/illustration/foreground/titleBand';
import {designPoster} from '@veduta/painter/page/styles/illustration/posterDesign';
import {mixPosterInks} from '@veduta/painter/page/styles/illustration/posterInks';
import barShader from '@veduta/painter/page/styles/illustration/shapes/bar.glsl';
import {drawSky} from '@veduta/painter/page/styles/illustration/sky/sky';
import {prepareTown} from '@veduta/painter/page/styles/illustration/town/town';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

/** A screen-printed travel poster: the town in its landscape under a graphic sky, above a band with its name. */
export const ILLUSTRATION: StyleDefinition = {
  detail: DETAIL_LEVELS.medium,
  supersampling: 2,
  hasShadowMap: true,
  hasSmokeMesh: true,
  prepareFrames(stage) {
    const design = designPoster(stage);
    const inks = mixPosterInks(stage, design.colorway);
    shareLandscapeUniforms(stage);
    stage.passes.shareUniforms({...toUniforms({...inks}), uDisc: [design.disc.x, design.disc.y, design.disc.radius]});
    const drawTown = prepareTown(stage);
    const drawFoliage = prepareFoliage(stage, inks);
    const drawTitleBand = prepareTitleBand(stage, design, inks);
    const border = stage.brief.quality === 'pro' ? paintSprites(listBorderSegments(), inks.accentInk) : [];
    return limitToAnimatedStrip(stage, {layers: [stage.frame], bottom: TITLE_BAND_TOP - 1}, phase => {
      drawSky(stage, design, inks, phase);
      drawTown(phase);
      drawAir(stage, inks, phase);
      stage.passes.drawSprites(stage.frame, barShader, border);
      drawFoliage(phase);
      drawTitleBand(phase);
    });
  },
};
