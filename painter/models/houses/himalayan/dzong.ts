import {tibetanHouse} from '@veduta/painter/models/houses/himalayan/tibetanHouse';
import {addTieredRoof, createGardenCentrepiece, createMass, listSurfaces, type Mass} from '@veduta/painter/models/houses/parts';
import {type Builder, createCircle, listPoints} from '@veduta/painter/models/kit';
import {addBand, addFinial, addHipRoof, addPortal, addUplights, addWindowGrid, GOLD} from '@veduta/painter/models/parts';

const BATTER = 0.5;

function addDzongBlock(builder: Builder, block: Mass): void {
  const {wall, roof, trim, accent, plan, width, depth, height} = block;
  builder.addLoft(wall, {plan, rings: listPoints([0, -BATTER], [height * 0.4, 0], [height, 0])});
  addBand(builder, accent, {plan, height: 1.4, projection: 0.06, y: height - 2});
  builder.forEachFacade(plan, facade => {
    addWindowGrid(builder, {width: facade.width - 1, height: height * 0.6 - 2, spacing: 2.2, storeyHeight: 2.8, frame: trim, hasBars: true, y: height * 0.4});
    const medallions = {length: facade.width, spacing: 2.2, y: height - 1.3, z: 0.06};
    builder.addTrim(() => builder.repeatAlong(medallions, () => builder.addShape(GOLD, {outline: createCircle(0.4, 8)})));
  });
  addHipRoof(builder, roof, {width, depth, height: 1.7, overhang: 1, y: height});
}

/** A Himalayan fortress: battered white walls with a maroon band, and a central tower under a gilded lantern. */
export const dzong = createGardenCentrepiece({...tibetanHouse.palette, roof: listSurfaces('roof', 0xb84838, 0xa86048)}, (builder, finishes) => {
  const {random} = builder;
  const range = createMass(finishes, {width: random.nextBetween(16, 21), depth: 11, height: random.nextBetween(7.5, 9)});
  const tower = createMass(finishes, {width: 7.5, depth: 7.5, height: range.height + random.nextBetween(7, 11)});
  const bastion = createMass(finishes, {width: 4.6, depth: 4.6, height: range.height + 2.6});
  addDzongBlock(builder, range);
  builder.repeatAt(range.plan.slice(0, random.pickItem([2, 4])), () => addDzongBlock(builder, bastion));
  addDzongBlock(builder, tower);
  addTieredRoof(builder, {...finishes, roof: GOLD, trim: finishes.accent}, {width: 4.6, topWidth: 2.2, tierCount: 2, tierHeight: 1.5, y: tower.height + 1});
  addFinial(builder, GOLD, {height: 2, y: tower.height + 4.1});
  addPortal(builder, finishes.accent, {width: 3, height: 3.6, shape: 'flat', z: range.depth / 2 + BATTER});
  addUplights(builder, {plan: range.plan});
});
