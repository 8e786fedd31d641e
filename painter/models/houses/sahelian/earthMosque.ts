import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addBeamEnds, addFlatRoof, createMass, DARK_WOODS, type Finishes, pickFinishes} from '@veduta/painter/models/houses/parts';
import {earthHouse} from '@veduta/painter/models/houses/sahelian/earthHouse';
import {addEarthButtresses} from '@veduta/painter/models/houses/sahelian/earthWalls';
import {type Builder, createRectangle, listPoints} from '@veduta/painter/models/kit';
import {addPinnacle, addUplights, addWindow, LIT_GLASS, TERRACOTTA, WHITE_PAINT} from '@veduta/painter/models/parts';

const DEPTH = 11;

function addEarthTower(builder: Builder, {wall}: Finishes, height: number): void {
  const width = 4.4;
  const taper = 1.1;
  builder.addLoft(wall, {plan: createRectangle(width, width), rings: listPoints([0, 0], [height, taper], [height, taper + 0.45], [height + 2.4, width / 2 - 0.12])});
  builder.addSphere(WHITE_PAINT, {radius: 0.36, y: height + 2.6});
  builder.repeatAt(createRectangle(1.8, 1.8), () => addPinnacle(builder, wall, {height: 1.3, radius: 0.28, y: height}));
  for (let y = 4; y < height; y += 1.7) {
    const halfWidth = width / 2 - (taper * y) / height;
    builder.repeatAround({count: 4, radius: halfWidth, y}, () => addBeamEnds(builder, DARK_WOODS[0], {length: halfWidth * 1.8, projection: 0.8}));
  }
}

/** A mud mosque with one or three tapering towers, bristling with palm beams. */
export const earthMosque: Centrepiece = {
  site: 'ground',
  faith: 'muslim',
  apron: 'plaza',
  build(builder) {
    const {random} = builder;
    const hall = createMass(pickFinishes(random, earthHouse.palette), {width: random.nextBetween(16, 22), depth: DEPTH, height: random.nextBetween(6, 8)});
    const towerHeight = hall.height + random.nextBetween(7, 12);
    builder.addPrism(hall.wall, {plan: hall.plan, height: hall.height});
    addFlatRoof(builder, hall);
    addEarthButtresses(builder, hall, 2);
    const addVentCap = (): void => builder.addCylinder(TERRACOTTA, {radius: 0.5, topRadius: 0.15, height: 0.7, sides: 6});
    builder.addFeature(() => builder.mirrorZ(() => builder.repeatAlong({length: hall.width - 2, spacing: 2.6, y: hall.height, z: 1.8}, addVentCap)));
    builder.addAtPose({z: DEPTH / 2}, () => {
      addEarthTower(builder, hall, towerHeight);
      addWindow(builder, {width: 1.6, height: 3, shape: 'round', glass: LIT_GLASS, frame: hall.trim, z: 2.2});
      if (random.nextBoolean(0.65)) builder.mirrorX(() => builder.addAtPose({x: hall.width * 0.36}, () => addEarthTower(builder, hall, towerHeight * 0.75)));
    });
    addUplights(builder, {plan: hall.plan});
  },
};
