import type {StructureOptions} from '@veduta/painter/models/ground/structures/structure';
import {type Builder, createArch, createRectangle, createTriangle, listPoints, type Surface} from '@veduta/painter/models/kit';

export const RAIL_HEIGHT = 0.2;

const GAUGE = 1.6;
const BALLAST: Surface = {color: 0xa89c8c, material: 'soil'};
const SLEEPER: Surface = {color: 0x6a5040, material: 'wood'};
const DARK_STEEL: Surface = {color: 0x444a58, material: 'metal'};
const CREAM_PAINT: Surface = {color: 0xf7f0dc, material: 'gloss'};
const ROOF_SHEET: Surface = {color: 0x9aa4b0, material: 'roof'};
const LIT_WINDOW: Surface = {color: 0x3d5873, material: 'window', emission: 0.95};

/** A straight track along x. Roads cover its sleepers where they cross it. */
export function buildRailway(builder: Builder, {width, depth}: StructureOptions): void {
  builder.addBox(BALLAST, {width, height: 0.05, depth});
  builder.repeatAlong({length: width, spacing: 1.1}, () => builder.addBox(SLEEPER, {width: 0.45, height: 0.08, depth: GAUGE + 0.9}));
  builder.mirrorZ(() => builder.addBeam(DARK_STEEL, {from: [-width / 2, 0, 0], to: [width / 2, 0, 0], thickness: RAIL_HEIGHT, y: RAIL_HEIGHT / 2, z: GAUGE / 2}));
}

/** A platform under a canopy, with a waiting room and a clock. The track is at +z. */
export function buildStation(builder: Builder, {width, depth, color}: StructureOptions): void {
  const canopy: Surface = {color, material: 'roof'};
  const platformHeight = 0.7;
  const room = {width: 6, height: 4.6, depth: depth - 1.4};
  builder.addBox({color: 0xd8ccb8, material: 'paving'}, {width, height: platformHeight, depth});
  builder.addAtPose({y: platformHeight, z: -0.6}, () => {
    builder.addBox({color: 0xf2e2c0, material: 'plaster'}, room);
    builder.addExtrusion(canopy, {outline: createTriangle(room.width + 1, 2), depth: room.depth + 0.6, y: room.height});
    builder.addClock({y: 3.6, z: room.depth / 2, radius: 0.65});
    builder.addFeature(() => builder.repeatAlong({length: 5.2, count: 3, z: room.depth / 2}, () => builder.addShape(LIT_WINDOW, {outline: createArch({width: 1.1, height: 2.4})})));
    builder.addExtrusion(canopy, {outline: createTriangle(depth - 1.5, 0.8), depth: width - 2, y: 2.9, yaw: 90});
    builder.repeatAlong({length: width - 3, count: 3, includesEnds: true}, () => {
      builder.addCylinder(CREAM_PAINT, {radius: 0.13, height: 2.9, sides: 5});
      builder.addLight({y: 2.4, z: 1.6, radius: 5.5});
    });
  });
}

export function buildCarriage(builder: Builder, {width, depth, color}: StructureOptions): void {
  const plan = createRectangle(width, depth, 0.3);
  builder.mirrorX(() => builder.addBox(DARK_STEEL, {x: width * 0.3, width: 1.9, height: 0.5, depth: GAUGE + 0.2}));
  builder.addPrism({color, material: 'gloss'}, {plan, y: 0.45, height: 0.95});
  builder.addPrism(CREAM_PAINT, {plan, y: 1.4, height: 1.1});
  builder.addLoft(ROOF_SHEET, {plan, rings: listPoints([2.5, -0.05], [2.75, 0.15], [2.88, 0.45])});
  builder.forEachFacade(createRectangle(width, depth), facade =>
    builder.repeatAlong({length: facade.width - 0.7, spacing: 1.2, y: 1.55}, bay => builder.addPanel(LIT_WINDOW, {width: bay.width - 0.25, height: 0.75})),
  );
}
