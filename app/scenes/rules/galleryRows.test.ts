import fc from 'fast-check';

import {sortNewestFirst} from '@veduta/app/scenes/rules/gallery';
import {listGalleryRows} from '@veduta/app/scenes/rules/galleryRows';
import {buildScene, buildSceneOn} from '@veduta/domain/testing/buildScene';

const scenes = ['2027-04-14', '2027-04-13', '2027-04-12', '2027-04-11', '2026-04-30'].map(date => buildSceneOn(date));

const describeRows = rows => rows.map(row => `${row.type} ${row.scenes.length}`);

test('opens each month with a featured row', () => {
  expect(describeRows(listGalleryRows(scenes, {hasFeaturedRows: true}))).toEqual(['heading 4', 'featured 3', 'tiles 1', 'heading 1', 'featured 1']);
});

test('can omit the featured rows', () => {
  expect(describeRows(listGalleryRows(scenes, {hasFeaturedRows: false}))).toEqual(['heading 4', 'tiles 3', 'tiles 1', 'heading 1', 'tiles 1']);
});

test('heads a month once although two time zones alternate around its start', () => {
  const zonedScenes = ['2027-04-30T20:00:00+02:00', '2027-05-01T02:00:00+09:00', '2027-04-30T18:00:00+02:00'].map(createdAt => buildScene({createdAt}));
  const headings = listGalleryRows(zonedScenes, {hasFeaturedRows: true}).filter(row => row.type === 'heading');
  expect(headings.map(row => row.key)).toEqual(['2027-05-01', '2027-04-01']);
});

test('gives every scene exactly one tile', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({min: 1, max: 4}), {maxLength: 30}), months => {
      const anyScenes = sortNewestFirst(months.map(month => buildSceneOn(`2027-0${month}-01`)));
      const tileRows = listGalleryRows(anyScenes, {hasFeaturedRows: true}).filter(row => row.type !== 'heading');
      expect(tileRows.flatMap(row => row.scenes.map(({id}) => id))).toEqual(anyScenes.map(({id}) => id));
    }),
  );
});
