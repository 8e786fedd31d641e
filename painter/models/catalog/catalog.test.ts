import {expect, it} from 'vitest';

import {listCatalogEntries} from '@veduta/painter/models/catalog/catalog';
import {DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {buildMesh, countTriangles, listMeshDefects} from '@veduta/painter/models/testing/meshChecks';

function listEntries(...directories) {
  return listCatalogEntries().filter(({name}) => directories.includes(name.split('/')[0]));
}

it.each(listEntries('parts', 'nature', 'life'))('$name has valid geometry at every level of detail', ({model}) => {
  expect(Object.values(DETAIL_LEVELS).flatMap(detail => listMeshDefects(buildMesh(model, {detail})))).toEqual([]);
});

it.each(listEntries('nature', 'life'))('$name keeps to the triangle budget', ({model}) => {
  expect(countTriangles(buildMesh(model))).toBeLessThanOrEqual(3500);
});
