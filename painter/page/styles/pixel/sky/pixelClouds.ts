import {interpolate, Random, sampleRange} from '@veduta/painter/models/kit';
import {getViewHeight, VIEW} from '@veduta/painter/models/scene/camera';
import {getDesign} from '@veduta/painter/models/scene/design';
import {CLOUD_HEIGHT_PER_WIDTH} from '@veduta/painter/models/scene/layout';
import type {PixelCloudForm} from '@veduta/painter/models/scene/pixelDesign';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {getBaseDiscRadius} from '@veduta/painter/page/light/disc';
import type {PixelStage} from '@veduta/painter/page/styles/pixel/pixelStage';
import {type CloudBounds, type CloudMass, createCloudRow, createCumulus, createStreak} from '@veduta/painter/page/styles/pixel/sky/cloudShapes';

/** A sprite is this much larger than its lobe, for the billows on its edge. Equal to LOBE_MARGIN in puff.glsl. */
const LOBE_MARGIN = 1.25;
const LIGHT_SLOPES = {above: 0.8, below: -2.2};
/** The app's text begins above this view y. */
const CLOUD_TOP = getViewHeight(0.745);
/** In view units. The clouds above a high horizon reach a little beyond `CLOUD_TOP`. */
const MIN_SKY_HEIGHT = 46;
const MIN_CUMULUS_HEIGHT = 6;
const FULL_SKY_HEIGHT = 90;
const DECK_ROW_COUNT = 6;
/** The lowest row of a cloud deck, as a fraction of the way from the horizon to `CLOUD_TOP`. */
const DECK_BASE = 0.6;

/** The clouds of a picture, in drawing order. `near` lies in front of the town. */
export interface CloudLayers {
  far: CloudMass[];
  near: CloudMass[];
}

/** A cloud for a sun on the right. `x` and `width` are in view units, and `base` and `height` are fractions of the sky below `CLOUD_TOP`. */
type CloudSlot = readonly [shape: 'cumulus' | 'streak', x: number, base: number, width: number, height: number, fade: number];

const DECK_FORMS: readonly PixelCloudForm[] = ['deck', 'billows'];

const HORIZON_CUMULUS: readonly CloudSlot[] = [
  ['cumulus', -36, 0, 90, 0.42, 0.45],
  ['cumulus', 42, 0, 100, 0.36, 0.45],
];

const CLOUD_SLOTS: Record<PixelCloudForm, readonly CloudSlot[]> = {
  wisps: [['cumulus', -4, 0.86, 30, 0.08, 0.3], ['cumulus', -42, 0.62, 54, 0.2, 0.1], ['cumulus', -8, 0.52, 24, 0.07, 0.3], ...HORIZON_CUMULUS],
  distantCumulus: [['cumulus', 4, 0.88, 30, 0.07, 0.3], ...HORIZON_CUMULUS, ['cumulus', -42, 0.04, 88, 0.68, 0.2]],
  towers: [['cumulus', 34, 0.9, 40, 0.12, 0.15], ...HORIZON_CUMULUS, ['cumulus', -34, 0.08, 112, 0.84, 0.04], ['cumulus', 54, 0.06, 70, 0.52, 0.14]],
  flotilla: [
    ...HORIZON_CUMULUS,
    ['cumulus', 8, 0.36, 40, 0.12, 0.3],
    ['cumulus', -52, 0.34, 52, 0.17, 0.22],
    ['cumulus', 58, 0.42, 44, 0.13, 0.2],
    ['cumulus', -34, 0.6, 80, 0.34, 0],
    ['cumulus', 46, 0.84, 46, 0.16, 0.05],
  ],
  gateway: [...HORIZON_CUMULUS, ['cumulus', -4, 0.8, 36, 0.1, 0.2], ['cumulus', 62, 0.1, 70, 0.62, 0.12], ['cumulus', -58, 0.12, 90, 0.78, 0.02]],
  billows: [...HORIZON_CUMULUS, ['cumulus', 66, 0.05, 70, 0.6, 0.35], ['cumulus', -62, 0.08, 88, 0.8, 0.28]],
  bands: [
    ['streak', 30, 0.42, 90, 0.05, 0.25],
    ...HORIZON_CUMULUS,
    ['cumulus', -50, 0.05, 84, 0.58, 0.1],
    ['streak', -26, 0.66, 110, 0.08, 0.05],
    ['streak', 34, 0.84, 100, 0.09, 0.05],
    ['streak', -40, 0.95, 70, 0.05, 0.3],
  ],
  deck: [
    ['streak', 24, 0.46, 90, 0.05, 0.2],
    ['cumulus', -48, 0, 84, 0.4, 0.35],
    ['cumulus', 56, 0, 70, 0.24, 0.5],
  ],
  fogBanks: [
    ['streak', 20, 0.3, 200, 0.16, 0.4],
    ['streak', -30, 0.52, 190, 0.15, 0.45],
    ['streak', 34, 0.72, 170, 0.12, 0.5],
    ['streak', -24, 0.9, 160, 0.1, 0.62],
  ],
  veil: [
    ['cumulus', -40, 0, 130, 0.4, 0.6],
    ['cumulus', 50, 0, 110, 0.28, 0.65],
    ['streak', -30, 0.5, 110, 0.06, 0.4],
    ['streak', 34, 0.68, 100, 0.05, 0.5],
    ['streak', -20, 0.88, 90, 0.04, 0.65],
  ],
};

