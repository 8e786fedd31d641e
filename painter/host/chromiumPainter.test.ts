import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {sceneTextOverlaysSchema} from '@veduta/domain/framing';
import {PRECIPITATION_KINDS, SKY_STATES, TIMES_OF_DAY, WARMTH_BANDS, WIND_BANDS} from '@veduta/domain/weatherPhrase';
import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {measureDifference} from '@veduta/painter/host/testing/images';
import {createSmallPainter, NEVER_ABORTED} from '@veduta/painter/host/testing/painters';
import {WARM_UP_BRIEFS} from '@veduta/painter/host/warmUp';
import {layoutSchema} from '@veduta/painter/models/scene/layout';

let painter;
let scene;

beforeAll(async () => {
  painter = await createSmallPainter();
  scene = await painter.paintImage(createParisBrief(), NEVER_ABORTED);
});

afterAll(() => painter.close());

async function paintOriginal(brief) {
  return (await painter.paintImage(brief, NEVER_ABORTED)).files.original;
}

describe('paintImage', () => {
  it.each([
    ['original', 144, 256],
    ['preview', 540, 960],
    ['thumbnail', 384, 384],
  ])('returns the %s as a JPEG of %i x %i', async (name, width, height) => {
    expect(await sharp(scene.files[name]).metadata()).toMatchObject({format: 'jpeg', width, height});
  });

  it('keeps the full color resolution of pixel art', async () => {
    const original = await paintOriginal(createParisBrief({}, {style: 'pixel'}));

    expect(await sharp(original).metadata()).toMatchObject({format: 'jpeg', chromaSubsampling: '4:4:4'});
  });

  it('paints Pro one and a half times as wide', async () => {
    const original = await paintOriginal(createParisBrief({}, {quality: 'pro'}));

    expect(await sharp(original).metadata()).toMatchObject({width: 216, height: 384});
  });

  it('returns a text overlay for each placement', () => {
    expect(sceneTextOverlaysSchema.parse(scene.inks)).toEqual(scene.inks);
  });

  it('returns a layout that can be stored as JSON', () => {
    expect(layoutSchema.safeParse(JSON.parse(JSON.stringify(scene.layout))).success).toBe(true);
  });

  it('paints the same picture again after a different job', async () => {
    await paintOriginal(createParisBrief({time: 'night', sky: 'fog', precipitation: 'thunderstorm', wind: 'gale'}, {seed: 2}));

    expect(await measureDifference(await paintOriginal(createParisBrief()), scene.files.original)).toBe(0);
  });

  it('paints the town that warms it up', async () => {
    expect(await sharp(await paintOriginal(WARM_UP_BRIEFS[0])).metadata()).toMatchObject({format: 'jpeg'});
  });

  it("letters the town's name on the plinth", async () => {
    const brief = createParisBrief();
    const renamed = await paintOriginal({...brief, place: {...brief.place, name: 'Łódź İzmir Đà Nẵng'}});

    expect(await measureDifference(renamed, scene.files.original)).toBeGreaterThan(0);
  });

  it.each([
    ['time', TIMES_OF_DAY],
    ['sky', SKY_STATES],
    ['precipitation', PRECIPITATION_KINDS],
    ['wind', WIND_BANDS],
    ['warmth', WARMTH_BANDS],
  ])('paints each value of %s differently from the next', async (field, values) => {
    const originals = await Promise.all(values.map(value => paintOriginal(createParisBrief({[field]: value}))));
    const differences = await Promise.all(originals.slice(1).map((original, index) => measureDifference(original, originals[index])));

    expect(Math.min(...differences)).toBeGreaterThan(0.2);
  });
});
