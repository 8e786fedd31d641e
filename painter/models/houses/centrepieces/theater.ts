import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {
  addHall,
  addPorch,
  BRIGHT_CLOTHS,
  CIVIC_STOREY_HEIGHT,
  type CivicDesign,
  type CivicMass,
  type CivicStyle,
  createCentrepiece,
  createMass,
} from '@veduta/painter/models/houses/parts';
import {type Builder, createStar} from '@veduta/painter/models/kit';
import {addDome, addDrum, addLettering, addUplights, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

/** A foyer with the region's porch or a rounded colonnade, an auditorium, and a taller fly tower behind. */
export function createTheater(style: CivicStyle): Centrepiece {
  return createCentrepiece(style, buildTheater);
}

function addRoundFoyer(builder: Builder, {wall, trim, roof, width, depth, height}: CivicMass): void {
  const radius = width * 0.32;
  builder.addAtPose({z: depth / 2 - 1}, () => {
    for (const y of [0, height / 2]) addDrum(builder, y === 0 ? wall : trim, {radius, height: height / 2, sides: 14, glass: LIT_GLASS, y});
    addDome(builder, roof, {radius, height: radius * 0.55, ribs: trim, y: height});
  });
}

function addPlaybill(builder: Builder, height: number): void {
  builder.addPanel(builder.random.pickItem(BRIGHT_CLOTHS), {width: 1.8, height});
  builder.addShape(WHITE_PAINT, {outline: createStar(0.65, 0.28, 5), y: height - 1.2, layer: 2});
  builder.addTrim(() =>
    addLettering(builder, WHITE_PAINT, {
      text: builder.random.pickItem(['GALA', 'OPERA', 'BALLET']),
      height: 0.7,
      maxWidth: height - 2.8,
      x: 0.35,
      y: height / 2 - 1,
      z: 0.03,
      roll: 90,
    }),
  );
}

function buildTheater(builder: Builder, design: CivicDesign): void {
  const {random} = builder;
  const auditorium = createMass(design, {width: random.nextBetween(14, 20), depth: random.nextBetween(10, 13), height: 2 * CIVIC_STOREY_HEIGHT + random.nextBetween(0.8, 2)});
  const flyTower = createMass(design, {width: auditorium.width * 0.66, depth: 6.5, height: auditorium.height + random.nextBetween(4, 6.5)});

  builder.addAtPose({z: 1}, () => {
    addHall(builder, {...auditorium, roofPitch: Math.min(design.roofPitch, 0.55)}, 'hip');
    if (random.nextBoolean()) addRoundFoyer(builder, auditorium);
    else addPorch(builder, auditorium);
    builder.addFeature(() =>
      builder.mirrorX(() => builder.addAtPose({x: auditorium.width / 2 - 1.65, y: 2.4, z: auditorium.depth / 2 + 0.2}, () => addPlaybill(builder, auditorium.height - 3))),
    );
    builder.addAtPose({z: -auditorium.depth / 2 - 2}, () => addHall(builder, flyTower, 'frontGable'));
    addUplights(builder, {plan: auditorium.plan});
  });
}
