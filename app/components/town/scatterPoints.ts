import type {Size} from '@veduta/domain/framing';

/** The Halton sequence: fractions that look random but never cluster. */
function getHaltonFraction(index: number, base: number): number {
  return index === 0 ? 0 : ((index % base) + getHaltonFraction(Math.floor(index / base), base)) / base;
}

/** Spreads `count` points over `size`, the same on every call. Another `firstIndex` gives other points. */
export function scatterPoints(count: number, {width, height}: Size, firstIndex = 1): {x: number; y: number}[] {
  return Array.from({length: count}, (_, index) => ({
    x: Math.round(getHaltonFraction(firstIndex + index, 2) * width),
    y: Math.round(getHaltonFraction(firstIndex + index, 3) * height),
  }));
}
