const UINT32_RANGE = 2 ** 32;

/** Derives a 32-bit seed from strings and numbers (FNV-1a). */
export function hashSeed(...parts: (string | number)[]): number {
  const text = parts.join('/');
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** A seeded random sequence (SplitMix32). Stored layouts hold seeds, so a changed algorithm would change their pictures. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = seed | 0;
  }

  /** Returns an unsigned 32-bit integer. */
  nextSeed(): number {
    this.state = (this.state + 0x9e3779b9) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return (bits ^ (bits >>> 15)) >>> 0;
  }

  /** Returns a number from 0 up to, but not including, 1. */
  nextFloat(): number {
    return this.nextSeed() / UINT32_RANGE;
  }

  nextBetween(min: number, max: number): number {
    return min + this.nextFloat() * (max - min);
  }

  /** Returns an integer from `min` to `max` inclusive. */
  nextInteger(min: number, max: number): number {
    return Math.floor(this.nextBetween(min, max + 1));
  }

  nextBoolean(probability = 0.5): boolean {
    return this.nextFloat() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return items[this.nextInteger(0, items.length - 1)];
  }

  /** Returns a shuffled copy of `items`. */
  shuffleItems<Item>(items: readonly Item[]): Item[] {
    return items
      .map(item => ({item, rank: this.nextFloat()}))
      .sort((first, second) => first.rank - second.rank)
      .map(({item}) => item);
  }

  /** Runs `callback` on the sequence of `seed`, then resumes this sequence as if `callback` had drawn nothing. */
  runWithSeed(seed: number, callback: () => void): void {
    const outerState = this.state;
    this.state = seed | 0;
    callback();
    this.state = outerState;
  }
}
