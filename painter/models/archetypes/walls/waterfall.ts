import type {Palette} from '@veduta/painter/models/archetypes/palette';
import type {Walls} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import {type Builder, type Color, listPoints, mixColors, type Point3, sampleNoise, sampleRange, smoothStep, type Surface} from '@veduta/painter/models/kit';
import {addWaterDrops, SPRAY} from '@veduta/painter/models/parts';

const RIVER: Surface = {color: 0x3c9cac, material: 'pool'};
const FOAM_COLOR: Color = 0xffffff;
const STRAND_WIDTH = 0.42;
const MIST_SPACING = 1.3;
/** `[reach, fraction of the height]` of falling water, from its lip down. */
const FALL_CURVE = listPoints([-0.6, 1.01], [0.3, 0.99], [0.8, 0.9], [1.15, 0.72], [1.45, 0.5], [1.7, 0.26], [1.9, 0]);

/** Builds on an edge of the plan, with z pointing downstream. */
function addCurtain(builder: Builder, width: number, height: number): void {
  const strandCount = builder.countBays(width + 1, STRAND_WIDTH);
  const noiseOffset = builder.random.nextBetween(0, 100);
  const sections = FALL_CURVE.map(([reach, level]) =>
    sampleRange(strandCount + 1, (fraction, strand): Point3 => [(fraction - 0.5) * (width + 1), level * height, reach * (0.6 + 0.8 * sampleNoise(strand * 0.6, noiseOffset))]),
  );
  function getStrandSurface(row: number, strand: number): Surface {
    const aeration = row * 0.09 + sampleNoise(strand * 0.8, noiseOffset + row * 0.25) * 0.8;
    return {color: mixColors(RIVER.color, FOAM_COLOR, smoothStep(0.15, 1.15, aeration)), material: 'gloss'};
  }
  builder.addSkin(getStrandSurface, {sections, isOpen: true, creaseAngle: 60});
  builder.repeatAlong({length: width, spacing: 2.4}, () => addWaterDrops(builder, SPRAY, {from: [0, height, 0.6], to: [0, 0, 2.2], rise: height * 0.22, thickness: 0.2}));
}

function addMist(builder: Builder, width: number, height: number): void {
  const {random} = builder;
  builder.repeatAlong({length: width, spacing: MIST_SPACING}, () => {
    const radius = random.nextBetween(0.07, 0.15) * height;
    builder.addSphere(
      {color: FOAM_COLOR, material: 'plaster'},
      {radius, subdivision: 1, normalBias: [0, 1.2, 0], y: radius * 0.5, z: random.nextBetween(1.6, 3), scale: [1.2, 1, 1]},
    );
  });
}

/** A river on top of the plan, which falls over its edges. */
export function addWaterfall(builder: Builder, _palette: Palette, {base: {plan}, stage: {height}}: Walls): void {
  builder.addPrism(RIVER, {plan, height});
  builder.forEachFacade(plan, ({width}) =>
    builder.addFeature(() => {
      addCurtain(builder, width, height);
      addMist(builder, width, height);
    }),
  );
}
