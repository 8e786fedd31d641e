import {
  type Builder,
  createArc,
  createCircle,
  createRectangle,
  insetPolygon,
  type Landmark,
  liftPlan,
  listPoints,
  type Point2,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addGlassTower, ASPHALT, GRANITE, LAWN, WHITE_PAINT} from '@veduta/painter/models/parts';

const TEAL_GLASS: Surface = {color: 0x4c94a8, material: 'curtainWall'};
const ALUMINIUM: Surface = {color: 0xf6f8fa, material: 'metal'};

const GARAGE = {width: 18, depth: 18, height: 9};
/** The tower's right-angled corner. Its third side is a curve that steps back three times. */
const CORNER = {x: -7.5, z: -7.5};
const TIERS = [
  {radius: 15.4, height: 24, floodlight: 0x20d8e8},
  {radius: 12.6, height: 15, floodlight: 0xa060ff},
  {radius: 9.8, height: 12, floodlight: 0xff48a8},
];

function createQuadrant(radius: number): Point2[] {
  return [[0, 0], ...createArc({radius, startAngle: 0, endAngle: 90})];
}

function addTiers(builder: Builder): void {
  let y = 0;
  for (const {radius, height, floodlight} of TIERS) {
    const plan = createQuadrant(radius);
    addGlassTower(builder, TEAL_GLASS, {plan, height, spandrels: {...ALUMINIUM, floodlight}, spandrelFraction: 0.55, storeyHeight: 1.5, litFraction: 0.12, y});
    y += height;
    builder.addPrism(GRANITE, {plan: insetPolygon(plan, 0.5), height: 0.1, y});
  }
  builder.addAtPose({x: 4, y, z: 4}, () => addHelipad(builder));
}

function addHelipad(builder: Builder): void {
  builder.addCylinder(ASPHALT, {radius: 3, height: 0.7});
  builder.addFeature(() => builder.addWire(WHITE_PAINT, {path: liftPlan(createCircle(2.1), 0.7), thickness: 0.22, isClosed: true}));
  builder.addBeacon({x: -3.4, y: 0.4, z: -3.4});
}

export const miamiTower: Landmark = {
  site: 'ground',
  floodlight: 0x306080,
  yaws: [0],
  build(builder) {
    addGlassTower(builder, shadeSurface(TEAL_GLASS, 0.7), {
      plan: createRectangle(GARAGE.width, GARAGE.depth),
      height: GARAGE.height,
      spandrels: ALUMINIUM,
      spandrelFraction: 0.6,
      litFraction: 0,
    });
    builder.addBox(LAWN, {width: GARAGE.width - 1, height: 0.12, depth: GARAGE.depth - 1, y: GARAGE.height});
    builder.addAtPose({y: GARAGE.height}, () => {
      builder.addAtPose(CORNER, () => addTiers(builder));
      builder.repeatAt(listPoints([7, 3], [6.6, 6.6], [3, 7]), () => addTree(builder, {species: 'coconutPalm', radius: 1.7}));
    });
  },
};
