import {type Builder, createRectangle, type Landmark, type Surface} from '@veduta/painter/models/kit';
import {addTram} from '@veduta/painter/models/life/transit';
import {addArcade, addUplights, DARK_IRON, FLAGSTONES, GRANITE} from '@veduta/painter/models/parts';

const WHITEWASH: Surface = {color: 0xfaf6ec, material: 'plaster'};
const TRAM_YELLOW = 0xf6bc20;

const LENGTH = 32;
const ARCH_COUNT = 9;
const LOWER_TIER = {height: 7, depth: 2.2};
const UPPER_TIER = {height: 5, depth: 1.6};
const TRACK_HEIGHT = LOWER_TIER.height + UPPER_TIER.height;

function addTrack(builder: Builder): void {
  builder.addBox(FLAGSTONES, {width: LENGTH, height: 0.15, depth: 2});
  builder.mirrorZ(() => builder.addBox(WHITEWASH, {width: LENGTH, height: 0.7, depth: 0.22, y: -0.2, z: 1.1}));
  builder.addAtPose({x: 3, y: 0.1, scale: 1.2}, () => addTram(builder, TRAM_YELLOW));
  builder.addFeature(() => builder.repeatAlong({length: LENGTH - 1, count: 4, includesEnds: true}, () => builder.addCylinder(DARK_IRON, {radius: 0.08, height: 3.9, z: -1.1})));
  builder.addTrim(() => builder.addBeam(DARK_IRON, {from: [0.5 - LENGTH / 2, 3.8, -1], to: [LENGTH / 2 - 0.5, 3.8, -1], thickness: 0.06}));
}

/** The Carioca Aqueduct, which carries the Santa Teresa tram. */
export const lapaArches: Landmark = {
  site: 'ground',
  apron: 'plaza',
  maxHiddenFraction: 0.12,
  yaws: [0],
  build(builder) {
    addArcade(builder, WHITEWASH, {...LOWER_TIER, length: LENGTH, count: ARCH_COUNT, fill: [0.68, 0.86]});
    addArcade(builder, WHITEWASH, {...UPPER_TIER, length: LENGTH, count: ARCH_COUNT, fill: [0.7, 0.8], y: LOWER_TIER.height});
    builder.repeatAlong({length: LENGTH, count: ARCH_COUNT, includesEnds: true}, () => builder.addBox(GRANITE, {width: 1.35, height: 0.9, depth: LOWER_TIER.depth + 0.4}));
    builder.addAtPose({y: TRACK_HEIGHT}, () => addTrack(builder));
    addUplights(builder, {plan: createRectangle(LENGTH, LOWER_TIER.depth)});
  },
};
