import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {PRECIPITATION_KINDS, SKY_STATES, TIMES_OF_DAY, WARMTH_BANDS, WIND_BANDS} from '@veduta/domain/weatherPhrase';
import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {measureDifference} from '@veduta/painter/host/testing/images';
import {createSmallPainter, NEVER_ABORTED} from '@veduta/painter/host/testing/painters';

/** Together these hold every value of every phrase field. */
const PHRASES = PRECIPITATION_KINDS.map((precipitation, index) => {
  const pickValue = values => values[index % values.length];
  return {precipitation, sky: pickValue(SKY_STATES), time: pickValue(TIMES_OF_DAY), wind: pickValue(WIND_BANDS), warmth: pickValue(WARMTH_BANDS)};
});

let painter;

beforeAll(async () => {
  painter = await createSmallPainter();
});

afterAll(() => painter.close());

async function paintOriginal(brief) {
  return (await painter.paintImage(brief, NEVER_ABORTED)).files.original;
}

/** Counts the nearly white pixels in the part of the sky where the moon stands. */
async function countMoonPixels(jpeg) {
  const pixels = await sharp(jpeg).extract({left: 12, top: 90, width: 46, height: 44}).greyscale().raw().toBuffer();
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
    const paintNight = date => paintOriginal(createParisBrief({time: 'night', sky: 'clear'}, {style, localTime: `${date}T23:00:00+02:00`}));
    const newMoonPixelCount = await countMoonPixels(await paintNight('2027-05-06'));

    expect(await countMoonPixels(await paintNight('2027-05-20'))).toBeGreaterThan(newMoonPixelCount + 100);
  });

  it('paints the same picture after a video, which redraws only a strip of the frame', async () => {
    const brief = createParisBrief({}, {style});
    const before = await paintOriginal(brief);
    await painter.paintLoopFrames(createParisBrief({time: 'night'}, {style}), [0.5]);

    expect(await measureDifference(await paintOriginal(brief), before)).toBe(0);
  });
});
