import {type Builder, createRectangle, insetPolygon, type Landmark, liftPlan, listPoints, mirrorPolygon, type Polygon, type Surface} from '@veduta/painter/models/kit';
import {addBand, addPalaceHall, addPalaceTerraces, addPalaceWall, addWindow, DARK_OPENING, FLAGSTONES, GOLD, MARBLE, type PalaceRoofStyle} from '@veduta/painter/models/parts';

const PALACE_RED: Surface = {color: 0xc83c30, material: 'plaster'};
const IMPERIAL_YELLOW: Surface = {color: 0xdc962c, material: 'tile'};
const ROOF_STYLE: PalaceRoofStyle = {roof: IMPERIAL_YELLOW, frieze: {color: 0x247c94, material: 'wood'}, brackets: GOLD};

const COURT = {width: 33, depth: 28};
const RAMPART_HEIGHT = 6;
const WING_X = 12.6;
const WING_LENGTH = 6;

function addRampart(builder: Builder, plan: Polygon): void {
  builder.addLoft(PALACE_RED, {plan, rings: listPoints([0, -0.5], [RAMPART_HEIGHT, 0])});
  addBand(builder, MARBLE, {plan, height: 0.6, projection: 0.6});
  builder.addPrism(FLAGSTONES, {plan: insetPolygon(plan, 0.2), height: 0.1, y: RAMPART_HEIGHT});
  builder.addWire(IMPERIAL_YELLOW, {path: liftPlan(plan, RAMPART_HEIGHT + 0.15), thickness: 0.4, isClosed: true});
}

/** The Meridian Gate, whose two wings reach forward and end in square pavilions. */
function addMeridianGate(builder: Builder): void {
  const [inner, outer, front] = [WING_X - 2.8, WING_X + 2.8, WING_LENGTH + 2.8];
  addRampart(builder, mirrorPolygon(listPoints([inner, 3], [inner, front], [outer, front], [outer, -3])));
  builder.repeatAlong({length: 11.4, count: 3, z: 3.65}, ({index}) =>
    addWindow(builder, {width: 2.1, height: index === 1 ? 4.2 : 3.6, shape: 'round', glass: DARK_OPENING, pitch: -4}),
  );
  addPalaceHall(builder, PALACE_RED, {...ROOF_STYLE, width: 14, depth: 4.6, height: 2.4, roofHeight: 3, y: RAMPART_HEIGHT});
  builder.mirrorX(() => {
    builder.addLight({radius: 13, x: 5, y: 2, z: 8});
    builder.addAtPose({y: RAMPART_HEIGHT}, () => {
      addPalaceWall(builder, PALACE_RED, {path: listPoints([7, 0], [WING_X, 0], [WING_X, WING_LENGTH - 2]), height: 1.8, coping: IMPERIAL_YELLOW});
      builder.addAtPose({x: WING_X, z: WING_LENGTH, scale: 0.85}, () => {
        addPalaceHall(builder, PALACE_RED, {...ROOF_STYLE, width: 4.2, depth: 4.2, height: 2, roofHeight: 2.6});
        builder.addSphere(GOLD, {radius: 0.5, y: 10});
      });
    });
  });
}

/** The Hall of Supreme Harmony, on three marble terraces. */
function addThroneHall(builder: Builder): void {
  addPalaceTerraces(builder, MARBLE, {plan: createRectangle(23, 9.6), count: 3, height: 1.9, treadDepth: 1.2, stairWidth: 5});
  builder.addAtPose({y: 5.7, scale: 1.3}, () => addPalaceHall(builder, PALACE_RED, {...ROOF_STYLE, width: 15.5, depth: 6, height: 3.4, roofHeight: 4}));
}

export const forbiddenCity: Landmark = {
  site: 'ground',
  maxHiddenFraction: 0.06,
  yaws: [0],
  build(builder) {
    const [x, z] = [COURT.width / 2, COURT.depth / 2];
    builder.addBox(FLAGSTONES, {...COURT, height: 0.15});
    builder.mirrorX(() => addPalaceWall(builder, PALACE_RED, {path: listPoints([x - 1, 5], [x, 5], [x, -z]), height: 3.4, coping: IMPERIAL_YELLOW}));
    builder.addAtPose({z: 6.5}, () => addMeridianGate(builder));
    builder.addAtPose({z: -8.4}, () => addThroneHall(builder));
  },
};
