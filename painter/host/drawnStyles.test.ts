import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {PRECIPITATION_KINDS, SKY_STATES, TIMES_OF_DAY, WARMTH_BANDS, WIND_BANDS} from '@veduta/domain/weatherPhrase';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {measureDifference} from '@veduta/painter/host/testing/images';
import {createSmallPainter, NEVER_ABORTED} from '@veduta/painter/host/testing/painters';
import {VIEW} from '@veduta/painter/models/scene/camera';

/** Together these hold every value of every phrase field. */
const PHRASES = PRECIPITATION_KINDS.map((precipitation, index) => {
  const pickValue = values => values[index % values.length];
  return {precipitation, sky: pickValue(SKY_STATES), time: pickValue(TIMES_OF_DAY), wind: pickValue(WIND_BANDS), warmth: pickValue(WARMTH_BANDS)};
});

/** In view units. */
const MOON_REACH = 14;

let painter;

beforeAll(async () => {
  painter = await createSmallPainter();
});

afterAll(() => painter.close());

async function paintOriginal(brief) {
  return (await painter.paintImage(brief, NEVER_ABORTED)).files.original;
}

/** Counts the nearly white pixels around the layout's moon. */
async function countMoonPixels(brief) {
  const image = sharp(await paintOriginal(brief));
  const pixelsPerUnit = (await image.metadata()).width / VIEW.width;
  const {x, y} = composeLayout(brief).sky.disc;
  const [left, top, size] = [x - MOON_REACH - VIEW.left, VIEW.bottom + VIEW.height - y - MOON_REACH, 2 * MOON_REACH].map(length => Math.round(length * pixelsPerUnit));
  const pixels = await image.extract({left, top, width: size, height: size}).greyscale().raw().toBuffer();
  return pixels.filter(value => value > 205).length;
}

describe.each(['illustration', 'watercolor'])('%s', style => {
  it.each(PHRASES.map((phrase, seed) => [phrase, seed]))('needs only a light scrim behind the weather text in %o', async (phrase, seed) => {
    const {inks} = await painter.paintImage(createParisBrief(phrase, {style, seed}), NEVER_ABORTED);

    expect(inks.weather.scrimOpacity).toBeLessThanOrEqual(0.45);
  });

  it("letters the town's name", async () => {
    const brief = createParisBrief({}, {style});
    const unnamed = await paintOriginal({...brief, place: {...brief.place, name: ''}});

    expect(await measureDifference(unnamed, await paintOriginal(brief))).toBeGreaterThan(0.1);
  });

  it('shows more of a full moon than of a new one', async () => {
    const createNightBrief = date => createParisBrief({time: 'night', sky: 'clear'}, {style, localTime: `${date}T23:00:00+02:00`});
    const newMoonPixelCount = await countMoonPixels(createNightBrief('2027-05-06'));

    expect(await countMoonPixels(createNightBrief('2027-05-20'))).toBeGreaterThan(newMoonPixelCount + 100);
  });

  it('paints the same picture after a video, which redraws only a strip of the frame', async () => {
    const brief = createParisBrief({}, {style});
    const before = await paintOriginal(brief);
    await painter.paintLoopFrames(createParisBrief({time: 'night'}, {style}), [0.5]);

    expect(await measureDifference(await paintOriginal(brief), before)).toBe(0);
  });
});
