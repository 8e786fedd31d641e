import type {StructureOptions} from '@veduta/painter/models/ground/structures/structure';
import {type Builder, sampleRange, type Surface} from '@veduta/painter/models/kit';
import {LAMP_GLASS} from '@veduta/painter/models/parts';

const TARMAC: Surface = {color: 0x585c68, material: 'road'};
const MARKING: Surface = {color: 0xf4f0e4, material: 'road'};
const EDGE_LIGHT_SPACING = 6;
const DASH_SPACING = 7;
const THRESHOLD = {length: 5, stripeCount: 6};

export const RUNWAY_HEIGHT = 0.16;

/** A runway along x, with threshold stripes, a center line and edge lights. */
export function buildRunway(builder: Builder, {width: length, depth: breadth}: StructureOptions): void {
  const paint = {y: RUNWAY_HEIGHT, height: 0.03};
  builder.addBox(TARMAC, {width: length, height: RUNWAY_HEIGHT, depth: breadth});
  builder.repeatAlong({length: length - 4 * THRESHOLD.length, spacing: DASH_SPACING}, () => builder.addBox(MARKING, {...paint, width: DASH_SPACING / 2, depth: 0.45}));
  builder.mirrorX(() => {
    for (const z of sampleRange(THRESHOLD.stripeCount, fraction => (fraction - 0.5) * breadth * 0.68)) {
      builder.addBox(MARKING, {...paint, width: THRESHOLD.length, depth: breadth * 0.07, x: length / 2 - THRESHOLD.length, z});
    }
  });
  builder.mirrorZ(() => {
    builder.addBox(MARKING, {...paint, width: length - 1, depth: 0.25, z: breadth / 2 - 0.7});
    builder.repeatAlong({length, spacing: EDGE_LIGHT_SPACING, y: RUNWAY_HEIGHT, z: breadth / 2 - 0.25}, () => builder.addBox(LAMP_GLASS, {width: 0.35, height: 0.3, depth: 0.35}));
  });
}
