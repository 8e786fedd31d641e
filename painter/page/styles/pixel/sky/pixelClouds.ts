import {clamp, FULL_TURN_DEGREES, getSine, interpolate, listPoints, type Point3, Random, sampleRange} from '@veduta/painter/models/kit';
import {VIEW} from '@veduta/painter/models/scene/camera';
import {type Cloud, CLOUD_HEIGHT_PER_WIDTH, type Layout} from '@veduta/painter/models/scene/layout';
import {getCloudDrift} from '@veduta/painter/page/effects/wind';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import {toDisplayColor} from '@veduta/painter/page/light/displayColor';
import type {SceneContext} from '@veduta/painter/page/stage/stage';
import {createPixelGrid} from '@veduta/painter/page/styles/pixel/pixelGrid';

/** A bank of cloud across the whole picture. Lengths are in view units. */
interface Bank {
  y: number;
  /** Of its lobes. */
  radius: number;
  /** How much higher its ends are than its middle. */
  curl: number;
  /** From 0 to 1: how far it fades into the sky. */
  fade: number;
}

/** `[x, y, radius]` as fractions of a cloud's width, from the back to the front. */
const CLOUD_LOBES = listPoints([0.06, 0.22, 0.19], [-0.14, 0.17, 0.15], [0.24, 0.1, 0.14], [-0.3, 0.06, 0.12], [-0.02, 0.05, 0.15], [0.4, 0.02, 0.09], [-0.43, 0.01, 0.07]);

/** A wider cloud is a towering cumulus. In view units. */
const MIN_TOWER_WIDTH = 60;
const TOWER_TIER_COUNT = 8;
const TOWER_LOBE_CONTRAST = 0.42;

const FAR_CLOUD_SEA: readonly Bank[] = [
  {y: -33, radius: 4.5, curl: 12, fade: 0.58},
  {y: -52, radius: 6.5, curl: 15, fade: 0.3},
];
const NEAR_CLOUD_SEA: Bank = {y: -74, radius: 8.5, curl: 17, fade: 0.05};
/** Pro piles distant cumulus behind the island. */
const CUMULUS_TOWERS: readonly Bank[] = [
  {y: -4, radius: 8, curl: 38, fade: 0.42},
  {y: -19, radius: 6, curl: 24, fade: 0.42},
];
const CLOUD_DECK: readonly Bank[] = sampleRange(5, down => ({
  y: interpolate(128, 40, down ** 0.8),
  radius: interpolate(13, 5.5, down),
  curl: 5,
  fade: interpolate(0.9, 0.62, down ** 0.6),
}));
/** A pearl deck leaves this much of the sky open above its lightest level, in view units. */
const BRIGHT_HORIZON = {height: 52, maxTop: 95};

/** In lobe radii. A bank in the sky is thin, and one in the sea reaches down behind the next. */
const BANK_THICKNESS = {sky: 2.4, sea: 8};

function createBankSprite({layout, lighting, weather}: SceneContext, {y, radius, curl, fade}: Bank, phase: number): Sprite {
  const thickness = y > 0 ? BANK_THICKNESS.sky : BANK_THICKNESS.sea;
  const [bottom, top] = [y + Math.min(0, curl) - radius * (thickness + 2), y + Math.max(0, curl) * 1.3 + radius * 2.2];
  const skyColor = lighting.skyRamp[clamp(Math.round(1 + lighting.darkness * 1.5 + Math.abs(y - getSkyBaseLevel(layout)) / 27), 0, 7)];
  const drift = createPixelGrid(layout).snapPoint(radius * (0.6 + 0.4 * weather.wind) * getSine(FULL_TURN_DEGREES * phase + y * 9), 0).x;
  return {
    x: 0,
    y: (bottom + top) / 2,
    width: VIEW.width,
    height: top - bottom,
    color: toDisplayColor(skyColor),
    opacity: fade,
    depth: thickness,
    parameters: [y, radius, curl, drift],
  };
}

/** Returns the view y at which the sky is lightest. */
export function getSkyBaseLevel({rows, view}: Layout): number {
  if (rows) return rows.horizonLevel - 8;
  return view === 'aerial' ? 70 : -4;
}

/** Returns the sprites of cloudBank.glsl behind the town: an overcast deck, and the sea of cloud that an island floats over. */
export function listFarBanks(scene: SceneContext, phase: number): Sprite[] {
  const {weather, layout} = scene;
  const banks =
    weather.overcast > 0.5 && weather.fog === 0
      ? CLOUD_DECK.filter(({y}) => !layout.light.hasPearlDeck || y > Math.min(getSkyBaseLevel(layout) + BRIGHT_HORIZON.height, BRIGHT_HORIZON.maxTop))
      : [];
  if (layout.base === 'island') banks.push(...(layout.profile.hasDetailedSky ? CUMULUS_TOWERS : []), ...FAR_CLOUD_SEA);
  return banks.map(bank => createBankSprite(scene, bank, phase));
}

export function listNearBanks(scene: SceneContext, phase: number): Sprite[] {
  return scene.layout.base === 'island' ? [createBankSprite(scene, NEAR_CLOUD_SEA, phase)] : [];
}

/** Returns tiers of small lobes that narrow towards a leaning summit, the highest first. */
function listToweringLobes(random: Random): Point3[] {
  const summitX = random.nextBetween(-0.2, 0.2);
  const height = random.nextBetween(0.42, 0.62);
  return sampleRange(TOWER_TIER_COUNT, (descent, tier) =>
    random.shuffleItems(
      sampleRange(2 + tier, (across): Point3 => {
        const x = summitX * (1 - descent) + (across - 0.5) * interpolate(0.1, 0.95, descent ** 1.25);
        return [x, height * (1 - descent) + random.nextBetween(-0.035, 0.035), random.nextBetween(0.055, 0.115)];
      }),
    ),
  ).flat();
}

function listLobes({width}: Cloud, random: Random): Point3[] {
  if (width > MIN_TOWER_WIDTH) return listToweringLobes(random);
  const side = random.pickItem([-1, 1]);
  return CLOUD_LOBES.map(([x, y, radius]) => [side * (x + random.nextBetween(-0.03, 0.03)), y * random.nextBetween(0.6, 1.1), radius]);
}

/** Returns the sprites of puff.glsl for the layout's clouds. */
export function listCumulusPuffs(scene: SceneContext, phase: number): Sprite[] {
  // Fair-weather puffs would be a second style of cloud under the deck.
  if (scene.layout.light.hasPearlDeck && scene.weather.lightning === 0) return [];
  const {cellSize, snapPoint} = createPixelGrid(scene.layout);
  return scene.layout.sky.clouds.flatMap(cloud => {
    const {x, y, width} = cloud;
    const drift = snapPoint(getCloudDrift(scene, cloud, phase).x, 0).x;
    const parameters = width > MIN_TOWER_WIDTH ? [y, y + width, TOWER_LOBE_CONTRAST] : [y, y + width * CLOUD_HEIGHT_PER_WIDTH, 0];
    return listLobes(cloud, new Random(cloud.seed)).map(([lobeX, lobeY, radius]): Sprite => {
      const center = snapPoint(x + lobeX * width, y + lobeY * width);
      const size = 2 * Math.round((radius * width) / cellSize) * cellSize;
      return {x: center.x + drift, y: center.y, width: size, height: size, parameters};
    });
  });
}
