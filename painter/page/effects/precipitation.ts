import {getSine, interpolate, smoothStep} from '@veduta/painter/models/kit';
import type {Camera} from '@veduta/painter/models/scene/camera';
import {getFadeOpacity, listParticles} from '@veduta/painter/page/effects/particles';
import type {Sprite} from '@veduta/painter/page/gpu/layer';
import type {SceneContext} from '@veduta/painter/page/stage/stage';

/** The view rectangle in which particles pass their mid-life. They thin out towards its top, where the app shows text. */
const FIELD = {halfWidth: 78, bottom: -76, denseTop: 55, top: 150};
const RIPPLE_TOP = 30;
/** Rings shrink more slowly than the ground does with distance, so that they stay visible. */
const PERSPECTIVE_RING = {scale: 0.6, maxScale: 2.4, minAspectRatio: 0.16};

/** Drizzle is many fine specks, and a downpour is long, heavy streaks. `density` scales their number for a coarser style. */
export function listRainStreaks({weather: {rainfall, wind}, windSign, seed}: SceneContext, phase: number, density = 1): Sprite[] {
  const strength = smoothStep(0.1, 1.1, rainfall);
  const count = density * (1500 + 2100 * strength + 1000 * smoothStep(0.4, 0.28, rainfall));
  const angle = windSign * interpolate(0.07, 0.72, wind ** 1.3);
  return listParticles({name: 'rain', seed, count, cyclesPerLoop: 12}, phase, (random, age) => {
    const proximity = random.nextFloat() ** 3;
    const travel = (age - 0.5) * interpolate(20, 70, strength) * (1 + proximity * 0.6);
    const y = random.nextBetween(FIELD.bottom, FIELD.top - 30) - travel * Math.cos(angle);
    return {
      x: random.nextBetween(-FIELD.halfWidth, FIELD.halfWidth) + travel * Math.sin(angle),
      y,
      width: 0.23 * (1 + proximity * 0.7),
      height: interpolate(1.3, 10, strength) * (0.7 + proximity * 1.2),
      angle,
      opacity: (interpolate(0.44, 0.28, strength) + 0.42 * proximity) * getFadeOpacity(age, 0.15) * smoothStep(FIELD.top - 30, FIELD.denseTop, y),
    };
  });
}

/** `parameters[0]` is a flake's proximity from 0 to 1. The nearest few are large enough to draw out of focus. */
export function listSnowflakes({weather: {snowfall, wind}, windSign, seed}: SceneContext, phase: number, density = 1): Sprite[] {
  const angle = windSign * interpolate(0.08, 1.1, wind);
  return listParticles({name: 'snow', seed, count: density * snowfall * (1300 + 900 * wind), cyclesPerLoop: 2}, phase, (random, age) => {
    const proximity = random.nextFloat() ** 10;
    const travel = (age - 0.5) * interpolate(24, 90, wind ** 2) * random.nextBetween(0.8, 1.2) * (1 + proximity);
    const diameter = random.nextBetween(0.45, 1.05) + proximity * 2;
    const restY = random.nextBetween(FIELD.bottom, FIELD.top + 30);
    const isKept = random.nextFloat() < smoothStep(FIELD.top, FIELD.denseTop, restY) + 0.08;
    return {
      x: random.nextBetween(-FIELD.halfWidth, FIELD.halfWidth) + travel * Math.sin(angle) + getSine(360 * (age + random.nextFloat())) * 0.9,
      y: restY - travel * Math.cos(angle),
      width: diameter,
      height: diameter * (1 + 1.5 * wind ** 3),
      angle,
      opacity: isKept ? getFadeOpacity(age, 0.12) : 0,
      parameters: [proximity],
    };
  });
}

/** Returns the size factor and the flattening of a ring on the ground at `viewY`. */
function getRingShape({elevation, lens}: Camera, viewY: number): {scale: number; aspectRatio: number} {
  if (!lens) return {scale: 1, aspectRatio: getSine(elevation)};
  const downwardSlope = Math.max(0, getSine(elevation) + (lens.shift - viewY) / lens.focalLength);
  const viewScale = (downwardSlope * lens.focalLength) / lens.eye[1];
  return {scale: Math.min(PERSPECTIVE_RING.maxScale, PERSPECTIVE_RING.scale * Math.sqrt(viewScale)), aspectRatio: Math.max(PERSPECTIVE_RING.minAspectRatio, downwardSlope)};
}

/** Rings that raindrops make on level surfaces. `parameters[0]` is a ring's age from 0 to 1. */
export function listRainRipples({weather: {rainfall}, layout, seed}: SceneContext, phase: number, {count, diameter}: {count: number; diameter: number}): Sprite[] {
  return listParticles({name: 'ripples', seed, count: count * rainfall, cyclesPerLoop: 6}, phase, (random, age) => {
    const sizeFactor = random.nextBetween(0.6, 1.2);
    const x = random.nextBetween(-FIELD.halfWidth, FIELD.halfWidth);
    const y = random.nextBetween(FIELD.bottom, RIPPLE_TOP);
    const {scale, aspectRatio} = getRingShape(layout.camera, y);
    const width = diameter * sizeFactor * scale;
    return {x, y, width, height: width * aspectRatio, parameters: [age]};
  });
}
