import fc from 'fast-check';

import {planImage, toggleLandmark} from '@veduta/app/creation/imagePlan';
import {PARIS_CHOICES} from '@veduta/app/creation/testing/sceneChoices';
import {QUALITIES, STYLES, VIEWS} from '@veduta/domain/sceneOptions';
import {LANDMARK_COUNTS, listViews} from '@veduta/domain/sceneRotation';
import {buildScene} from '@veduta/domain/testing/buildScene';

const {phrase} = buildScene().weather;
const RANKED_IDS = PARIS_CHOICES.landmarks.map(({id}) => id);

const optionsArbitrary = fc.record({
  style: fc.constantFrom(...STYLES),
  quality: fc.constantFrom(...QUALITIES),
  view: fc.constantFrom(undefined, ...VIEWS),
  landmarkIds: fc.shuffledSubarray([...RANKED_IDS, 'rome/colosseum']),
});

test('any options give a view that the server accepts', () => {
  fc.assert(
    fc.property(optionsArbitrary, fc.boolean(), (options, hasWater) => {
      expect(listViews({...options, hasWater})).toContain(planImage(options, {...PARIS_CHOICES, hasWater}, phrase, []).view);
    }),
  );
});

test('any options give only landmarks that the server paints', () => {
  fc.assert(
    fc.property(optionsArbitrary, options => {
      const {view, landmarkIds} = planImage(options, PARIS_CHOICES, phrase, []);
      expect(landmarkIds).toEqual(landmarkIds.filter(id => RANKED_IDS.includes(id)).slice(0, LANDMARK_COUNTS[view]));
    }),
  );
});

test.each([
  ['a fourth pick replaces the oldest', 'town', ['a', 'b', 'c'], 'd', ['b', 'c', 'd']],
  ['a second tap removes a pick', 'town', ['a', 'b'], 'a', ['b']],
  ['the last pick stays', 'town', ['a'], 'a', ['a']],
  ['a pick for a view of one comes first', 'closeUp', ['a'], 'd', ['d', 'a', 'b']],
] as const)('%s', (_title, view, landmarkIds, tappedId, expected) => {
  expect(toggleLandmark({style: 'miniature', quality: 'standard', view, landmarkIds: [...landmarkIds]}, tappedId, ['a', 'b', 'c', 'd'])).toEqual(expected);
});
