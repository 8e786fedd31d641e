import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {prepareEffects} from '@veduta/painter/page/effects/effectRenderers';
import {limitToAnimatedStrip} from '@veduta/painter/page/landscape/animatedStrip';
import {cropRegions, shareLandscapeUniforms} from '@veduta/painter/page/landscape/landscape';
import {FRAME_AREA} from '@veduta/painter/page/stage/projection';
import {toUniforms} from '@veduta/painter/page/stage/sceneUniforms';
import {cacheSlowLayers} from '@veduta/painter/page/stage/slowLayers';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';
import {drawWetPaint, PRECIPITATION_BOTTOM, WATERCOLOR_EFFECTS} from '@veduta/painter/page/styles/watercolor/effects';
import {GARLAND_BOTTOM, prepareGarland} from '@veduta/painter/page/styles/watercolor/margin/garland';
import {paintMargin} from '@veduta/painter/page/styles/watercolor/margin/margin';
import {sharePaper} from '@veduta/painter/page/styles/watercolor/paper/paper';
import resolvePigmentShader from '@veduta/painter/page/styles/watercolor/paper/resolvePigment.glsl';
import {mixPigments} from '@veduta/painter/page/styles/watercolor/pigments';
import {PAINT_BOTTOM, prepareClouds, renderSky} from '@veduta/painter/page/styles/watercolor/sky/sky';
import {drawMovers, prepareTown, shareSubject} from '@veduta/painter/page/styles/watercolor/town/town';

const ANIMATED_BOTTOMS = {plain: PRECIPITATION_BOTTOM, garlanded: GARLAND_BOTTOM - 4};

/** A page of a sketchbook: pencil and transparent washes that dissolve into the paper. */
export const WATERCOLOR: StyleDefinition = {
  detail: {finestPart: 'feature', minThickness: 0.28, minSpacing: 1.7, hasSolidLattices: false, magnification: 1},
  fineDetail: DETAIL_LEVELS.medium,
  // Every edge is displaced and resampled, which also antialiases it.
  supersampling: 1,
  hasShadowMap: true,
  hasSmokeMesh: false,
  prepareFrames(stage) {
    const {passes, frame, layout} = stage;
    const pigments = mixPigments(stage);
    shareLandscapeUniforms(stage);
    passes.shareUniforms(toUniforms({...pigments}));
    sharePaper(stage);
    shareSubject(stage);

    const painting = passes.createLayer({area: FRAME_AREA, filter: 'nearest'});
    const background = renderSky(stage);
    paintMargin(stage, background, pigments);
    const drawTown = prepareTown(cropRegions(stage, PAINT_BOTTOM), painting, background);
    const drawClouds = prepareClouds(stage, painting);
    const drawEffects = prepareEffects({...stage, painting}, WATERCOLOR_EFFECTS);
    const drawGarland = prepareGarland(stage, painting);

    const drawScenery = cacheSlowLayers({...stage, frame: painting}, phase => {
      passes.gpu.copyLayer(painting, background);
      drawWetPaint(stage, painting, phase);
      drawEffects('backdrop', phase);
      drawClouds(phase);
      drawEffects('sky', phase);
      drawTown(phase);
    });

    return limitToAnimatedStrip(stage, {layers: [painting, frame], bottom: ANIMATED_BOTTOMS[layout.profile.hasOrnaments ? 'garlanded' : 'plain']}, phase => {
      drawScenery(phase);
      drawMovers(stage, painting, phase);
      drawGarland(phase);
      drawEffects('air', phase);
      passes.fillLayer(frame, resolvePigmentShader, {uniforms: {uPainting: painting}});
    });
  },
};
