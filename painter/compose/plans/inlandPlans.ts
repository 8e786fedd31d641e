import {createDisc, type Field, getCircumradius, getMagnitude} from '@veduta/painter/compose/geometry/fields';
import {type Polyline, roundCorners} from '@veduta/painter/compose/geometry/polylines';
import {createLineAlongX, createLineAlongZ, createPlan, createRing, createWave, OFF_LAND, type Plan, type PlanContext} from '@veduta/painter/compose/plans/plan';
import {LAND} from '@veduta/painter/models/ground/dimensions';
import {clamp, listPoints, type Point2, type Random, sampleRange, smoothStep} from '@veduta/painter/models/kit';

export function createBlobField(random: Random, [centerX, centerZ]: Point2, radius: number, irregularity: number): Field {
  const [firstPhase, secondPhase] = [random.nextBetween(0, 6), random.nextBetween(0, 6)];
  return (x, z) => {
    const angle = Math.atan2(z - centerZ, x - centerX);
    return getMagnitude(x - centerX, z - centerZ) - radius * (1 + irregularity * (Math.sin(3 * angle + firstPhase) + 0.7 * Math.sin(2 * angle + secondPhase)));
  };
}

/** A ring road that fits around the leading landmark, with avenues leading out of it. */
export function createRoundabout({subjects: [lead], random}: PlanContext, [x, z]: Point2): Polyline[] {
  const radius = clamp(getCircumradius(lead.silhouettes[0].footprint) * lead.idealScale + 4.2, 15, 24);
  const backAvenue = random.nextBoolean() ? createLineAlongX(z, x - radius, -OFF_LAND) : createLineAlongZ(x, z - radius, -OFF_LAND);
  return [createRing([x, z], radius), createLineAlongX(z, x + radius), createLineAlongZ(x, z + radius), backAvenue];
}

export function drawRoundabout(context: PlanContext): Plan {
  const center: Point2 = [context.random.nextBetween(-8, -1), context.random.nextBetween(-9, -2)];
  return createPlan({streets: createRoundabout(context, center), lots: [center, [30, -30], [-31, 28]], isLeadCentered: true});
}

/** The leading landmark in a square, with a street along each side. */
export function drawTownSquare({subjects: [lead], random}: PlanContext): Plan {
  const {width, depth} = lead.silhouettes[0].footprint;
  const reach = clamp((Math.max(width, depth) * lead.idealScale) / 2 + 5, 18, 24);
  const [x, z] = [random.nextBetween(-11, -5), random.nextBetween(-12, -7)];
  return createPlan({
    streets: [createLineAlongX(z + reach), createLineAlongX(z - reach, x - reach), createLineAlongZ(x - reach, z - reach, z + reach), createLineAlongZ(x + reach, z - reach)],
    lots: listPoints([x, z], [35, -12], [-28, 33]),
    isLeadCentered: true,
  });
}

/** A long high street, and a side street that ends at the leading landmark. */
export function drawMainStreet({random}: PlanContext): Plan {
  const [x, z] = [random.nextBetween(-16, -4), random.nextBetween(6, 13)];
  return createPlan({streets: [createLineAlongX(z), createLineAlongZ(x, z)], lots: listPoints([x, z - 26], [31, -22], [-31, 32])});
}

/** A park with a pond in the front corner, and the town around two sides of it. */
export function drawPark({town, random}: PlanContext): Plan {
  const [x, z] = [random.nextBetween(-8, -2), random.nextBetween(-2, 4)];
  const isOasis = town.biome === 'desert';
  return createPlan({
    water: createBlobField(random, [x + 29, z + 26], isOasis ? 11 : 13, 0.14),
    waterType: 'pond',
    shore: town.size === 'city' ? 'quay' : 'bank',
    streets: [createLineAlongX(z), createLineAlongZ(x, z)],
    lots: listPoints([-16, -23], [30, -22], [-29, 28]),
    parks: [{x: x + 34, z: z + 34, width: 62, depth: 62, cornerRadius: 3}],
  });
}

/** A mall between two avenues, which leads to the leading landmark. */
export function drawAvenue({random}: PlanContext): Plan {
  const [x, z] = [random.nextBetween(-6, 4), random.nextBetween(-8, -2)];
  return createPlan({
    streets: [createLineAlongX(z), createLineAlongZ(x - 11, z), createLineAlongZ(x + 11, z)],
    lots: listPoints([x, z - 22], [35, -24], [-34, 22]),
    isLeadCentered: true,
    parks: [{x, z: z + 28, width: 14, depth: 48, cornerRadius: 3}],
  });
}

