import {describe, expect, it} from 'vitest';

import {surfaceSchema} from '@veduta/painter/models/ground/groundSchema';
import {RIDGE_TYPES} from '@veduta/painter/models/ground/surroundings/surroundingsSchema';
import {getHouseKit} from '@veduta/painter/models/houses/registry';
import {measureModel} from '@veduta/painter/models/kit';
import {modelReferenceSchema} from '@veduta/painter/models/scene/modelReference';
import {resolveModel} from '@veduta/painter/models/scene/resolveModel';
import releasedIds from '@veduta/painter/models/scene/testing/releasedIds.json';

const DIMENSIONS = {width: 8, height: 4, depth: 6, radius: 2, color: 0x808080};

const REFERENCE_FACTORIES = {
  landmark: id => ({type: 'landmark', id}),
  centrepiece: id => ({type: 'centrepiece', kit: id.split('/')[0], id: id.split('/')[1]}),
  houseKit: kit => ({type: 'house', kit, storeys: 2, isCorner: false, hasShop: false, townSize: 'town'}),
  treeSpecies: species => ({type: 'tree', species, foliage: releasedIds.foliage[0]}),
  foliage: foliage => ({type: 'tree', species: releasedIds.treeSpecies[0], foliage}),
  crop: crop => ({type: 'field', crop}),
  prop: id => ({type: 'prop', id}),
  fixture: id => ({type: 'fixture', id}),
  structure: id => ({type: 'structure', id}),
  cutout: id => ({type: 'cutout', id}),
};

// Stored layouts name these ids, so releasedIds.json is append-only.
describe('every released id', () => {
  it.each(Object.entries(REFERENCE_FACTORIES))('of a %s resolves', (idType, createReference) => {
    for (const id of releasedIds[idType]) expect(() => resolveModel(modelReferenceSchema.parse({...DIMENSIONS, ...createReference(id)})), id).not.toThrow();
  });

  it('of a material parses', () => {
    expect(surfaceSchema.shape.material.options).toEqual(expect.arrayContaining(releasedIds.material));
  });

  it('of a ridge parses', () => {
    expect(RIDGE_TYPES).toEqual(expect.arrayContaining(releasedIds.ridge));
  });
});

it('resolves a centrepiece of a version 1 layout to its design of release 1.0', () => {
  const {model} = resolveModel({type: 'centrepiece', kit: 'british', id: 'townHall', isRelease1: true});

  expect(measureModel(model, 1)).toEqual(measureModel(getHouseKit('british').centrepieces.townHall.release1, 1));
});

it.each([
  ['landmark', 'paris/constructor'],
  ['centrepiece', 'haussmann/constructor'],
])('names an unknown %s id in its error', (idType, id) => {
  expect(() => resolveModel(REFERENCE_FACTORIES[idType](id))).toThrow(`"${id}"`);
});
