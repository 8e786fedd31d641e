import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addPitchedRoof, addWalls, CIVIC_DOOR, createGardenCentrepiece, createHouse, type Finishes, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, createRectangle, getCosine, interpolate, listPoints, type Surface} from '@veduta/painter/models/kit';
import {addBalustrade, addDome, addRotor, addUplights, addWindow, TIMBER} from '@veduta/painter/models/parts';

const SAILCLOTH: Surface = {color: 0xfff6e4, material: 'fabric'};
const BASE_RADIUS = 4.4;
const TOP_RADIUS = 2.7;

/** A tower mill with four sails, a miller's house and, on a tall one, a reefing stage. */
export function createWindmill(palette: Palette): Centrepiece {
  return {...createGardenCentrepiece(palette, buildWindmill), yaws: [0]};
}

function addSail(builder: Builder, length: number): void {
  const clothLength = length - 2;
  builder.addBeam(CIVIC_DOOR, {from: [0, 0, 0], to: [0, length, 0], thickness: 0.34});
  builder.addBox(SAILCLOTH, {width: 2.1, height: clothLength, depth: 0.08, x: 1.15, y: 2});
  builder.addTrim(() =>
    builder.repeatAlong({length: clothLength, spacing: 1, includesEnds: true, roll: -90, y: 2 + clothLength / 2}, () =>
      builder.addBox(TIMBER, {width: 0.12, height: 2.3, depth: 0.2}),
    ),
  );
}

function addReefingStage(builder: Builder, trim: Surface, y: number): void {
  const radius = BASE_RADIUS + 1.2;
  builder.addLathe(CIVIC_DOOR, {profile: listPoints([BASE_RADIUS - 0.6, y - 1.4], [radius, y - 0.2], [radius, y]), sides: 8});
  addBalustrade(builder, trim, {plan: createCircle(radius - 0.1, 8), height: 0.9, thickness: 0.12, y});
}

function buildWindmill(builder: Builder, finishes: Finishes): void {
  const {random} = builder;
  const {wall, trim, accent} = finishes;
  const height = random.nextBetween(12, 18);
  const sides = random.pickItem([8, 16]);
  const sailAngle = random.nextBetween(25, 60);
  const millHouse = createHouse({...finishes, width: 6, depth: 4.6, storeys: 1, isCorner: true, hasShop: false, townSize: 'village'});

  builder.addCylinder(wall, {radius: BASE_RADIUS, topRadius: TOP_RADIUS, height, sides});
  builder.addCylinder(trim, {radius: TOP_RADIUS + 0.35, height: 0.5, sides, y: height - 0.3});
  addDome(builder, accent, {radius: TOP_RADIUS + 0.3, height: 3.6, shape: random.pickItem(['pointed', 'bell']), y: height + 0.2});
  for (const fraction of [0.08, 0.45, 0.72]) {
    const radius = interpolate(BASE_RADIUS, TOP_RADIUS, fraction) * getCosine(180 / sides);
    builder.repeatAround({count: 4, radius, y: height * fraction}, () => addWindow(builder, {width: 1, height: 1.6, shape: 'round', frame: trim, hasBars: true}));
  }
  if (height > 15) addReefingStage(builder, trim, height * 0.3);
  builder.addAtPose({yaw: 20, y: height + 1}, () => {
    builder.addCylinder(trim, {radius: 0.55, height: 4.6, pitch: 82});
    addRotor(builder, {degreesPerLoop: 180, pitch: -8, y: 0.6, z: 4.1}, () => {
      for (const roll of [0, 90, 180, 270]) builder.addAtPose({roll: roll + sailAngle}, () => addSail(builder, height * 0.3 + 6.5));
    });
  });
  builder.addAtPose({scale: 1.35, x: 7, z: -1}, () => {
    addWalls(builder, millHouse, {windows: {hasBars: true, shutters: accent}});
    addPitchedRoof(builder, millHouse, {form: 'sideGable', rise: 2.2, chimney: wall});
  });
  addUplights(builder, {plan: createRectangle(BASE_RADIUS * 2, BASE_RADIUS * 2)});
}
