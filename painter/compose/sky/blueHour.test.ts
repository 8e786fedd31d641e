import {expect, it} from 'vitest';

import {isBlueHour} from '@veduta/painter/compose/sky/blueHour';

const PARIS = {lat: 48.85, lon: 2.35};
const HELSINKI = {lat: 60.17, lon: 24.94};

it.each([
  ['before sunset', PARIS, '2027-05-14T21:00:00+02:00', 'golden', false],
  ['40 minutes after sunset', PARIS, '2027-05-14T22:03:00+02:00', 'golden', true],
  ['an hour before sunrise', PARIS, '2027-05-14T05:12:00+02:00', 'night', true],
  ['at midnight', PARIS, '2027-05-14T00:00:00+02:00', 'night', false],
  ['in a white night', HELSINKI, '2027-06-21T01:20:00+03:00', 'night', true],
  ['when the weather says day', PARIS, '2027-05-14T22:03:00+02:00', 'day', false],
])('decides the blue hour %s', (_name, place, localTime, time, expected) => {
  expect(isBlueHour({place, localTime, phrase: {time}})).toBe(expected);
});
