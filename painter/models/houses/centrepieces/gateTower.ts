import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addCladding, addPaperLantern, addTimberHall, createGardenCentrepiece, createMass, type Finishes, listSurfaces, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createArch, createRectangle, insetPolygon, liftOutline, listPoints, shadeSurface, type Surface} from '@veduta/painter/models/kit';
import {addArcade, addCornice, addCrenellations, addUplights, GOLD, MARBLE} from '@veduta/painter/models/parts';

const RAMPART_STONES = listSurfaces('stone', 0xa8a8ac, 0xc4bcac, 0xb8a898);
const BATTER = 0.5;
const ARCH_WIDTH = 3.6;
const ARCH_HEIGHT_FRACTION = 0.68;

/** An East Asian town gate or drum tower: a timber hall on a rampart with one or three arches. */
export function createGateTower(palette: Palette): Centrepiece {
  return {...createGardenCentrepiece(palette, buildGateTower), apron: 'plaza'};
}

/** Framed arches with lacquered doors and lanterns, under a painted frieze. */
function addGateFront(builder: Builder, {trim, accent}: Finishes, stone: Surface, {width, height, archCount}: {width: number; height: number; archCount: number}): void {
  const outline = createArch({width: ARCH_WIDTH, height: height * ARCH_HEIGHT_FRACTION});
  builder.addFeature(() => {
    builder.addBox(accent, {width: width - 1.6, height: 0.6, depth: 0.2, y: height - 1.1});
    builder.repeatAlong({length: width, count: archCount}, () => {
      builder.addWire(MARBLE, {path: liftOutline(outline), thickness: 0.45});
      builder.addShape(trim, {outline, z: -1});
      builder.addPanel(GOLD, {width: 0.16, height: height * ARCH_HEIGHT_FRACTION, z: -1, layer: 2});
      builder.mirrorX(() => addPaperLantern(builder, {scale: 1.8, x: ARCH_WIDTH / 2 + 0.8, y: height * 0.5, z: 0.6}));
    });
    const pierWidth = (width / archCount - ARCH_WIDTH) / 2;
    builder.repeatAlong({length: width, count: archCount}, () =>
      builder.mirrorX(() => builder.addBox(shadeSurface(stone, 0.72), {width: pierWidth, height: 1.2, depth: 0.3, x: (ARCH_WIDTH + pierWidth) / 2})),
    );
  });
}

function buildGateTower(builder: Builder, finishes: Finishes): void {
  const {random} = builder;
  const stone = random.pickItem(RAMPART_STONES);
  const {width, depth, height, plan} = createMass(finishes, {width: random.nextBetween(17, 23), depth: 12, height: random.nextBetween(5.5, 7.5)});
  const archCount = random.pickItem([1, 3]);

  addArcade(builder, stone, {length: width, height, depth, count: archCount, fill: [(ARCH_WIDTH * archCount) / width, ARCH_HEIGHT_FRACTION]});
  builder.repeatAt(insetPolygon(plan, 0.6), () => builder.addLoft(stone, {plan: createRectangle(1.4, 1.4), rings: listPoints([0, -BATTER], [height - 0.1, 0])}));
  builder.repeatAround({count: 2, radius: width / 2, yaw: 90}, () => addCladding(builder, stone, {cladding: 'masonry', width: depth, height}));
  addCornice(builder, shadeSurface(stone, 1.12), {plan, y: height - 0.4});
  addCrenellations(builder, stone, {plan: insetPolygon(plan, -0.3), y: height + 0.1});
  builder.addAtPose({y: height + 0.1}, () => addTimberHall(builder, createMass(finishes, {width: width - 6, depth: 7.6, height: 4}), random.nextInteger(2, 3)));
  addUplights(builder, {plan});
  // Last, so that the random choices above stay those of version 1 layouts.
  builder.addAtPose({z: depth / 2}, () => addGateFront(builder, finishes, stone, {width, height, archCount}));
}
