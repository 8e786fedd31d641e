import {clamp, Random, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import type {Sprite} from '@veduta/painter/page/gpu/layer';

const DEFAULT_HEIGHT_PER_WIDTH = 0.36;
/** The sprite is larger than its lobe, to hold the billows of its edge. */
const SPRITE_SIZE_PER_RADIUS = 2 / 0.68;
/** As fractions of the cloud's width. */
const LOBE_RADII = [0.055, 0.16] as const;
const ROW_SPACING = 0.16;
/** Below 1, a summit has round shoulders. */
const PROFILE_EXPONENT = 0.7;
/** A cloud flatter than this has lobes that are wider than high. */
const ROUND_LOBE_ASPECT = 0.36;

/** Returns the cloud's outline: its relative height at an x from -0.5 to 0.5. One summit is the highest. */
function createProfile(random: Random): (x: number) => number {
  const summitX = random.nextBetween(-0.18, 0.18);
  const summits = [
    {x: summitX, height: 1, halfWidth: random.nextBetween(0.3, 0.46)},
    {x: random.nextBetween(-0.32, -0.15), height: random.nextBetween(0.3, 0.7), halfWidth: 0.3},
    {x: random.nextBetween(0.15, 0.32), height: random.nextBetween(0.3, 0.7), halfWidth: 0.3},
  ];
  return x => Math.max(...summits.map(summit => summit.height * smoothStep(summit.halfWidth, 0, Math.abs(x - summit.x)) ** PROFILE_EXPONENT));
}

/** Returns the sprites of cloudPuff.glsl: rows of lobes, from the summits at the back to the base in front. */
export function listCloudPuffs({x, y, width, height = width * DEFAULT_HEIGHT_PER_WIDTH, seed}: Cloud): Sprite[] {
  const random = new Random(seed);
  const getProfile = createProfile(random);
  const aspect = height / width;
  const stretch = Math.max(1.1, (ROUND_LOBE_ASPECT / aspect) ** 0.7);
  const rowCount = Math.ceil(aspect / ROW_SPACING) + 1;

  return sampleRange(rowCount, (_fraction, rowIndex) => {
    const row: Sprite[] = [];
    let lobeX = random.nextBetween(-0.44, -0.38);
    while (lobeX < 0.44) {
      const top = getProfile(lobeX) * aspect;
      const radius = clamp(top * 0.42, LOBE_RADII[0] / stretch, LOBE_RADII[1]) * random.nextBetween(0.7, 1.15);
      const lobeY = Math.max(radius * 0.15, top * (1 - (rowIndex + random.nextBetween(0, 0.5)) / rowCount) - radius * 0.8);
      const size = radius * width * SPRITE_SIZE_PER_RADIUS;
      row.push({x: x + lobeX * width, y: y + lobeY * width, width: size * stretch, height: size, depth: random.nextFloat(), parameters: [x, y, width, height]});
      lobeX += radius * stretch * random.nextBetween(0.9, 1.4);
    }
    return row.sort((first, second) => second.y - first.y);
  }).flat();
}
