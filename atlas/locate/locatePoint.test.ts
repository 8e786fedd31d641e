import {expect, it} from 'vitest';

import {atlas} from '@veduta/atlas/testing/atlasFixture';

it.each([
  ['a remote island', -3.84, -32.41, {timezone: 'America/Noronha'}],
  ['a roadhouse', -31.68, 128.88, {name: 'Eucla', timezone: 'Australia/Eucla'}],
  ['a desert', -29, 126, {isNear: true, timezone: 'Australia/Perth'}],
  ['a national park', 44.6, -110.5, {name: 'Yellowstone'}],
  ['a lake shore opposite another town', 47.68, -122.27, {name: 'Seattle'}],
])('locates %s', (_description, lat, lon, expected) => {
  expect(atlas.locatePlace({lat, lon, language: 'en'}).place).toMatchObject(expected);
});
