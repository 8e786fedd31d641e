import {
  type Builder,
  createArc,
  createRoundedRectangle,
  insetPolygon,
  interpolate,
  type Landmark,
  liftPlan,
  listPoints,
  movePolygon,
  type Point2,
  shadeSurface,
  type Surface,
} from '@veduta/painter/models/kit';
import {addTree} from '@veduta/painter/models/nature/trees';
import {addFlagpole, GREEK_FLAG, LAWN, MARBLE, WHITE_PAINT} from '@veduta/painter/models/parts';

const CINDER_TRACK: Surface = {color: 0x4c4c58, material: 'paving'};
const INFIELD: Surface = {color: 0xdcd0b8, material: 'paving'};
const STAIR_MARBLE = shadeSurface(MARBLE, 0.74);
const EMBANKMENT: Surface = {...LAWN, floodlight: 0};

/** The stands form a hairpin that opens towards +z. This is the centre of its bend. */
const BEND_Z = -4;
const STRAIGHT_LENGTH = 20;
const TRACK_RADIUS = 4.2;
const STAND = {radius: 11, height: 6, rowCount: 9};

function createHairpin(radius: number, length = STRAIGHT_LENGTH): Point2[] {
  return [[-radius, length], ...createArc({radius, startAngle: 180, endAngle: 360}), [radius, length]];
}

function createHairpinStrip(innerRadius: number, outerRadius: number): Point2[] {
  return [...createHairpin(innerRadius), ...createHairpin(outerRadius).reverse()];
}

function addMarbleStands(builder: Builder): void {
  const {radius, height, rowCount} = STAND;
  const rowHeight = height / rowCount;
  const addStairway = (): void => builder.addBeam(STAIR_MARBLE, {from: [0, rowHeight, TRACK_RADIUS], to: [0, height, radius - 0.8], thickness: 0.28});
  for (let row = 0; row < rowCount; row++) {
    const plan = createHairpinStrip(interpolate(TRACK_RADIUS, radius, row / rowCount), radius);
    builder.addPrism(shadeSurface(MARBLE, row % 2 === 0 ? 1 : 0.93), {plan, height: rowHeight, y: row * rowHeight});
  }
  builder.addPrism(MARBLE, {plan: createHairpinStrip(radius, radius + 0.4), height: height + 0.6});
  builder.addFeature(() => {
    builder.repeatAround({count: 7, sweep: 180, yaw: 180}, addStairway);
    builder.mirrorX(() => builder.repeatAlong({length: STRAIGHT_LENGTH - 3, count: 5, z: STRAIGHT_LENGTH / 2, yaw: 90}, addStairway));
  });
}

function addTrack(builder: Builder): void {
  const infield = movePolygon(createRoundedRectangle(2.8, STRAIGHT_LENGTH - 2, 1.3), 0, STRAIGHT_LENGTH / 2 - 2.2);
  builder.addPrism(CINDER_TRACK, {plan: createHairpin(TRACK_RADIUS), holes: [infield], height: 0.25});
  builder.addPrism(INFIELD, {plan: infield, height: 0.25});
  builder.addTrim(() => [-0.8, -1.6].forEach(inset => builder.addWire(WHITE_PAINT, {path: liftPlan(insetPolygon(infield, inset), 0.25), thickness: 0.1, isClosed: true})));
  for (const z of [2, 14]) builder.addLight({radius: 16, color: 0xf0f4ff, y: 6, z});
}

/** The stadium lies in a wooded hollow. */
function addPineGrove(builder: Builder): void {
  const sections = listPoints([STAND.radius + 0.3, 0], [STAND.radius + 0.3, STAND.height - 1], [STAND.radius + 1.6, STAND.height - 2], [STAND.radius + 3.2, 0]);
  const contours = sections.map(([radius, y]) => liftPlan(createHairpin(radius), y));
  builder.addSkin(EMBANKMENT, {sections: contours[0].map((_point, index) => contours.map(contour => contour[index]))});
  builder.repeatAround({count: 9, radius: STAND.radius + 1.7, sweep: 190, y: STAND.height - 2.6, yaw: 180}, index =>
    addTree(builder, {species: index % 2 === 0 ? 'cypress' : 'stonePine', foliage: 'summer', radius: 2}),
  );
}

export const panathenaicStadium: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xb8c0d8,
  maxHiddenFraction: 0.05,
  build(builder) {
    builder.addAtPose({z: BEND_Z}, () => {
      addMarbleStands(builder);
      addTrack(builder);
      addPineGrove(builder);
      builder.mirrorX(() => addFlagpole(builder, {height: 9, flagWidth: 3.2, pattern: GREEK_FLAG, x: TRACK_RADIUS + 2, z: STRAIGHT_LENGTH + 0.8}));
    });
  },
};
