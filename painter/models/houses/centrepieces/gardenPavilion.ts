import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addPaperLantern, createGardenCentrepiece, type Finishes, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, getCosine, insetPolygon, listPoints} from '@veduta/painter/models/kit';
import {addBalustrade, addFinial, addPagoda, addStairs, GOLD, GRANITE, MARBLE} from '@veduta/painter/models/parts';

const STOREY_RISE = 6;

/** A six- or eight-sided viewing pavilion on a balustraded terrace. */
export function createGardenPavilion(palette: Palette): Centrepiece {
  return createGardenCentrepiece(palette, buildGardenPavilion);
}

function buildGardenPavilion(builder: Builder, {wall, roof, trim, accent}: Finishes): void {
  const {random} = builder;
  const sides = random.pickItem([6, 8]);
  const storeys = random.nextInteger(2, 3);
  const width = random.nextBetween(10, 12.5);
  const terraceHeight = random.nextBetween(1.8, 3.4);
  const terraceRadius = width / 2 + 3.4;
  const plan = createCircle(terraceRadius, sides);

  builder.addLoft(GRANITE, {plan, rings: listPoints([0, -0.5], [terraceHeight, 0])});
  addStairs(builder, MARBLE, {width: 4, height: terraceHeight, depth: terraceHeight * 1.3, z: terraceRadius * getCosine(180 / sides)});
  builder.addAtPose({y: terraceHeight}, () => {
    addBalustrade(builder, MARBLE, {plan: insetPolygon(plan, 0.2), thickness: 0.22});
    addPagoda(builder, trim, {width, topWidth: width * 0.66, storeys, storeyHeight: STOREY_RISE, overhang: 2.5, roof, wall, fascia: accent, sides});
    addFinial(builder, GOLD, {height: 3, y: (storeys + 0.3) * STOREY_RISE});
    builder.repeatAt(createCircle(width / 2 + 2, sides), () => addPaperLantern(builder, {scale: 1.6, y: 3.7}));
  });
}
