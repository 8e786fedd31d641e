import {createGardenCentrepiece, FEDERAL_CIVIC} from '@veduta/painter/models/houses/parts';
import {createRectangle, interpolate, sampleRange} from '@veduta/painter/models/kit';
import {addBlock, addSetbacks, addSpire, addUplights} from '@veduta/painter/models/parts';

/** An Art Deco skyscraper that steps back to a clock stage and a spire. */
export const decoTower = createGardenCentrepiece(FEDERAL_CIVIC.palette, (builder, {wall, roof, trim}) => {
  const {random} = builder;
  const width = random.nextBetween(14, 17);
  const tiers = sampleRange(random.nextInteger(3, 4), fraction => ({width: interpolate(width, 7, fraction ** 0.7), height: random.nextBetween(7, 12)}));
  const height = addSetbacks(builder, wall, {tiers, cornice: trim, piers: trim, windows: {fill: [0.56, 0.66]}});
  addBlock(builder, trim, {plan: createRectangle(5, 5), height: 5, cornice: trim, decorateFacade: () => builder.addClock({radius: 1.6, y: 2.4}), y: height});
  addSpire(builder, roof, {radius: 3.5, height: random.nextBetween(4, 8), sides: 4, finial: 'spike', y: height + 5});
  addUplights(builder, {plan: createRectangle(width, width)});
});
