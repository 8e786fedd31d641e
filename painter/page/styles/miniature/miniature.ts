import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import type {Layout} from '@veduta/painter/models/scene/layout';
import {prepareEffects} from '@veduta/painter/page/effects/effectRenderers';
import {clipRegion, type Layer} from '@veduta/painter/page/gpu/layer';
import {findSkyRegion} from '@veduta/painter/page/stage/skyRegion';
import {cacheSlowLayers} from '@veduta/painter/page/stage/slowLayers';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {shareAtmosphere} from '@veduta/painter/page/styles/miniature/atmosphere';
import {MINIATURE_EFFECTS} from '@veduta/painter/page/styles/miniature/effects';
import {renderEnclosure} from '@veduta/painter/page/styles/miniature/enclosure/enclosure';
import {prepareMirrors} from '@veduta/painter/page/styles/miniature/mirror/mirrors';
import {renderNameCaption} from '@veduta/painter/page/styles/miniature/nameCaption';
import {FLOOR_AREA, renderFloor} from '@veduta/painter/page/styles/miniature/sky/floor';
import {prepareSky} from '@veduta/painter/page/styles/miniature/sky/sky';
import {renderSkyLayers} from '@veduta/painter/page/styles/miniature/sky/skyLayers';
import lampFlareShader from '@veduta/painter/page/styles/miniature/town/lampFlare.glsl';
import {listLampFlares} from '@veduta/painter/page/styles/miniature/town/lampFlares';
import {prepareMovingTown, prepareStaticTown} from '@veduta/painter/page/styles/miniature/town/town';
import {renderTownLayers, type TownLayers} from '@veduta/painter/page/styles/miniature/town/townLayers';
import type {StyleDefinition} from '@veduta/painter/page/styles/styleDefinition';

/** The G-buffer is this many texels wider than a large frame. A view whose shallow focus softens most edges needs fewer. */
const MAX_EXTRA_TEXELS = {deepFocus: 720, shallowFocus: 432};

function getMaxSupersampling(frameWidth: number, layout: Layout): number {
  return 1 + MAX_EXTRA_TEXELS[layout.view === 'aerial' ? 'shallowFocus' : 'deepFocus'] / frameWidth;
}

/** A plinth carries the town's name itself, and needs no overlay. */
function renderOverlay(stage: Stage, town: TownLayers): Layer | null {
  const {world, crops, caption} = stage.layout;
  if (world?.enclosure) return renderEnclosure(stage, world.enclosure, town.color);
  return world && crops.name && caption.name ? renderNameCaption(stage, crops.name, town.color) : null;
}

/** A photographed scale model: on a plinth, under an open sky, or under glass. */
export const MINIATURE: StyleDefinition = {
  detail: DETAIL_LEVELS.full,
  supersampling: 2,
  getMaxSupersampling,
  hasShadowMap: true,
  hasSmokeMesh: false,
  prepareFrames(stage) {
    shareAtmosphere(stage);
    const town = renderTownLayers(stage);
    const sky = renderSkyLayers(stage, town);
    const floor = renderFloor(stage, town.color);
    const floorRegion = clipRegion(findSkyRegion(stage), FLOOR_AREA);
    const drawEffects = prepareEffects(stage, MINIATURE_EFFECTS);
    const drawSky = prepareSky(stage, sky, drawEffects);
    const drawStaticTown = prepareStaticTown(stage, town);
    const lampFlares = listLampFlares(stage);
    const mirrors = prepareMirrors(stage, town, sky);
    stage.passes.disposeLayer(town.radiance);
    const drawScenery = cacheSlowLayers(stage, phase => {
      drawSky(phase);
      if (floor) stage.passes.drawLayer(stage.frame, floor, floorRegion);
      drawStaticTown(phase);
      mirrors.drawWetStreets(phase);
    });
    const drawMovingTown = prepareMovingTown(stage, town, mirrors);
    const overlay = renderOverlay(stage, town);
    return phase => {
      drawScenery(phase);
      drawMovingTown(phase);
      stage.passes.drawSprites(stage.frame, lampFlareShader, lampFlares);
      drawEffects('air', phase);
      if (overlay) stage.passes.drawLayer(stage.frame, overlay);
    };
  },
};
