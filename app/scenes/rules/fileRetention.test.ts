import {MAX_RETAINED_BYTE_COUNT, PREVIEW_BYTE_COUNT, selectRetainedScenes} from '@veduta/app/scenes/rules/fileRetention';
import {buildSceneOn, TOKYO} from '@veduta/domain/testing/buildScene';

const originalByteCount = MAX_RETAINED_BYTE_COUNT / 2 - PREVIEW_BYTE_COUNT;
const [newest, middle, oldest] = ['2027-04-03', '2027-04-02', '2027-04-01'].map(date => buildSceneOn(date, {originalByteCount}));

test('keeps the newest scenes when none has been opened', () => {
  expect(selectRetainedScenes([newest, middle, oldest], {})).toEqual([newest, middle]);
});

test('prefers a recently opened scene to a newer one', () => {
  expect(selectRetainedScenes([newest, middle, oldest], {[oldest.id]: Date.parse('2027-04-10')})).toEqual([newest, oldest]);
});

test('counts previews against the limit', () => {
  const largerScene = {...middle, originalByteCount: originalByteCount + 1};
  expect(selectRetainedScenes([newest, largerScene], {})).toEqual([newest]);
});

test("keeps each city's latest scene even above the limit", () => {
  const tokyoScene = buildSceneOn('2020-01-01', {place: TOKYO, originalByteCount: MAX_RETAINED_BYTE_COUNT});
  expect(selectRetainedScenes([newest, middle, tokyoScene], {})).toEqual([newest, tokyoScene]);
});
