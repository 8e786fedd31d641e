import type {Centrepiece} from '@veduta/painter/models/houses/houseKit';
import {addTimberHall, createGardenCentrepiece, createMass, type Finishes, type Palette} from '@veduta/painter/models/houses/parts';
import {type Builder, createRectangle} from '@veduta/painter/models/kit';
import {addFinial, addPagoda, addPodium, GOLD, GRANITE} from '@veduta/painter/models/parts';

const PODIUM_HEIGHT = 1;

/** A Buddhist precinct: a pagoda of three or five storeys beside a hall. In `palette`, the trim is the timber frame. */
export function createPagodaTemple(palette: Palette, sides?: number): Centrepiece {
  return createGardenCentrepiece(palette, (builder, finishes) => buildPagodaTemple(builder, finishes, sides), 'buddhist');
}

function buildPagodaTemple(builder: Builder, finishes: Finishes, sides?: number): void {
  const {random} = builder;
  const {wall, roof, trim, accent} = finishes;
  const storeys = random.pickItem([3, 5, 5]);
  const storeyHeight = random.nextBetween(4.6, 5.2) + (storeys === 3 ? 1.2 : 0);
  const width = sides ? 7.4 : 5.8;
  const side = random.pickItem([-1, 1]);

  addPodium(builder, GRANITE, {plan: createRectangle(24, 11.5), height: PODIUM_HEIGHT});
  builder.addAtPose({x: side * 6.8, y: PODIUM_HEIGHT}, () => {
    addPagoda(builder, trim, {width, topWidth: width * 0.62, storeys, storeyHeight, overhang: 2, roof, wall, fascia: accent, sides});
    addFinial(builder, GOLD, {shape: 'rings', height: 5.5, y: (storeys + 0.3) * storeyHeight});
  });
  builder.addAtPose({x: -side * 5.6, y: PODIUM_HEIGHT}, () => addTimberHall(builder, createMass(finishes, {width: 9.5, depth: 6.5, height: 4}), random.nextInteger(1, 2)));
}
