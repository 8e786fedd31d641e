import fc from 'fast-check';
import {beforeAll, describe, expect, it} from 'vitest';

import {createProjection} from '@veduta/painter/compose/geometry/projection';
import {chooseSite, type Site} from '@veduta/painter/compose/sites/chooseSite';
import {getOcclusion} from '@veduta/painter/compose/sites/placementCost';
import {createSubjects} from '@veduta/painter/compose/sites/subjects';
import {chooseViewpoint} from '@veduta/painter/compose/sites/viewpoint';
import {anyTerrain, createBrief} from '@veduta/painter/compose/testing/briefs';
import {describeTown} from '@veduta/painter/compose/town/town';
import {type Builder, type Landmark, Random} from '@veduta/painter/models/kit';
import {CAMERAS} from '@veduta/painter/models/scene/camera';

const STONE = {color: 0xffffff, material: 'stone'} as const;

function createBlock(width: number, height: number, depth: number) {
  return (builder: Builder) => builder.addBox(STONE, {width, height, depth});
}

const EXTREME_LANDMARKS: Record<string, Landmark> = {
  tower: {site: 'ground', build: createBlock(14, 80, 14)},
  palace: {site: 'ground', yaws: [0], build: createBlock(48, 14, 26)},
  operaHouse: {site: 'waterfront', build: createBlock(38, 20, 24)},
  citadel: {site: 'hilltop', hill: {height: 26, radius: 24, summitRadius: 9, cover: 'rock'}, build: createBlock(12, 16, 12)},
  mountain: {site: 'backdrop', build: builder => builder.addCylinder(STONE, {radius: 42, topRadius: 0, height: 36, scale: [1, 1, 0.4]})},
  bridge: {
    site: 'span',
    length: [36, 70],
    deck: {height: 4, width: 6},
    build: (builder, {length, deck}) => {
      builder.addBox(STONE, {y: deck.height - 1, width: length, height: 1, depth: deck.width});
      builder.mirrorX(() => builder.addBox(STONE, {x: length / 4, width: 3, height: 26, depth: 8}));
    },
  },
};

const anyCity = fc.record({
  ids: fc.array(fc.constantFrom(...Object.keys(EXTREME_LANDMARKS)), {minLength: 3, maxLength: 3}),
  terrain: anyTerrain,
  hasCanals: fc.constantFrom(false, false, false, true),
  isIsometric: fc.boolean(),
  seed: fc.nat(),
});

describe('the site of any three landmarks', () => {
  const cities = fc.sample(anyCity, 40);
  let sites: Site[];

  beforeAll(() => {
    sites = cities.map(({ids, terrain, hasCanals, isIsometric, seed}) => {
      const landmarks = ids.map(id => ({reference: {type: 'landmark', id} as const, landmark: EXTREME_LANDMARKS[id], seed: 0}));
      const brief = createBrief({terrain, seed});
      const town = {...describeTown(brief), size: 'city' as const, isListed: true, hasCanals, landmarks, viewpoint: chooseViewpoint(brief, landmarks)};
      const {azimuth, elevation} = town.viewpoint.cameraOffset;
      const camera = isIsometric ? CAMERAS.isometric : {azimuth: CAMERAS.diorama.azimuth + azimuth, elevation: CAMERAS.diorama.elevation + elevation};
      return chooseSite({town, subjects: createSubjects(town, seed, camera), random: new Random(seed)}, seed, createProjection(camera));
    });
  });

  function listFailingCities(isGood: (site: Site) => boolean) {
    return cities.filter((_city, index) => !isGood(sites[index])).map(city => JSON.stringify(city));
  }

  it('keeps them apart, on their own kind of ground and inside the safe region', () => {
    expect(listFailingCities(site => site.isValid)).toEqual([]);
  });

  it('keeps each at more than half of its ideal size', () => {
    expect(listFailingCities(({placements}) => placements.every(({scale, subject}) => scale > subject.idealScale / 2))).toEqual([]);
  });

  it('lets none hide a quarter of another', () => {
    expect(listFailingCities(({placements}) => placements.every(target => placements.every(other => other === target || getOcclusion(target, other) < 0.25)))).toEqual([]);
  });
});