/** `[descent, lobe height, curl, fade]`. `descent` is a fraction of the way from the horizon to the bottom of the picture. */
const CLOUD_SEA_ROWS = [
  [0.05, 11, 5, 0.6],
  [0.2, 17, 8, 0.5],
  [0.4, 24, 11, 0.42],
  [0.64, 30, 14, 0.34],
  [0.92, 32, 16, 0.24],
];
const NEAR_CLOUD_SEA_ROW = [1.07, 24, 14, 0.04];

function getLightSide({layout}: PixelStage): number {
  return layout.sky.disc.x > 0 ? 1 : -1;
}

function getCloudTop({horizonLevel}: PixelStage): number {
  return Math.max(CLOUD_TOP, horizonLevel + MIN_SKY_HEIGHT);
}

/** Lowers a cumulus that would cover the sun or moon. */
function keepBelowDisc({layout, weather, disc}: PixelStage, bounds: CloudBounds): CloudBounds {
  const isBelowDisc = bounds.y < disc.y && Math.abs(bounds.x - disc.x) < bounds.width * 0.45 && weather.sunVisibility + weather.moonVisibility > 0;
  const maxHeight = Math.max(MIN_CUMULUS_HEIGHT, disc.y - getBaseDiscRadius(layout) * 1.3 - bounds.y);
  return isBelowDisc ? {...bounds, height: Math.min(bounds.height, maxHeight)} : bounds;
}

/** Moves a streak that would cut the sun or moon in two to the side. */
function keepBesideDisc({layout, disc}: PixelStage, bounds: CloudBounds): CloudBounds {
  const radius = getBaseDiscRadius(layout);
  if (Math.abs(bounds.y - disc.y) > radius + bounds.height) return bounds;
  const side = Math.sign(disc.x);
  return {...bounds, x: side * Math.min(side * bounds.x, Math.abs(disc.x) - radius - bounds.width * 0.55)};
}

/** No sunlight reaches a cumulus under a deck. */
function shadeMass(mass: CloudMass): CloudMass {
  return {...mass, lobes: mass.lobes.map(lobe => ({...lobe, tone: lobe.tone - 0.4, contrast: lobe.contrast * 0.7}))};
}

