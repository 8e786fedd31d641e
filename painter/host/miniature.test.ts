import sharp from 'sharp';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {VIEWS} from '@veduta/domain/sceneOptions';
import {composeLayout} from '@veduta/painter/compose/composeLayout';
import {createParisBrief} from '@veduta/painter/host/testing/briefs';
import {measureChangedFraction, measurePaletteDifference, measureShapeCorrelation} from '@veduta/painter/host/testing/images';
import {createSmallPainter, NEVER_ABORTED} from '@veduta/painter/host/testing/painters';

const TOP_BAND = {left: 0, top: 0, width: 1, height: 0.2};
const BOTTOM_BAND = {left: 0, top: 0.8, width: 1, height: 0.2};
const NO_CAPTION = {name: '', capitalName: '', coordinates: ''};

let painter;

beforeAll(async () => {
  painter = await createSmallPainter({scale: 0.25});
});

afterAll(() => painter.close());

async function crop(image, {left, top, width, height}) {
  const size = await sharp(image).metadata();
  const [x, y, columnCount, rowCount] = [left * size.width, top * size.height, width * size.width, height * size.height].map(Math.floor);
  return sharp(image).extract({left: x, top: y, width: columnCount, height: rowCount}).png().toBuffer();
}

async function paintRegion(brief, layout, region) {
  const [frame] = await painter.paintLoopFrames(brief, [0], layout);
  return crop(frame, region);
}

/** Returns the fraction of `region` that changes when `changes` are made to `layout`. */
async function measureEffect(brief, layout, changes, region) {
  return measureChangedFraction(await paintRegion(brief, layout, region), await paintRegion(brief, {...layout, ...changes}, region));
}

async function measureBrightness(image) {
  const {channels} = await sharp(image).stats();
  return channels[1].mean;
}

describe.each(VIEWS)('the %s view', view => {
  const brief = createParisBrief({}, {view, quality: view === 'aerial' ? 'pro' : 'standard'});
  let still;
  let firstFrame;

  beforeAll(async () => {
    still = await painter.paintImage(brief, NEVER_ABORTED);
    [firstFrame] = await painter.paintLoopFrames(brief, [0], still.layout);
  });

  it("starts its video on the still's shapes", async () => {
    expect(await measureShapeCorrelation(still.files.original, firstFrame)).toBeGreaterThan(0.93);
  });

  it("starts its video on the still's colors", async () => {
    // sharp shrinks a JPEG while decoding it, which shifts one whose width is not a multiple of 8.
    const decoded = await Promise.all([still.files.original, firstFrame].map(image => sharp(image).png().toBuffer()));

    expect(await measurePaletteDifference(...decoded)).toBeLessThan(2.5);
  });

  it('needs at most a 30% scrim behind the weather text', () => {
    expect(still.inks.weather.scrimOpacity).toBeLessThanOrEqual(0.3);
  });

  it("letters the town's name in its crop", async () => {
    const {layout} = still;
    const unnamed = await paintRegion(brief, {...layout, caption: NO_CAPTION}, layout.crops.name);

    expect(await measureChangedFraction(await crop(firstFrame, layout.crops.name), unnamed)).toBeGreaterThan(0.01);
  });
});

describe('a tower on a level plain', () => {
  const brief = createParisBrief({sky: 'overcast', time: 'night'}, {view: 'skyline'});
  const TOWER_TOP = {left: 0.48, top: 0.38, width: 0.04, height: 0.08};
  const TOWER_BASE = {left: 0.4, top: 0.62, width: 0.2, height: 0.06};

  /** The floodlit tower stands on `material`, from 70% of the picture's height up to about 32%. */
  function createPlain(material, weather = {}) {
    const layout = composeLayout(brief);
    const tower = layout.objects.find(({model}) => model.id === 'paris/eiffelTower');
    const paths = [
      [
        [-900, -500],
        [900, -500],
      ],
    ];
    return {
      ...layout,
      weather: {...layout.weather, ...weather},
      camera: {elevation: 0, azimuth: 0, lens: {eye: [0, 7, 0], focalLength: 250, shift: 14, focusDistance: 200}},
      ground: {...layout.ground, slabs: []},
      world: {...layout.world, terrain: null, ranges: [], batches: [], strips: [{surface: {color: 0x607080, material}, width: 990, lift: 0, paths}]},
      objects: [{...tower, x: 0, y: 0, z: -200, scale: 1}],
      movers: [],
    };
  }

  it('is mirrored in water', async () => {
    expect(await measureEffect(brief, createPlain('water'), {objects: []}, BOTTOM_BAND)).toBeGreaterThan(0.05);
  });

  it('is mirrored in a wet street', async () => {
    expect(await measureEffect(brief, createPlain('road', {wetness: 1}), {objects: []}, BOTTOM_BAND)).toBeGreaterThan(0.05);
  });

  it('is not mirrored in a dry street', async () => {
    expect(await measureEffect(brief, createPlain('road'), {objects: []}, BOTTOM_BAND)).toBeLessThan(0.01);
  });

  it('rises out of fog', async () => {
    const layout = createPlain('road');
    const fog = {weather: {...layout.weather, fog: 1}};

    expect(await measureEffect(brief, layout, fog, TOWER_BASE)).toBeGreaterThan(2 * (await measureEffect(brief, layout, fog, TOWER_TOP)));
  });
});

it('keeps rain inside the glass', async () => {
  const brief = createParisBrief({sky: 'overcast', precipitation: 'downpour'}, {view: 'globe'});

  expect(await measureEffect(brief, composeLayout(brief), {effects: []}, {left: 0, top: 0.88, width: 1, height: 0.12})).toBe(0);
});

it('gives the blue hour a brighter sky than midnight', async () => {
  const paintSky = async localTime => {
    const brief = createParisBrief({sky: 'clear', time: 'night'}, {view: 'skyline', localTime});
    return measureBrightness(await paintRegion(brief, composeLayout(brief), TOP_BAND));
  };

  expect(await paintSky('2027-05-14T22:15:00+02:00')).toBeGreaterThan(1.5 * (await paintSky('2027-05-14T00:00:00+02:00')));
});
