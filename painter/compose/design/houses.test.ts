import {describe, expect, it} from 'vitest';

import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createBrief} from '@veduta/painter/compose/testing/briefs';
import {buildHouse} from '@veduta/painter/models/houses/houseDesign';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {buildMesh, hashMesh} from '@veduta/painter/models/testing/meshChecks';

function listHouses(changes) {
  const {objects, world} = composeLayout(createBrief(changes));
  return [...objects, ...(world?.batches ?? [])].map(({model}) => model).filter(model => model.type === 'house');
}

describe("a layout's houses", () => {
  it.each([{view: 'town'}, {view: 'street'}, {style: 'papercut'}])('all store their design in %j', changes => {
    expect(new Set(listHouses(changes).map(house => 'design' in house))).toEqual(new Set([true]));
  });

  it("look the same after their kit's types change", () => {
    const [house] = listHouses({});
    const [expected, actual] = [house.kit, 'japanese'].map(kitId => hashMesh(buildMesh(builder => buildHouse(builder, getHouseKit(kitId), house))));

    expect(actual).toBe(expected);
  });
});
