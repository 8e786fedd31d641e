import type {Palette} from '@veduta/painter/models/archetypes/palette';
import {addVectors, type Builder, type Deck, interpolateTable, listPoints, type Point2, type Point3, type Surface} from '@veduta/painter/models/kit';
import {addPier} from '@veduta/painter/models/parts';

interface PylonShape {
  /** One leg, as `[distance from the road's center line, height]`: 1 is the edge of the deck, and the top. */
  leg: readonly Point2[];
  /** The heights of the struts between the legs. */
  struts?: readonly number[];
  hasBracing?: boolean;
}

const UPRIGHT_LEG = listPoints([1, 0], [1, 1]);

const PYLON_SHAPES = {
  portal: {leg: UPRIGHT_LEG, struts: [0.55, 0.95]},
  braced: {leg: UPRIGHT_LEG, struts: [0.3, 0.52, 0.74, 0.96], hasBracing: true},
  twin: {leg: UPRIGHT_LEG},
  single: {leg: listPoints([0, 0], [0, 1])},
  aFrame: {leg: listPoints([1.2, 0], [0, 1])},
  invertedY: {leg: listPoints([1.3, 0], [0, 0.6], [0, 1])},
} satisfies Record<string, PylonShape>;

export type PylonType = keyof typeof PYLON_SHAPES;

const LEG_THICKNESS = 1.2;

/** Returns the point on a pylon's front leg at a fraction of its `height` above the deck. */
export function getLegPoint(type: PylonType, deck: Deck, height: number, fraction: number): Point3 {
  const offsetsByHeight = PYLON_SHAPES[type].leg.map(([offset, y]): Point2 => [y, offset]);
  return [0, height * fraction, (interpolateTable(offsetsByHeight, fraction) * (deck.width + LEG_THICKNESS)) / 2];
}

/** Builds with y = 0 on the deck. */
export function addPylon(builder: Builder, surface: Surface, type: PylonType, deck: Deck, height: number): void {
  const {leg, struts = [], hasBracing = false}: PylonShape = PYLON_SHAPES[type];
  const joints = struts.map(fraction => getLegPoint(type, deck, height, fraction));
  const path = leg.map(([, fraction]) => getLegPoint(type, deck, height, fraction));
  const mirror = ([x, y, z]: Point3): Point3 => [x, y, -z];
  for (const joint of joints) builder.addBeam(surface, {from: joint, to: mirror(joint), thickness: hasBracing ? 0.6 : 1.1});
  builder.mirrorZ(() => {
    builder.addWire(surface, {path: [addVectors(path[0], [0, -1, 0]), ...path], thickness: LEG_THICKNESS * 1.25, depth: LEG_THICKNESS});
    if (hasBracing) builder.addFeature(() => joints.slice(1).forEach((joint, index) => builder.addBeam(surface, {from: joints[index], to: mirror(joint), thickness: 0.45})));
  });
  builder.addBeacon({y: height + 0.3, z: path[path.length - 1][2]});
}

/** A pier of the palette's `wall`, from the river bed to the underside of the deck. */
export function addDeckPier(builder: Builder, {wall}: Palette, deck: Deck, x = 0): void {
  addPier(builder, wall, {width: 2.2, depth: deck.width + 2, top: deck.height - 0.6, x});
}