/** A ring road around a green, with the leading landmark behind it. */
export function drawGreen({random}: PlanContext): Plan {
  const [x, z, radius] = [random.nextBetween(4, 12), random.nextBetween(8, 14), random.nextBetween(14, 17)];
  return createPlan({
    streets: [createRing([x, z], radius), createLineAlongX(z, x + radius), createLineAlongX(z, x - radius, -OFF_LAND), createLineAlongZ(x, z - radius, -OFF_LAND)],
    lots: listPoints([-21, -20], [32, -22], [-30, 32]),
    parks: [createDisc(x, z, radius - 3.4)],
  });
}

/** A road that winds towards the camera, with the leading landmark to one side. */
export function drawWindingRoad({random}: PlanContext): Plan {
  const [x, backZ, frontZ] = [random.nextBetween(-10, -2), random.nextBetween(-16, -10), random.nextBetween(16, 23)];
  return createPlan({
    streets: [roundCorners(listPoints([-OFF_LAND, backZ], [x, backZ], [x, frontZ], [OFF_LAND, frontZ]), 14)],
    lots: listPoints([x + 23, -14], [-26, -33], [-30, 22]),
  });
}

/** Two roads that cross, with the leading landmark to one side and open country behind. */
export function drawCrossroads({random}: PlanContext): Plan {
  const [x, z] = [random.nextBetween(0, 8), random.nextBetween(18, 25)];
  return createPlan({
    streets: [createWave(z, 3, random.nextBetween(0, 6)), createLineAlongZ(x)],
    lots: listPoints([x - 25, z - 24], [30, -22], [-14, -36]),
  });
}

/** A railway across the front, with a level crossing on the road into town. */
export function drawRailway({random}: PlanContext): Plan {
  const [x, z] = [random.nextBetween(6, 14), random.nextBetween(24, 30)];
  return createPlan({
    streets: [createLineAlongX(z - 23), createLineAlongZ(x)],
    lots: listPoints([x - 27, -23], [33, -22], [-38, 14]),
    railway: {x: 0, z, width: LAND.size - 0.2, depth: 3.4},
  });
}

/** A town within a wall, with gardens outside its gate. */
export function drawWalledTown({random}: PlanContext): Plan {
  const [x, z] = [random.nextBetween(24, 30), random.nextBetween(20, 26)];
  const gateX = random.nextBetween(-4, 6);
  return createPlan({
    streets: [roundCorners(listPoints([gateX, OFF_LAND], [gateX, -2], [OFF_LAND, -2]), 6)],
    lots: listPoints([-17, -20], [12, -34], [-35, 6]),
    wall: listPoints([-47, z], [x, z], [x, -47]),
  });
}

/** Rings of houses that climb a hill to the leading landmark. */
export function drawHillTown({random}: PlanContext): Plan {
  const center: Point2 = [random.nextBetween(-18, -10), random.nextBetween(-20, -12)];
  const getSummitDistance = createBlobField(random, center, 17, 0.06);
  const terraceCount = 3;
  // The terraces narrow behind the summit, where nothing on them would show.
  const getTerraceWidth = (x: number, z: number): number => 7 + 5.5 * smoothStep(-30, 10, x - center[0] + z - center[1]);
  return createPlan({
    terraces: sampleRange(
      terraceCount,
      (_fraction, index): Field =>
        (x, z) =>
          getSummitDistance(x, z) - (terraceCount - 1 - index) * getTerraceWidth(x, z),
    ),
    streets: [roundCorners(listPoints([-OFF_LAND, center[1] + 49], [center[0] + 49, center[1] + 49], [center[0] + 49, -OFF_LAND]), 50)],
    lots: [center, [29, -27], [-30, 26]],
    isLeadCentered: true,
  });
}

/** A crescent that sweeps around the leading landmark, with streets that radiate from it. */
export function drawCrescent({random}: PlanContext): Plan {
  const [x, z] = [random.nextBetween(10, 17), random.nextBetween(10, 17)];
  return createPlan({
    streets: [roundCorners(listPoints([-OFF_LAND, z], [x, z], [x, -OFF_LAND]), 32), createLineAlongZ(-24, z), createLineAlongX(-24, x)],
    lots: listPoints([-18, -18], [34, -2], [-4, 34]),
  });
}
