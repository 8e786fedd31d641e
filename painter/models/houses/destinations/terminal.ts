import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {createGardenCentrepiece, type Finishes, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle, type Surface} from '@veduta/painter/models/kit';
import {addAirliner, addBarrelRoof, addGlassTower, addUplights, LIT_GLASS, WHITE_PAINT} from '@veduta/painter/models/parts';

const TERMINAL_PALETTE: Palette = {
  wall: listSurfaces('curtainWall', 0x6098b8, 0x58a0a8),
  roof: listSurfaces('roof', 0xe8ecf0, 0xc0ccd8),
  trim: listSurfaces('concrete', 0xf4f0e8, 0xe0d8cc),
  accent: listSurfaces('gloss', 0xd84840, 0x3880c8, 0xe8b030),
};
const APRON: Surface = {color: 0xa4a8b0, material: 'road'};
const APRON_SIZE = {width: 38, height: 0.1, depth: 25};
const CONCOURSE_DEPTH = 8;
const GATE_XS = [-10, 7];

function addControlTower(builder: Builder, {trim, accent}: Finishes, height: number): void {
  builder.addBox(trim, {width: 5, height: 3, depth: 5});
  builder.addCylinder(trim, {radius: 1.7, topRadius: 1.15, height});
  builder.addCylinder(accent, {radius: 1.15, topRadius: 2.7, height: 1.6, y: height - 1.6});
  builder.addCylinder(LIT_GLASS, {radius: 2.3, topRadius: 2.9, height: 2, sides: 8, y: height});
  builder.addCylinder(trim, {radius: 3.2, topRadius: 1.2, height: 0.8, y: height + 2});
  builder.addSphere(WHITE_PAINT, {radius: 0.8, y: height + 3.3});
  builder.addFeature(() => builder.addCylinder(accent, {radius: 0.1, height: 3, x: 1.3, y: height + 2.5}));
}

/** A glass concourse under a row of vaults, with a control tower and airliners at its gates. */
export const terminal: Centrepiece = {
  ...createGardenCentrepiece(TERMINAL_PALETTE, (builder, finishes) => {
    const {random} = builder;
    const {wall, roof, trim, accent} = finishes;
    const [width, height] = [random.nextBetween(26, 29), random.nextBetween(5.5, 7)];
    const plan = createRectangle(width, CONCOURSE_DEPTH);
    builder.addBox(APRON, APRON_SIZE);
    builder.addAtPose({x: -3.5, z: -7.5}, () => {
      addGlassTower(builder, wall, {plan, height, mullions: trim, litFraction: 0.9});
      builder.addBox(trim, {width: width + 1, height: 0.5, depth: CONCOURSE_DEPTH + 1.6, y: height});
      builder.repeatAlong({length: width, count: random.nextInteger(3, 5), y: height + 0.5}, vault =>
        addBarrelRoof(builder, roof, {width: vault.width, depth: CONCOURSE_DEPTH + 1, height: vault.width * 0.26, ribs: trim}),
      );
      addUplights(builder, {plan});
    });
    builder.addAtPose({x: 15.5, z: -7}, () => addControlTower(builder, finishes, random.nextBetween(14, 23)));
    for (const x of GATE_XS) {
      builder.addBox(trim, {width: 1.3, height: 1.3, depth: 6, x: x + 3.2, y: 1.1, z: -0.6});
      builder.addBox(accent, {width: 1.7, height: 2.6, depth: 1.2, x: x + 3.2, z: 2.2});
      addAirliner(builder, {x, y: APRON_SIZE.height, z: 5.4, yaw: 25});
      builder.addLight({x, y: 6, z: 7, radius: 11});
    }
  }),
  apron: 'plaza',
};
