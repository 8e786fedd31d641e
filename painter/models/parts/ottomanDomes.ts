import {type Builder, type Pose, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addDome, addDrum} from '@veduta/painter/models/parts/domes';
import type {FinialShape} from '@veduta/painter/models/parts/spires';
import {LIT_GLASS} from '@veduta/painter/models/parts/surfaces';

const WINDOWS_PER_UNIT_RADIUS = 3.4;

export interface OttomanDomeOptions extends Pose {
  radius: number;
  drumHeight: number;
  /** Of the dome above its drum. */
  rise: number;
  roof: Surface;
  finial?: FinialShape;
}

/** A shallow lead dome on a ring of windows and buttresses. Sunk halfway into a wall, it is a half dome. */
export function addOttomanDome(builder: Builder, surface: Surface, options: OttomanDomeOptions): void {
  const {radius, drumHeight, rise, roof, finial} = options;
  const sides = Math.max(8, Math.round(radius * WINDOWS_PER_UNIT_RADIUS));
  builder.addAtPose(options, () => {
    addDrum(builder, surface, {radius, height: drumHeight, sides, glass: LIT_GLASS});
    addDome(builder, roof, {radius, height: rise, stripes: shadeSurface(roof, 1.08), sides: sides * 2, finial, y: drumHeight});
    builder.addFeature(() =>
      builder.repeatAround({count: sides, radius, yaw: 180 / sides}, () => {
        builder.addBox(surface, {width: 0.5, height: drumHeight, depth: radius * 0.18});
        builder.addBox(roof, {width: 0.62, height: 0.25, depth: radius * 0.2, y: drumHeight});
      }),
    );
  });
}
