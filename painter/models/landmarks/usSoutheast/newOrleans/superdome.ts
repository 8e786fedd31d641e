import {type Builder, createCircle, createRectangle, type Landmark, liftOutline, listPoints, shadeSurface, smoothCurve, type Surface} from '@veduta/painter/models/kit';
import {addBlock, addStairs, CONCRETE, LIT_GLASS} from '@veduta/painter/models/parts';

const CHAMPAGNE_ALUMINIUM: Surface = {color: 0xd0b484, material: 'metal'};
const WHITE_ROOF: Surface = {color: 0xfcfaf4, material: 'plaster', floodlight: 0xd8c4a8};
const CARNIVAL_LIGHTS = {purple: 0x8030ff, green: 0x108860, gold: 0xffc030};

const PODIUM = {radius: 16.4, height: 2};
const SIDE_COUNT = 48;
/** The wall narrows to a waist, then flares to the roof's ring beam. */
const WALL_PROFILE = smoothCurve(listPoints([15, 0], [13.4, 2.6], [12.9, 5.2], [13.3, 7.6], [14.2, 9.4]), 2);
const ROOF_PROFILE = smoothCurve(listPoints([13.3, 10], [10, 12.3], [5.4, 13.9], [0, 14.5]), 3);
const LOUVRE_ROW = 3;

function getWallPanel(row: number, column: number): Surface {
  const shade = row === LOUVRE_ROW ? 0.6 : 1 - (column % 2) * 0.06;
  return {...shadeSurface(CHAMPAGNE_ALUMINIUM, shade), floodlight: row <= LOUVRE_ROW ? CARNIVAL_LIGHTS.purple : CARNIVAL_LIGHTS.green};
}

function addRoof(builder: Builder): void {
  builder.addCylinder({...CHAMPAGNE_ALUMINIUM, floodlight: CARNIVAL_LIGHTS.gold}, {radius: 14.3, height: 0.6, sides: SIDE_COUNT, y: 9.4});
  builder.addLathe(WHITE_ROOF, {profile: ROOF_PROFILE, sides: SIDE_COUNT});
  builder.addCylinder(shadeSurface(WHITE_ROOF, 0.9), {radius: 1.8, height: 0.4, y: 14.3});
  builder.addTrim(() => builder.repeatAround({count: 12}, () => builder.addWire(shadeSurface(WHITE_ROOF, 0.92), {path: liftOutline(ROOF_PROFILE), thickness: 0.12})));
}

function addGate(builder: Builder): void {
  addBlock(builder, CONCRETE, {plan: createRectangle(5, 2.4), height: 2.4, windows: {spacing: 1, fill: [0.8, 0.9], glass: LIT_GLASS}, y: PODIUM.height, z: -2.2});
  addStairs(builder, CONCRETE, {width: 5, height: PODIUM.height, depth: 1.6, z: -0.3});
  builder.addLight({radius: 9, color: CARNIVAL_LIGHTS.purple, y: 4, z: 1});
}

export const superdome: Landmark = {
  site: 'ground',
  floodlight: 0x806890,
  build(builder) {
    addBlock(builder, CONCRETE, {plan: createCircle(PODIUM.radius, SIDE_COUNT / 2), height: PODIUM.height, windows: {fill: [0.8, 0.6]}});
    builder.repeatAround({count: 8, radius: PODIUM.radius}, () => addGate(builder));
    builder.addAtPose({y: PODIUM.height}, () => {
      builder.addLathe(getWallPanel, {profile: WALL_PROFILE, sides: SIDE_COUNT});
      addRoof(builder);
    });
  },
};
