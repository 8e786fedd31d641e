import {addDeckPier, addPylon, getLegPoint, type PylonType} from '@veduta/painter/models/archetypes/bridges/pylons';
import type {Palette} from '@veduta/painter/models/archetypes/palette';
import {type Builder, clamp, getCosine, getSine, interpolate, listPoints, type Point2, type Point3, type Span, type Surface} from '@veduta/painter/models/kit';
import {addHungCurves, addStayCables} from '@veduta/painter/models/parts';

export interface SuspensionStructure {
  type: 'suspension';
  /** Of the cables' highest points, above the deck. */
  height: number;
  /** `none` leaves the towers to the bridge's `buildings`. The default is `portal`. */
  pylon?: PylonType | 'none';
  /** The towers' positions from left to right, as fractions of the length from -0.5 to 0.5. */
  at?: readonly number[];
}

export interface CableStayedStructure extends Pick<SuspensionStructure, 'height' | 'at'> {
  type: 'cableStayed';
  pylon?: PylonType;
  /** Degrees by which the pylons lean to the left. */
  lean?: number;
  /** Parallel cables. Otherwise they fan out from the top. */
  isHarp?: boolean;
  /** Leaves out the cables to the left of each pylon. */
  isOneSided?: boolean;
}

const MIN_CABLE_CLEARANCE = 1.6;
const STAY_SPACING = 2;

export function addSuspension(builder: Builder, palette: Palette, {length, deck}: Span, {height, pylon = 'portal', at = [-0.3, 0.3]}: SuspensionStructure): void {
  const saddles = at.map((fraction): Point2 => [fraction * length, deck.height + height]);
  const supports = listPoints([-length / 2, deck.height + 0.4], ...saddles, [length / 2, deck.height + 0.4]);
  supports.slice(1).forEach((to, index) => {
    const isSideSpan = index === 0 || index === saddles.length;
    const rise = isSideSpan ? -height * 0.1 : MIN_CABLE_CLEARANCE - height;
    addHungCurves(builder, palette.accent, {from: supports[index], to, rise, deck, thickness: 0.46, hasLamps: true});
  });
  if (pylon === 'none') return;
  for (const [x] of saddles) {
    addDeckPier(builder, palette, deck, x);
    builder.addAtPose({x, y: deck.height}, () => addPylon(builder, palette.accent, pylon, deck, height));
  }
}

export function addCableStays(builder: Builder, palette: Palette, {length, deck}: Span, structure: CableStayedStructure): void {
  const {height, pylon = 'aFrame', at = [-0.25, 0.25], lean = 0, isHarp, isOneSided} = structure;
  const cable: Surface = {...palette.trim, material: 'metal'};
  at.forEach((fraction, index) => {
    const x = fraction * length;
    const leftEnd = index === 0 ? -0.5 : (at[index - 1] + fraction) / 2;
    const rightEnd = index === at.length - 1 ? 0.5 : (at[index + 1] + fraction) / 2;
    const heads = [isHarp ? 0.25 : 0.68, 0.96].map((level): Point3 => {
      const [, y, z] = getLegPoint(pylon, deck, height, level);
      return [x - y * getSine(lean), deck.height + y * getCosine(lean), z];
    });
    addDeckPier(builder, palette, deck, x);
    builder.addAtPose({x, y: deck.height, roll: lean}, () => addPylon(builder, palette.accent, pylon, deck, height));
    for (const end of isOneSided ? [rightEnd] : [leftEnd, rightEnd]) {
      const anchors = [0.2, 0.96].map((reach): Point3 => [interpolate(x, end * length, reach), deck.height, deck.width / 2]);
      const count = clamp(builder.countBays(Math.abs(end * length - x), STAY_SPACING), 3, 13);
      builder.mirrorZ(() => addStayCables(builder, cable, {pylon: heads, anchors, count}));
    }
  });
}
