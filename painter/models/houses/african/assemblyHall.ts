import {roundhouse} from '@veduta/painter/models/houses/common/roundhouse';
import {createGardenCentrepiece, DARK_WOODS, type Finishes} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, createRectangle, createTriangle, listPoints, shadeSurface} from '@veduta/painter/models/kit';
import {addUplights, addWindow, LIT_GLASS} from '@veduta/painter/models/parts';

const WALL_HEIGHT = 6;
const SIDES = 12;
const THATCH_BUNDLE_COUNT = 40;

function addThatchedRotunda(builder: Builder, {wall, roof, trim, accent}: Finishes, radius: number, tierCount: number): void {
  const plan = createCircle(radius, SIDES);
  builder.addPrism(wall, {plan, height: WALL_HEIGHT});
  builder.forEachFacade(plan, ({index, width}) => {
    addWindow(builder, {width: width * 0.45, height: 2, glass: LIT_GLASS, frame: trim, hasBars: true, y: 1.7});
    builder.addFeature(() => builder.addShape(index % 2 === 0 ? accent : trim, {outline: createTriangle(width, 1.4)}));
  });
  builder.repeatAt(createCircle(radius + 0.9, SIDES), () => builder.addCylinder(DARK_WOODS[0], {radius: 0.2, height: WALL_HEIGHT}));
  for (let tier = 0; tier < tierCount; tier++) {
    const eaves = (radius + 1.5) * 0.64 ** tier;
    const y = WALL_HEIGHT + (radius + 1.5 - eaves) * 1.35;
    builder.addCylinder(accent, {radius: eaves * 0.76, height: 2, y: y - 1.9, sides: SIDES});
    const profile = listPoints([eaves, 0], [eaves, 0.35], [eaves * 0.8, eaves * 0.24], [0.2, eaves * 1.05], [0, eaves * 1.05 + 1]);
    builder.addLathe((row, column) => shadeSurface(roof, (row + column) % 2 === 0 ? 0.92 : 1.06), {profile, sides: THATCH_BUNDLE_COUNT, y});
  }
}

/** A community hall: a great round room under tiers of thatch, with one or two smaller ones. */
export const assemblyHall = createGardenCentrepiece(roundhouse.palette, (builder, finishes) => {
  const {random} = builder;
  const radius = random.nextBetween(6, 7.5);
  addThatchedRotunda(builder, finishes, radius, random.nextInteger(2, 3));
  for (const side of random.pickItem([[-1], [1], [-1, 1]])) {
    builder.addAtPose({scale: 0.7, x: side * (radius + 2.6), z: 2.5}, () => addThatchedRotunda(builder, finishes, 4.2, 1));
  }
  addUplights(builder, {plan: createRectangle(radius * 2, radius * 2)});
});
