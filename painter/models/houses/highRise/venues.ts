import {TOWER_GLASSES} from '@veduta/painter/models/houses/highRise/towerParts';
import {createGardenCentrepiece, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {createCircle, createEllipse, createRectangle, getSine, listPoints, movePolygon, type Point2, sampleRange} from '@veduta/painter/models/kit';
import {addDome, addGlassTower} from '@veduta/painter/models/parts';

const VENUE_PALETTE: Palette = {
  wall: TOWER_GLASSES,
  roof: listSurfaces('roof', 0xe8ecf0, 0xc0ccd8, 0xc89060),
  trim: listSurfaces('concrete', 0xf4f0e8, 0xe0d8cc),
  accent: listSurfaces('gloss', 0xd84840, 0x3880c8, 0xe8b030, 0x38a088),
};

/** An oval indoor arena: a glazed concourse between fins, under a shallow dome. */
export const arena = createGardenCentrepiece(VENUE_PALETTE, (builder, {wall, roof, trim, accent}) => {
  const {random} = builder;
  const [radius, height] = [random.nextBetween(9, 12), random.nextBetween(5, 8)];
  builder.addAtPose({scale: [1.15, 1, 0.85]}, () => {
    builder.addCylinder(trim, {radius: radius + 1, height: 0.8});
    addGlassTower(builder, wall, {plan: createCircle(radius - 1, 24), height, taper: listPoints([0, 1], [1, 1.08]), litFraction: 0.9, y: 0.8});
    builder.addCylinder(accent, {radius: radius + 0.3, topRadius: radius + 0.7, height: 1.2, y: height});
    addDome(builder, roof, {radius: radius + 0.4, height: random.nextBetween(2.4, 4.5), ribs: trim, y: height + 1.2});
    builder.addFeature(() => builder.repeatAround({count: 20}, () => builder.addBeam(trim, {from: [0, 0.8, radius - 0.6], to: [0, height, radius + 0.2], thickness: 0.4})));
  });
});

/** A glass foyer under a roof that sweeps up towards the front, around a solid auditorium. */
export const concertHall = createGardenCentrepiece(VENUE_PALETTE, (builder, {wall, roof, trim, accent}) => {
  const {random} = builder;
  const [width, depth, height] = [random.nextBetween(17, 25), random.nextBetween(11, 14), random.nextBetween(6, 9)];
  const waveDegrees = random.pickItem([180, 300, 420]);
  const soffit = sampleRange(17, (along): Point2 => [(along - 0.5) * (width + 3), height + 1.5 - 1.5 * getSine(along * waveDegrees)]);
  addGlassTower(builder, wall, {plan: createRectangle(width, depth), height, mullions: trim, litFraction: 0.9});
  builder.addExtrusion(trim, {outline: [[-width / 2, height], ...soffit.slice(1, -1), [width / 2, height]], depth: depth - 0.4});
  builder.addExtrusion(roof, {outline: [...soffit, ...movePolygon(soffit, 0, 0.6).reverse()], depth: depth + 3});
  builder.addLoft(accent, {plan: createEllipse(width * 0.42, depth * 0.62, 20), rings: listPoints([0, 0], [height + 6, 0.8]), x: width * 0.14, z: -1});
  builder.addFeature(() =>
    builder.repeatAt(
      soffit.filter((_point, index) => index % 3 === 1).map(([x]) => [x, depth / 2 + 1]),
      index => builder.addCylinder(trim, {radius: 0.2, height: soffit[index * 3 + 1][1]}),
    ),
  );
});
