import {type Region, type SceneCrops, TOWN_NAME_REGIONS} from '@veduta/domain/framing';
import {createCrops, toRegion} from '@veduta/painter/compose/crops';
import {uniteViewBounds} from '@veduta/painter/compose/views/landmarks/placement';
import {SIDES} from '@veduta/painter/compose/views/variation';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';
import type {ViewProjection} from '@veduta/painter/models/scene/viewProjection';
import type {Enclosure} from '@veduta/painter/models/world/worldSchema';

/** The ground before the landmarks that a crop should show too, in view units. */
const FOREGROUND_HEIGHT = 30;
const OUTDOOR_NAME_REGION: Region = {left: 0.2, top: 0.935, width: 0.6, height: 0.04};

function createEnclosureCrops({glass, name}: Enclosure, projection: ViewProjection): SceneCrops {
  const dome = projection.projectPoint([glass.radius, glass.topY + glass.radius, 0]);
  const [bandBottom, bandTop] = SIDES.map(side => projection.projectPoint([name.radius * 0.75, name.y + (side * name.height) / 2, name.radius]));
  const nameRegion = toRegion({left: -bandTop.x, right: bandTop.x, bottom: bandBottom.y, top: bandTop.y});
  return createCrops({left: -dome.x, right: dome.x, bottom: bandBottom.y, top: dome.y}, nameRegion);
}

/** Returns the crops that keep a view's landmarks, or its glass, in every placement. */
export function createViewCrops({brief: {style}, placements, shot}: WorldBuilder, enclosure?: Enclosure): SceneCrops {
  if (enclosure) return createEnclosureCrops(enclosure, shot.projection);
  const bounds = uniteViewBounds(placements.map(placement => placement.bounds));
  return createCrops({...bounds, bottom: bounds.bottom - FOREGROUND_HEIGHT}, style === 'miniature' ? OUTDOOR_NAME_REGION : TOWN_NAME_REGIONS[style]);
}
