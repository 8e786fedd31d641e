import {describe, expect, it} from 'vitest';

import {NEIGHBORHOOD_CHARACTERS} from '@veduta/domain/brief';
import {DEFAULT_ENVIRONMENT, DETAIL_LEVELS} from '@veduta/painter/models/kit';
import {addLettering} from '@veduta/painter/models/parts/lettering';
import {addNearShopfront} from '@veduta/painter/models/parts/shopfronts/nearShopfront';
import {TRADES} from '@veduta/painter/models/parts/shopfronts/trades';
import {WHITE_PAINT} from '@veduta/painter/models/parts/surfaces';
import {buildMesh, hashMesh, listMeshDefects} from '@veduta/painter/models/testing/meshChecks';

function buildShopfront(character, seed = 1) {
  return buildMesh(builder => addNearShopfront(builder, 6.5), {seed, detail: DETAIL_LEVELS.near, environment: {...DEFAULT_ENVIRONMENT, character}});
}

function buildSign(text) {
  return buildMesh(builder => addLettering(builder, WHITE_PAINT, {text, height: 1, maxWidth: 10}));
}

describe('a shop front near the camera', () => {
  it.each(NEIGHBORHOOD_CHARACTERS)('has valid geometry in a %s neighborhood', character => {
    expect([1, 2, 3, 4, 5, 6].flatMap(seed => listMeshDefects(buildShopfront(character, seed)))).toEqual([]);
  });

  it('differs in each kind of neighborhood', () => {
    expect(new Set(NEIGHBORHOOD_CHARACTERS.map(character => hashMesh(buildShopfront(character)))).size).toBe(NEIGHBORHOOD_CHARACTERS.length);
  });

  it('lights the pavement before it', () => {
    expect(buildShopfront('oldTown').lights[0].position[2]).toBeGreaterThan(1);
  });
});

describe('lettering', () => {
  it.each(Object.values(TRADES).flatMap(({names}) => names))('spells the shop name %s', name => {
    expect(listMeshDefects(buildSign(name))).toEqual([]);
  });

  it('spells the whole alphanumeric set', () => {
    expect(listMeshDefects(buildSign('ABCDEFGHIJKLMNOPQRSTUVWXYZ 0123456789'))).toEqual([]);
  });

  it('names a character that it lacks', () => {
    expect(() => buildSign('CAFÉ')).toThrow('"É"');
  });
});
