import {differenceInMinutes} from 'date-fns';

import {getMoonState} from '@veduta/app/weather/moon';

test.each([
  ['full moon of the lunar', '2025-03-03T00:00Z', '2025-03-14T06:58Z'],
  ['new moon of the solar', '2024-03-30T00:00Z', '2024-04-08T18:20Z'],
])('finds the %s eclipse after %s', (_name, now, expected) => {
  expect(Math.abs(differenceInMinutes(getMoonState(new Date(now)).phaseEnd, expected))).toBeLessThan(60);
});