function listFormClouds(stage: PixelStage, form: PixelCloudForm, random: Random): CloudMass[] {
  const {horizonLevel} = stage;
  const side = getLightSide(stage);
  const skyHeight = getCloudTop(stage) - horizonLevel;
  // A low sky shows its clouds from further away.
  const widthFactor = Math.min(1, Math.sqrt(skyHeight / FULL_SKY_HEIGHT));
  return CLOUD_SLOTS[form].map(([shape, x, base, width, height, fade]) => {
    const bounds = {
      x: side * x + random.nextBetween(-9, 9),
      y: horizonLevel - 3 + base * skyHeight,
      width: width * widthFactor * random.nextBetween(0.85, 1.1),
      height: height * skyHeight * random.nextBetween(0.85, 1.1),
    };
    if (shape === 'streak') return createStreak(keepBesideDisc(stage, bounds), fade, random);
    const cumulus = createCumulus(keepBelowDisc(stage, bounds), side, fade, random);
    return DECK_FORMS.includes(form) ? shadeMass(cumulus) : cumulus;
  });
}

/** The glow on the horizon lights a deck from below. Its rows grow, darken and merge with the sky towards the app's text. */
function listDeckRows(stage: PixelStage, random: Random): CloudMass[] {
  const base = interpolate(stage.horizonLevel, getCloudTop(stage), DECK_BASE);
  const tilt = getLightSide(stage) * random.nextBetween(3, 12);
  return sampleRange(DECK_ROW_COUNT, rise =>
    createCloudRow(
      {
        y: interpolate(base, getCloudTop(stage) + 36, rise ** 1.35),
        height: interpolate(11, 38, rise),
        aspectRatio: interpolate(4, 2.3, rise),
        tone: interpolate(2.1, -0.3, rise ** 0.7),
        contrast: interpolate(3, 2, rise),
        tilt,
        curl: -4,
        sideLight: 0.5 * getLightSide(stage),
        fade: interpolate(0.05, 0.35, rise),
        isLitFromBelow: true,
      },
      random,
    ),
  );
}

function createSeaRow(stage: PixelStage, [descent, height, curl, fade]: number[], random: Random): CloudMass {
  const y = interpolate(stage.horizonLevel, VIEW.bottom, descent);
  return createCloudRow({y, height, curl, fade, aspectRatio: 1.7, tone: 1.8, contrast: 2.8, tilt: 0, sideLight: 0.6 * getLightSide(stage), isLitFromBelow: false}, random);
}

/** A version 1 layout names no form, and keeps its own clouds. */
function listLayoutClouds(stage: PixelStage, random: Random): CloudMass[] {
  return stage.layout.sky.clouds.map(({x, y, width}) => createCumulus({x, y, width, height: width * CLOUD_HEIGHT_PER_WIDTH}, getLightSide(stage), 0, random));
}

export function createCloudLayers(stage: PixelStage): CloudLayers {
  const {layout, weather, seed} = stage;
  const {cloudForm} = getDesign(layout, 'pixel');
  const random = new Random(seed);
  const isIsland = layout.base === 'island';
  const hasDeck = cloudForm ? DECK_FORMS.includes(cloudForm) : weather.overcast > 0.5 && weather.fog === 0;
  const far = cloudForm ? listFormClouds(stage, cloudForm, random) : listLayoutClouds(stage, random);
  return {
    far: [...(hasDeck ? listDeckRows(stage, random) : []), ...far, ...(isIsland ? CLOUD_SEA_ROWS.map(row => createSeaRow(stage, row, random)) : [])],
    near: isIsland ? [createSeaRow(stage, NEAR_CLOUD_SEA_ROW, random)] : [],
  };
}

/** Returns the sprites of puff.glsl. */
export function listLobeSprites(masses: readonly CloudMass[]): Sprite[] {
  return masses.flatMap(({lobes, base, fade, isLitFromBelow}) =>
    lobes.map(({x, y, width, height, tone, contrast}) => ({
      x,
      y,
      width: width * LOBE_MARGIN,
      height: height * LOBE_MARGIN,
      opacity: fade,
      parameters: [base, tone, contrast, isLitFromBelow ? LIGHT_SLOPES.below : LIGHT_SLOPES.above],
    })),
  );
}
