import fc from 'fast-check';
import {expect, it} from 'vitest';

import {chooseWaterColor} from '@veduta/painter/compose/town/waterColor';

const RIVER = {coast: false, lake: false};
const LAKE = {coast: false, lake: true};
const SEA = {coast: true, lake: false};

const getGreen = color => (color >> 8) & 255;
const getBlue = color => color & 255;

it('makes a lake bluer than a river', () => {
  fc.assert(fc.property(fc.string(), placeId => getBlue(chooseWaterColor(placeId, LAKE, 'temperate')) > getBlue(chooseWaterColor(placeId, RIVER, 'temperate')) + 20));
});

it('makes a tropical sea paler than a boreal one', () => {
  fc.assert(fc.property(fc.string(), placeId => getGreen(chooseWaterColor(placeId, SEA, 'rainforest')) > getGreen(chooseWaterColor(placeId, SEA, 'boreal')) + 60));
});

it('gives two river towns in one climate different water', () => {
  expect(chooseWaterColor('2988507', RIVER, 'temperate')).not.toBe(chooseWaterColor('2643743', RIVER, 'temperate'));
});
