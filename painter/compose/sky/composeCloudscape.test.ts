import fc from 'fast-check';
import {expect, it} from 'vitest';

import {SKY_STATES} from '@veduta/domain/weatherPhrase';
import {composeCloudscape} from '@veduta/painter/compose/sky/composeCloudscape';
import {Random} from '@veduta/painter/models/kit';
import {getViewHeight} from '@veduta/painter/models/scene/camera';

function compose(sky, {seed = 1, horizon = 20, precipitation = 'none'} = {}) {
  return composeCloudscape({sky, precipitation}, horizon, seed, new Random(seed));
}

function measureCover({clouds}) {
  return clouds.reduce((sum, {width, height}) => sum + width * height, 0);
}

it('keeps clouds between the horizon and the text', () => {
  fc.assert(
    fc.property(fc.constantFrom(...SKY_STATES), fc.nat(1000), fc.integer({min: 0, max: 60}), (sky, seed, horizon) =>
      compose(sky, {seed, horizon}).clouds.every(({y, height}) => y > horizon && y + height < getViewHeight(0.75)),
    ),
  );
});

it('covers less of a clear sky than of a partly cloudy one', () => {
  fc.assert(fc.property(fc.nat(30), seed => measureCover(compose('clear', {seed})) < measureCover(compose('partlyCloudy', {seed}))));
});

it('gives a shower from a clear sky its rain clouds', () => {
  expect(compose('clear', {precipitation: 'rain'})).toEqual(compose('overcast'));
});

it('shows skies with and without high cloud within seven pictures', () => {
  const kinds = Array.from({length: 7}, (_, seed) => compose('partlyCloudy', {seed}).highClouds);

  expect(new Set(kinds)).toEqual(new Set([null, 'cirrus']));
});

it('leaves fog without clouds', () => {
  expect(compose('fog')).toEqual({clouds: [], highClouds: null});
});
