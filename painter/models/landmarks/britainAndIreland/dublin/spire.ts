import {type Builder, createRectangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {
  addBalustrade,
  addBand,
  addBlock,
  addFigure,
  addFlagpole,
  addHipRoof,
  addPortico,
  addUplights,
  BRONZE,
  GREEN_COPPER,
  IRISH_FLAG,
  MARBLE,
} from '@veduta/painter/models/parts';

const STAINLESS_STEEL: Surface = {color: 0xa4b0c0, material: 'gloss', floodlight: 0xc0d0f0};
const LIT_TIP: Surface = {color: 0xeef4ff, material: 'neon', emission: 1};
const WICKLOW_GRANITE: Surface = {color: 0xcfc8ba, material: 'stone'};

const NEEDLE = {radius: 1.5, tipRadius: 0.4, height: 56, tipHeight: 10};
const POST_OFFICE = {width: 24, depth: 9, height: 9.4};

function addNeedle(builder: Builder): void {
  const {radius, tipRadius, height, tipHeight} = NEEDLE;
  builder.addCylinder(BRONZE, {radius: 2.8, height: 0.2});
  builder.addCylinder(STAINLESS_STEEL, {radius, topRadius: tipRadius, height});
  builder.addCylinder(LIT_TIP, {radius: tipRadius, topRadius: 0.1, height: tipHeight, y: height});
  builder.addBeacon({color: LIT_TIP.color, radius: 0.16, y: height + tipHeight});
  builder.addLight({radius: 12, color: LIT_TIP.color, y: 2, z: 3});
}

/** The General Post Office, which stands beside the Spire on O'Connell Street. */
function addPostOffice(builder: Builder): void {
  const {width, depth, height} = POST_OFFICE;
  const plan = createRectangle(width, depth);
  addBlock(builder, WICKLOW_GRANITE, {plan, height, cornice: MARBLE, windows: {spacing: 1.8, storeyHeight: 2.9, frame: MARBLE, hasBars: true}});
  addBand(builder, MARBLE, {plan, y: 3.1});
  addBalustrade(builder, MARBLE, {plan, height: 0.9, y: height});
  addHipRoof(builder, GREEN_COPPER, {width: width - 2.4, depth: depth - 2.4, height: 1.6, y: height});
  builder.addAtPose({z: depth / 2}, () => {
    addPortico(builder, MARBLE, {width: 11.4, depth: 3.2, height: 8.4, count: 6, roof: GREEN_COPPER});
    addFigure(builder, MARBLE, {height: 2.8, isRobed: true, rightArm: 'staff', y: 12.1, z: 2.8});
    builder.mirrorX(() => addFigure(builder, MARBLE, {height: 2.6, isRobed: true, x: 5.3, y: 10, z: 2.8}));
    addFlagpole(builder, {height: 7, pattern: IRISH_FLAG, flagWidth: 4.2, y: 11, z: -1});
  });
  addUplights(builder, {plan});
}

export const spire: Landmark = {
  site: 'ground',
  apron: 'plaza',
  floodlight: 0xffe0b8,
  maxHiddenFraction: 0.06,
  build(builder) {
    builder.addAtPose({x: 12.6, z: 5}, () => addNeedle(builder));
    builder.addAtPose({x: -3.4, z: -3}, () => addPostOffice(builder));
  },
};
