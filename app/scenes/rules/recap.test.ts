import fc from 'fast-check';

import {getDefaultSelection, getPresetSelection, isSameRecap, limitRecapScenes, listRecapScenes} from '@veduta/app/scenes/rules/recap';
import {summarizeRecap} from '@veduta/domain/scene';
import {buildSceneOn} from '@veduta/domain/testing/buildScene';
import {getLocalDate} from '@veduta/domain/time';

const TODAY = '2027-04-14';

const buildScenes = (dates: string[]) => dates.map(date => buildSceneOn(date));
const listIndexes = (length: number) => Array.from({length}, (_, index) => index);

describe('listRecapScenes', () => {
  const scenes = buildScenes(['2027-04-14', '2027-04-08', '2027-04-07', '2027-01-01', '2026-12-31', '2026-04-14', '2025-04-14']);

  test.each([
    {preset: 'lastSevenDays', expected: ['2027-04-08', '2027-04-14']},
    {preset: 'thisMonth', expected: ['2027-04-07', '2027-04-08', '2027-04-14']},
    {preset: 'thisYear', expected: ['2027-01-01', '2027-04-07', '2027-04-08', '2027-04-14']},
    {preset: 'onThisDay', expected: ['2025-04-14', '2026-04-14']},
  ])('lists $preset inclusively, oldest first', ({preset, expected}) => {
    const selectedScenes = listRecapScenes(scenes, getPresetSelection(preset, scenes, TODAY));
    expect(selectedScenes.map(scene => getLocalDate(scene.createdAt))).toEqual(expected);
  });

  test.each(['lastSevenDays', 'thisMonth', 'thisYear'])('lists in %s a scene of a city where it is already tomorrow', preset => {
    const easternScenes = buildScenes(['2027-04-15']);
    expect(listRecapScenes(easternScenes, getPresetSelection(preset, easternScenes, TODAY))).toEqual(easternScenes);
  });

  test('omits videos and recaps', () => {
    const videos = [buildSceneOn(TODAY, {kind: 'video'}), buildSceneOn(TODAY, {kind: 'recap'})];
    expect(listRecapScenes(videos, {preset: null, from: TODAY, to: TODAY})).toEqual([]);
  });
});

describe('getDefaultSelection', () => {
  test('takes the first preset that has two scenes', () => {
    expect(getDefaultSelection(buildScenes(['2027-04-14', '2027-04-01']), TODAY).preset).toBe('thisMonth');
  });

  test('covers every scene when no preset has two', () => {
    expect(getDefaultSelection(buildScenes(['2027-04-15', '2025-06-01']), TODAY)).toEqual({preset: null, from: '2025-06-01', to: '2027-04-15'});
  });
});

describe('limitRecapScenes', () => {
  test('keeps up to 60 scenes unchanged', () => {
    fc.assert(fc.property(fc.nat(60), count => void expect(limitRecapScenes(listIndexes(count))).toEqual(listIndexes(count))));
  });

  test('spreads 60 evenly from the first scene to the last', () => {
    fc.assert(
      fc.property(fc.integer({min: 61, max: 5000}), count => {
        const indexes = limitRecapScenes(listIndexes(count));
        const gaps = indexes.slice(1).map((value, index) => value - indexes[index]);
        expect([indexes.length, indexes[0], indexes.at(-1)]).toEqual([60, 0, count - 1]);
        expect(Math.max(...gaps) - Math.min(...gaps)).toBeLessThanOrEqual(1);
      }),
    );
  });
});

test('isSameRecap tells apart other scenes of the same dates', () => {
  const [first, second, third] = buildScenes([TODAY, TODAY, TODAY]);
  const buildContent = scenes => ({recap: {title: 'Paris', ...summarizeRecap(scenes)}, frameCount: scenes.length});
  expect(isSameRecap(buildContent([first, second]), buildContent([first, third]))).toBe(false);
});
