import {expect, test} from 'vitest';

import {STYLES} from '@veduta/domain/sceneOptions';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {findPaintedEvent} from '@veduta/painter/compose/paintedEvent';
import {createBrief} from '@veduta/painter/compose/testing/briefs';

const NEW_YEAR_NIGHT = {localTime: '2027-12-31T23:30:00+01:00', phrase: {time: 'night'}} as const;
const SUN_SHOWER = {phrase: {sky: 'partlyCloudy', precipitation: 'rain'}} as const;
const MARKET_STALLS = Array.from({length: 4}, () => ({model: {type: 'prop', id: 'marketStall'}}));

const buildComposition = fields => ({base: 'plinth', view: 'town', objects: [], movers: [], effects: [], ...fields});

test.each(STYLES)('the %s town has fireworks on a clear New Year’s Eve', style => {
  expect(composeLayout(createBrief({...NEW_YEAR_NIGHT, style})).event).toBe('fireworks');
});

test('a sun shower over a town has a rainbow', () => {
  expect(composeLayout(createBrief(SUN_SHOWER)).event).toBe('rainbow');
});

test('a planned event counts once its models are placed', () => {
  expect(findPaintedEvent(buildComposition({objects: MARKET_STALLS}), 'market')).toBe('market');
});

test('a planned event that found no room does not count', () => {
  expect(findPaintedEvent(buildComposition({}), 'market')).toBeNull();
});

test('an event on ground that may lie outside the frame does not count', () => {
  expect(findPaintedEvent(buildComposition({base: 'landscape', objects: MARKET_STALLS}), 'market')).toBeNull();
});
