import {createGardenCentrepiece, type Finishes, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {addPeak, type Builder, createRectangle, createRoundedRectangle, createTriangle, GROUND_COVERS, listPoints, shadeSurface} from '@veduta/painter/models/kit';
import {addCableway, addGableRoof, addHipRoof, addLogWalls, addUplights, addWindow, addWindowGrid, LIT_GLASS, STEEL, TIMBER} from '@veduta/painter/models/parts';

const TIMBER_PALETTE: Palette = {
  wall: listSurfaces('wood', 0x94603c, 0xac7848, 0x7c5034),
  roof: listSurfaces('roof', 0x3c6850, 0x884c3c, 0x566070),
  trim: listSurfaces('wood', 0xe0bc88),
  accent: listSurfaces('masonry', 0xa8a098, 0xb8a488),
};
const THATCH_PALETTE: Palette = {...TIMBER_PALETTE, wall: listSurfaces('plaster', 0xd8a070, 0xe8d0a4), roof: listSurfaces('roof', 0xbc9858, 0xa08450)};
const FOOTING_HEIGHT = 1;
const LODGE_STOREY_HEIGHT = 2.5;
const GONDOLA_COLORS = [0xe5483c, 0xf0b830, 0x3880c8];

/** A log hall on a stone footing, whose gable faces +z. */
function addLogHall(builder: Builder, {wall, roof, trim, accent}: Finishes, size: {width: number; depth: number; height: number}): void {
  const {width, depth, height} = size;
  builder.addBox(accent, {width: width + 0.4, height: FOOTING_HEIGHT, depth: depth + 0.4});
  addLogWalls(builder, wall, {...size, y: FOOTING_HEIGHT});
  addGableRoof(builder, roof, {width, depth, height: width * 0.6, overhang: 0.9, wall, bargeboard: trim, y: FOOTING_HEIGHT + height});
}

/** Two wings of rooms beside a hall with a glazed gable. */
function addLodge(builder: Builder, finishes: Finishes, width: number): void {
  const {random} = builder;
  const {trim, accent, roof} = finishes;
  const [wingDepth, wingHeight] = [7, 2 * LODGE_STOREY_HEIGHT];
  const hall = {width: random.nextBetween(7.5, 9.5), depth: 11, height: wingHeight + 1};
  const roomsWidth = (width - hall.width) / 2;
  const windows = {height: wingHeight, spacing: 2.2, storeyHeight: LODGE_STOREY_HEIGHT, frame: trim, y: FOOTING_HEIGHT};
  const chimney = {x: random.pickItem([-1, 1]) * (hall.width / 2 + 1), z: -1};

  builder.addAtPose({yaw: 90}, () => addLogHall(builder, finishes, {width: wingDepth, depth: width, height: wingHeight}));
  addLogHall(builder, finishes, hall);
  builder.mirrorX(() => {
    addWindowGrid(builder, {...windows, width: roomsWidth - 1, x: (hall.width + roomsWidth) / 2, z: wingDepth / 2});
    addWindowGrid(builder, {...windows, width: wingDepth - 1.5, x: width / 2, yaw: 90});
  });
  builder.addAtPose({y: FOOTING_HEIGHT, z: hall.depth / 2}, () => {
    addWindowGrid(builder, {width: hall.width - 1.6, height: hall.height, spacing: 1.8, storeyHeight: hall.height / 2, fill: [0.82, 0.72], glass: LIT_GLASS, frame: trim});
    builder.addShape(LIT_GLASS, {outline: createTriangle(hall.width * 0.7, hall.width * 0.42), y: hall.height + 0.3});
    builder.addFeature(() => {
      for (const x of [-1, 0, 1])
        builder.addBeam(trim, {from: [0, hall.height, 0.2], to: [x * hall.width * 0.25, hall.height + hall.width * (x === 0 ? 0.58 : 0.3), 0.2], thickness: 0.28});
      builder.addBox(roof, {width: hall.width, height: 0.25, depth: 1.8, y: 2.8, z: 0.9});
      builder.mirrorX(() => builder.addCylinder(trim, {radius: 0.22, height: 2.8 + FOOTING_HEIGHT, x: hall.width / 2 - 0.4, y: -FOOTING_HEIGHT, z: 1.5}));
    });
  });
  builder.addBox(accent, {...chimney, width: 1.6, height: 13, depth: 1.6});
  builder.addSmoke({...chimney, y: 13});
  addUplights(builder, {plan: createRectangle(width, hall.depth)});
}

export const lodge = createGardenCentrepiece(TIMBER_PALETTE, (builder, finishes) => addLodge(builder, finishes, builder.random.nextBetween(19, 27)));

/** A lodge under a gondola lift that climbs a crag. */
export const skiLodge = createGardenCentrepiece(TIMBER_PALETTE, (builder, finishes) => {
  const summit = builder.random.nextBetween(16, 22);
  const stations = listPoints([-14, 9, -6], [8, summit + 3, -6]);
  builder.addAtPose({x: -4, z: 8, scale: 0.8}, () => addLodge(builder, finishes, builder.random.nextBetween(20, 26)));
  addPeak(builder, {
    profile: listPoints([0, summit], [2.5, summit - 1.5], [6, summit * 0.4], [10, 0]),
    depth: 17,
    cover: GROUND_COVERS.forest,
    x: 8,
    z: -6,
  });
  for (const [x, y, z] of stations) {
    builder.addCylinder(STEEL, {radius: 0.6, topRadius: 0.35, height: y, x, z});
    addHipRoof(builder, finishes.roof, {width: 4, depth: 3.4, height: 1.2, x, y, z});
  }
  addCableway(builder, {from: stations[0], to: stations[1], cabinColors: GONDOLA_COLORS, z: 1});
});

/** Thatched pavilions on a deck, for the tropics. */
export const safariLodge = createGardenCentrepiece(THATCH_PALETTE, (builder, {wall, roof}) => {
  const {random} = builder;
  const [mainRadius, spacing, pitch] = [random.nextBetween(5, 6.5), random.nextBetween(8.5, 11), random.nextBetween(1, 1.3)];
  const deck = createRoundedRectangle(2 * spacing + 9, 15, 4);
  builder.addPrism(TIMBER, {plan: deck, height: FOOTING_HEIGHT});
  for (const [x, z, radius] of listPoints([0, -1, mainRadius], [-spacing, 1.5, 3.8], [spacing, 1.5, 3.8])) {
    builder.addAtPose({x, y: FOOTING_HEIGHT, z}, () => {
      const height = 1.8 + radius * 0.35;
      builder.addCylinder(wall, {radius: radius * 0.7, height});
      for (const tier of [0, 1, 2]) {
        const tierRadius = radius * (1 - tier * 0.3);
        builder.addCylinder(shadeSurface(roof, 1 - tier * 0.07), {radius: tierRadius + 0.3, topRadius: 0, height: tierRadius * pitch, y: height + tier * radius * pitch * 0.33});
      }
      builder.repeatAround({count: 8}, () => {
        addWindow(builder, {width: radius * 0.28, height: 1.9, glass: LIT_GLASS, frame: TIMBER, y: 0.3, z: radius * 0.7});
        builder.addFeature(() => builder.addCylinder(TIMBER, {radius: 0.15, height, x: radius * 0.36, z: radius * 0.87}));
      });
    });
  }
  addUplights(builder, {plan: deck});
});
