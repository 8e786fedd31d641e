import {expect, test} from 'vitest';

import {listWetPeriods} from '@veduta/domain/weather/precipitation';
import {buildSnapshot} from '@veduta/domain/weather/testing/buildSnapshot';

const {hourly} = buildSnapshot();

function listPeriods(chances) {
  return listWetPeriods(chances.map((precipChance, index) => ({...hourly[index], precipChance, precipIntensity: 1})));
}

test('joins consecutive wet hours', () => {
  expect(listPeriods([0, 0.3, 0.9, 0, 0.38])).toMatchObject([
    {start: hourly[1].time, end: hourly[3].time, isLikely: true, peakHour: {precipChance: 0.9}},
    {start: hourly[4].time, end: hourly[5].time, isLikely: false},
  ]);
});

test('counts an hour whose icon shows snow despite a low chance', () => {
  expect(listWetPeriods([{...hourly[0], conditionCode: 'Flurries', precipChance: 0.1}])).toMatchObject([{form: 'snow', isLikely: false}]);
});
