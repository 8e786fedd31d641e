import {Color, Vector3, type Vector3Like} from 'three';

import {getCosine, getSine, GOLDEN_ANGLE_DEGREES, Random, sampleRange, smoothStep} from '@veduta/painter/models/kit';
import type {Cloud} from '@veduta/painter/models/scene/layout';
import type {Sprite} from '@veduta/painter/page/gpu/layer';

const PUFFS_PER_LOBE = 15;

/** In fractions of the cloud's width, from the middle of its base. */
interface Ball {
  centre: Vector3;
  radius: number;
}

/** Returns the sprites of cloudPuff.glsl, back to front: a few large lobes, each covered with small puffs. */
export function listCloudPuffs({x, y, width, seed}: Cloud, viewSunDirection: Vector3Like): Sprite[] {
  const random = new Random(seed);
  const lobes = createLobes(random);
  return lobes
    .flatMap(lobe => [lobe, ...createPuffs(random, lobe)].map(puff => ({lobe, puff})))
    .filter(({puff}) => puff.centre.y > -puff.radius / 2)
    .sort((first, second) => first.puff.centre.z - second.puff.centre.z)
    .map(({lobe, puff: {centre, radius}}) => {
      const sunlight = getSunlight(
        centre,
        lobes.filter(other => other !== lobe),
        new Vector3().copy(viewSunDirection),
      );
      // The shader's soft edge takes up the outer part of the sprite.
      const size = radius * width * 2.55;
      return {
        x: x + centre.x * width,
        y: y + centre.y * width,
        width: size,
        height: size,
        depth: centre.z * width,
        color: new Color(sunlight, 0, 0),
        parameters: [x + lobe.centre.x * width, y + lobe.centre.y * width, lobe.radius * width, y],
      };
    });
}

/** A back row that peaks off centre, and a lower row in front of it. */
function createLobes(random: Random): Ball[] {
  const peakX = random.nextBetween(-0.14, 0.14);
  const backRow = sampleRange(7, fraction => {
    const x = getSine((fraction - 0.5) * 120) * 0.46 + random.nextBetween(-0.012, 0.012);
    const prominence = smoothStep(0.55, 0, Math.abs(x - peakX));
    const radius = (0.062 + 0.088 * Math.sqrt(prominence)) * random.nextBetween(0.74, 1.14);
    return {centre: new Vector3(x, radius * 0.45 + 0.11 * prominence * random.nextBetween(0.15, 1.15), 0), radius};
  });
  const frontRow = sampleRange(4, fraction => {
    const radius = random.nextBetween(0.07, 0.105);
    return {centre: new Vector3((fraction - 0.5) * 0.52 + random.nextBetween(-0.04, 0.04), radius * 0.4, 0.12), radius};
  });
  return [...backRow, ...frontRow];
}

/** Spreads puffs over the half of `lobe` that faces the camera. */
function createPuffs(random: Random, lobe: Ball): Ball[] {
  const startAngle = random.nextBetween(0, 360);
  return sampleRange(PUFFS_PER_LOBE, (fraction, index) => {
    const z = fraction * 0.9;
    const angle = startAngle + index * GOLDEN_ANGLE_DEGREES;
    const direction = new Vector3(getCosine(angle), getSine(angle), 0).multiplyScalar(Math.sqrt(1 - z * z)).setZ(z);
    return {centre: lobe.centre.clone().addScaledVector(direction, lobe.radius * 0.74), radius: lobe.radius * random.nextBetween(0.3, 0.5)};
  });
}

/** Returns the fraction of sunlight that passes `lobes` to reach `point`. */
function getSunlight(point: Vector3, lobes: Ball[], sunDirection: Vector3): number {
  const probe = point.clone().addScaledVector(sunDirection, 0.1);
  return lobes.reduce((sunlight, {centre, radius}) => sunlight * (1 - 0.22 * smoothStep(1.3, 0.4, probe.distanceTo(centre) / radius)), 1);
}
