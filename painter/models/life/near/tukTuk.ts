import {type Builder, clipPolygon, createRoundedRectangle, listPoints, mirrorPolygon, type Point2, smoothCurve} from '@veduta/painter/models/kit';
import {addRoadWheel, BLACK_TRIM} from '@veduta/painter/models/life/near/coachwork';
import {addSeatedPerson} from '@veduta/painter/models/life/near/people';
import {createFabric, createPaint, TUK_TUK_COLORS, TUK_TUK_HOOD} from '@veduta/painter/models/life/palette';
import {CAR_GLASS, HEADLAMP, TAIL_LAMP} from '@veduta/painter/models/life/vehicleParts';

const TUB = smoothCurve(mirrorPolygon(listPoints([0.56, -0.95], [0.58, 0.2], [0.4, 0.8], [0.18, 1])), 2).map(([z, x]): Point2 => [x, z]);
const ROOF_HEIGHT = 1.5;

/** A three-wheeler with open sides, a driver and a passenger. */
export function addNearTukTuk(builder: Builder): void {
  const {random} = builder;
  const paint = createPaint(random.pickItem(TUK_TUK_COLORS));
  const hood = createFabric(TUK_TUK_HOOD);
  builder.addLoft(paint, {plan: TUB, rings: listPoints([0.2, 0.06], [0.3, 0], [0.42, 0])});
  builder.addLoft(paint, {plan: clipPolygon(TUB, 0, [0.55, 1]), rings: listPoints([0.4, 0], [0.75, 0], [0.9, 0.05])});
  builder.addLoft(paint, {plan: clipPolygon(TUB, 0, [-1, -0.4]), rings: listPoints([0.4, 0], [0.72, 0], [0.78, 0.04])});
  builder.addBox(hood, {width: 0.12, height: ROOF_HEIGHT - 0.75, depth: 1.06, x: -0.87, y: 0.75});
  builder.addShape(CAR_GLASS, {outline: createRoundedRectangle(0.6, 0.26, 0.08, 3), x: -0.92, y: 1.2, yaw: -90});
  builder.addExtrusion(CAR_GLASS, {outline: createRoundedRectangle(0.72, 0.62, 0.08, 3), depth: 0.03, x: 0.8, y: 1.19, yaw: 90, pitch: -8});
  builder.addLoft(hood, {plan: createRoundedRectangle(1.8, 1.16, 0.2), rings: listPoints([0, 0], [0.1, 0.04], [0.17, 0.18]), x: -0.08, y: ROOF_HEIGHT});
  builder.mirrorZ(() => {
    builder.addWire(BLACK_TRIM, {path: listPoints([0.84, 0.88, 0.36], [0.75, ROOF_HEIGHT, 0.4], [0.02, ROOF_HEIGHT, 0.54], [0.02, 0.4, 0.54]), thickness: 0.04});
    addRoadWheel(builder, {radius: 0.22, width: 0.14, x: -0.55, y: 0.22, z: 0.54});
    builder.addSphere(TAIL_LAMP, {radius: 0.06, x: -0.95, y: 0.55, z: 0.4});
  });
  addRoadWheel(builder, {radius: 0.22, width: 0.14, x: 0.88, y: 0.22});
  builder.addSphere(HEADLAMP, {radius: 0.1, x: 0.98, y: 0.66});
  addSeatedPerson(builder, {x: 0.22, y: 0.74, scale: 0.78});
  addSeatedPerson(builder, {x: -0.55, y: 0.78, z: random.nextBetween(-0.25, 0.25), scale: 0.75});
}
