import {type Garland} from '@veduta/painter/compose/decorations/decorations';
import type {Footprint} from '@veduta/painter/compose/geometry/fields';
import {scatterIn} from '@veduta/painter/compose/geometry/scatter';
import type {WorldBuilder} from '@veduta/painter/compose/views/world/worldBuilder';

export const BULB_GARLAND: Garland = {id: 'bulbGarland', color: 0xffd8a0};

/** Places as many of the season's ground decorations in `area` as find room. */
export function addGroundDecorations(builder: WorldBuilder, area: Footprint, scale: number): void {
  for (const decoration of builder.town.decorations.ground) {
    const [radius, height] = [decoration.radius * scale, decoration.height * scale];
    scatterIn(builder.random, area, 1, point => {
      const hasRoom = builder.isInFrame(point, -radius / 2, 0) && builder.isFree(point, radius * 0.7) && height < builder.getHeightLimit(point, 0);
      if (!hasRoom) return false;
      builder.obstacles.addDisc(point, radius);
      builder.addObject(decoration.model, point, {scale, yaw: -Math.sign(point[0]) * 25});
      return true;
    });
  }
}
