import type {Camera} from '@veduta/painter/models/scene/camera';
import {createViewProjection} from '@veduta/painter/models/scene/viewProjection';
import type {Enclosure} from '@veduta/painter/models/world/worldSchema';

/** A sphere's outline in perspective is slightly wider than its projected radius. */
const OUTLINE_ENLARGEMENT = 1.01;

/** The glass as a capsule in view coordinates, centered on x = 0. */
export interface GlassOutline {
  bottomCenterY: number;
  topCenterY: number;
  radius: number;
  /** The middle of the town's ground. */
  groundY: number;
}

export function getGlassOutline(camera: Camera, {glass}: Pick<Enclosure, 'glass'>): GlassOutline {
  const {projectPoint} = createViewProjection(camera);
  const top = projectPoint([0, glass.topY, 0]);
  return {bottomCenterY: projectPoint([0, glass.bottomY, 0]).y, topCenterY: top.y, radius: glass.radius * top.scale * OUTLINE_ENLARGEMENT, groundY: projectPoint([0, 0, 0]).y};
}
