import {describe, expect, it} from 'vitest';

import {selectEffects} from '@veduta/painter/compose/selectEffects';
import {createBrief} from '@veduta/painter/compose/testing/briefs';
import {getWeather} from '@veduta/painter/compose/weather';

const JANUARY = '2027-01-14T13:50:00+01:00';

function listEffects(changes) {
  const brief = createBrief(changes);
  return selectEffects(brief, getWeather(brief));
}

describe('selectEffects', () => {
  it.each([
    ['leaves', {phrase: {wind: 'breezy'}}],
    ['butterflies', {phrase: {warmth: 'warm'}}],
    ['fireflies', {phrase: {warmth: 'warm', time: 'night'}}],
    ['rainbow', {phrase: {precipitation: 'drizzle'}}],
    ['rain', {phrase: {precipitation: 'sleet'}}],
    ['snow', {phrase: {precipitation: 'sleet'}}],
    ['motes', {quality: 'pro', phrase: {time: 'golden'}}],
  ])('selects %s for %j', (effect, changes) => {
    expect(listEffects(changes)).toContain(effect);
  });

  it.each([
    ['leaves', {phrase: {wind: 'gale', precipitation: 'snow'}}],
    ['leaves', {phrase: {wind: 'gale', hasLyingSnow: true}}],
    ['leaves', {phrase: {wind: 'gale'}, localTime: JANUARY}],
    ['leaves', {phrase: {wind: 'gale'}, place: {climate: 'BWh'}}],
    ['butterflies', {phrase: {warmth: 'warm', time: 'night'}}],
    ['butterflies', {phrase: {warmth: 'warm', precipitation: 'rain'}}],
    ['butterflies', {phrase: {warmth: 'warm', wind: 'gale'}}],
    ['rainbow', {phrase: {precipitation: 'drizzle', sky: 'overcast'}}],
    ['snow', {phrase: {hasLyingSnow: true}}],
    ['butterflies', {view: 'aerial', phrase: {warmth: 'warm'}}],
    ['motes', {quality: 'pro'}],
  ])('selects no %s for %j', (effect, changes) => {
    expect(listEffects(changes)).not.toContain(effect);
  });
});
