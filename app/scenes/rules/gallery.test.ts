import {findLatestScene, listOnThisDay, listScenePlaces, matchesFilter, sortNewestFirst} from '@veduta/app/scenes/rules/gallery';
import {buildScene, buildSceneOn, PARIS, TOKYO} from '@veduta/domain/testing/buildScene';

test('sortNewestFirst compares instants, not local clock readings', () => {
  const earlier = buildScene({createdAt: '2027-04-15T01:00:00+09:00'});
  const later = buildScene({createdAt: '2027-04-14T20:00:00+02:00'});
  expect(sortNewestFirst([earlier, later])).toEqual([later, earlier]);
});

test('findLatestScene skips videos, recaps and other places', () => {
  const scenes = [buildScene({kind: 'video'}), buildScene({kind: 'recap'}), buildScene({place: TOKYO}), buildScene(), buildScene()];
  expect(findLatestScene(scenes, PARIS.id)).toBe(scenes[3]);
});

test('listScenePlaces lists a place once, under its newest name', () => {
  const scenes = [buildScene({place: {...TOKYO, name: 'Tokio'}}), buildScene(), buildScene({place: TOKYO})];
  expect(listScenePlaces(scenes).map(place => place.name)).toEqual(['Tokio', 'Paris']);
});

describe('listOnThisDay', () => {
  test.each([
    {sceneDate: '2026-04-14', today: '2027-04-14', expectedCount: 1},
    {sceneDate: '2027-04-14', today: '2027-04-14', expectedCount: 0},
    {sceneDate: '2026-04-13', today: '2027-04-14', expectedCount: 0},
    {sceneDate: '2024-02-29', today: '2027-02-28', expectedCount: 1},
    {sceneDate: '2024-02-29', today: '2027-03-01', expectedCount: 0},
    {sceneDate: '2024-02-29', today: '2028-02-28', expectedCount: 0},
    {sceneDate: '2024-02-29', today: '2028-02-29', expectedCount: 1},
  ])('lists $expectedCount for a scene of $sceneDate on $today', ({sceneDate, today, expectedCount}) => {
    expect(listOnThisDay([buildSceneOn(sceneDate)], today)).toHaveLength(expectedCount);
  });

  test("uses the scene's local date rather than its UTC date", () => {
    expect(listOnThisDay([buildScene({createdAt: '2026-04-14T01:00:00+09:00'})], '2027-04-14')).toHaveLength(1);
  });

  test('omits videos', () => {
    expect(listOnThisDay([buildSceneOn('2026-04-14', {kind: 'video'})], '2027-04-14')).toEqual([]);
  });
});

test('matchesFilter gives a recap no style', () => {
  expect(matchesFilter(buildScene({kind: 'recap', style: 'pixel'}), {style: 'pixel'})).toBe(false);
});
