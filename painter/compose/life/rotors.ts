import type {LayoutBuilder} from '@veduta/painter/compose/layoutBuilder';
import {sampleFootprint, toPlanPoint} from '@veduta/painter/compose/geometry/fields';
import {tryAddFurnishing} from '@veduta/painter/compose/life/props';
import {WINDMILL_HUB} from '@veduta/painter/models/ground/fixtures/farm';
import type {FixtureId} from '@veduta/painter/models/ground/fixtures/registry';
import {FERRIS_WHEEL_HUB, FERRIS_WHEEL_SYMMETRY_ANGLE, TURBINE_HUB} from '@veduta/painter/models/ground/fixtures/rotors';
import type {Point2, Point3} from '@veduta/painter/models/kit';

interface Rotor {
  id: FixtureId;
  hub: Point3;
  radius: number;
  /** The turn per loop. Each must map the rotor onto itself. */
  angle: number;
  stormAngle: number;
}

const ROTORS_BY_SUPPORT = {
  windmill: {id: 'windmillSails', hub: WINDMILL_HUB, radius: 7, angle: 180, stormAngle: 360},
  windTurbine: {id: 'turbineBlades', hub: TURBINE_HUB, radius: 8, angle: -240, stormAngle: -600},
  ferrisWheelStand: {id: 'ferrisWheel', hub: FERRIS_WHEEL_HUB, radius: 8, angle: FERRIS_WHEEL_SYMMETRY_ANGLE, stormAngle: 0},
} satisfies Partial<Record<FixtureId, Rotor>>;

/** Adds a fixed support with a part that turns on it, if both have room. Returns whether it did. */
export function tryAddRotor(builder: LayoutBuilder, support: keyof typeof ROTORS_BY_SUPPORT, [x, z]: Point2, yaw: number): boolean {
  const {id, hub, radius, angle, stormAngle} = ROTORS_BY_SUPPORT[support];
  const [hubX, hubZ] = toPlanPoint({x, z, yaw}, 0, hub[2]);
  const sweep = {x: hubX, z: hubZ, width: 2 * radius, depth: 1.5, yaw};
  const hasRoom = sampleFootprint(sweep, 3).every(point => builder.obstacles.sample(...point) > 0 && builder.topography.getLevel(...point) <= builder.topography.getLevel(x, z));
  if (!hasRoom || builder.getHeightLimit(sampleFootprint(sweep, 4)) < hub[1] || !tryAddFurnishing(builder, support, [x, z], yaw)) return false;
  const position: Point3 = [hubX, builder.topography.getLevel(x, z) + hub[1], hubZ];
  builder.addMover({type: 'fixture', id}, {type: 'spin', position, yaw, angle: builder.town.activity.isStormy ? stormAngle : angle});
  builder.obstacles.addShape(sweep);
  return true;
}
