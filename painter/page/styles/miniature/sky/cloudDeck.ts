import {interpolate, Random, sampleRange} from '@veduta/painter/models/kit';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import type {Layer} from '@veduta/painter/page/gpu/layer';
import type {Stage} from '@veduta/painter/page/stage/stage';
import {EDGE_WIDTHS, getCloudUniforms} from '@veduta/painter/page/styles/miniature/sky/cloudLayers';
import cloudPuffShader from '@veduta/painter/page/styles/miniature/sky/cloudPuff.glsl';
import {listCloudPuffs} from '@veduta/painter/page/styles/miniature/sky/cloudPuffs';

const BANK_COUNT = 5;
const CLOUDS_PER_BANK = 3;
/** The view heights of the lowest and highest bank's base. */
const BASE_HEIGHTS = [50, 142] as const;
const CLOUD_WIDTHS = [78, 130] as const;

/** Draws an overcast sky as banks of huge, faint clouds that darken towards the zenith. Showers leave gaps in it. */
export function drawCloudDeck(stage: Stage, backdrop: Layer): void {
  const {passes, lighting, weather, seed} = stage;
  const random = new Random(seed);
  for (const altitude of sampleRange(BANK_COUNT, fraction => 1 - fraction)) {
    const width = interpolate(...CLOUD_WIDTHS, altitude);
    const shift = random.nextBetween(-0.25, 0.25) * width;
    const clouds = sampleRange(CLOUDS_PER_BANK, (fraction): Cloud => ({
      x: shift + (fraction - 0.5) * width * 1.3,
      y: interpolate(...BASE_HEIGHTS, altitude) + random.nextBetween(-6, 6),
      width,
      seed: random.nextSeed(),
    })).filter(() => random.nextBoolean(weather.overcast));

    const skyColor = lighting.horizonColor.clone().lerp(lighting.zenithColor, interpolate(0.3, 1, altitude ** 0.7));
    const contrast = interpolate(0.4, 0.04, Math.sqrt(altitude)) + 0.4 * (1 - weather.overcast);
    passes.drawSprites(backdrop, cloudPuffShader, clouds.sort((first, second) => second.y - first.y).flatMap(listCloudPuffs), {
      ...getCloudUniforms(stage),
      uSoftness: 1,
      uEdgeWidth: EDGE_WIDTHS.soft,
      uLitColor: skyColor.clone().lerp(lighting.cloudLitColor, contrast),
      uShadeColor: skyColor.clone().lerp(lighting.cloudShadeColor, contrast).multiplyScalar(0.86),
    });
  }
}
