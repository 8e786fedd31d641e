import {hashSeed, Random, smoothStep} from '@veduta/painter/models/kit';
import type {Sprite} from '@veduta/painter/page/gpu/layer';

/** Its multiples stagger the particles' ages evenly. */
const GOLDEN_RATIO = 0.618034;
/** Odd constants that spread consecutive particles and lives over the seeds. */
const PARTICLE_SEED_STEP = 0x2c1b3c6d;
const LIFE_SEED_STEP = 0x297a2d39;

export interface Emitter {
  /** Separates the emitters of one scene. */
  name: string;
  seed: number;
  count: number;
  /** A whole number, so that the loop is seamless. */
  cyclesPerLoop: number;
}

/** Returns one sprite per particle. `random` yields the same numbers throughout one life, and `age` runs from 0 to 1. */
export function listParticles<Particle = Sprite>({name, seed, count, cyclesPerLoop}: Emitter, phase: number, createSprite: (random: Random, age: number) => Particle): Particle[] {
  const emitterSeed = hashSeed(name, seed);
  return Array.from({length: Math.round(count)}, (_, index) => {
    const progress = phase * cyclesPerLoop + (index + 1) * GOLDEN_RATIO;
    const life = Math.floor(progress) % cyclesPerLoop;
    return createSprite(new Random(emitterSeed + Math.imul(index, PARTICLE_SEED_STEP) + Math.imul(life, LIFE_SEED_STEP)), progress % 1);
  });
}

/** Rises from 0 over the first `fadeFraction` of a life, and falls to 0 over the last. */
export function getFadeOpacity(age: number, fadeFraction: number): number {
  return smoothStep(0, fadeFraction, Math.min(age, 1 - age));
}
