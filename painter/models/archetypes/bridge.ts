import {addCableStays, addSuspension, type CableStayedStructure, type SuspensionStructure} from '@veduta/painter/models/archetypes/bridges/cableBridges';
import {addArches, addLiftTowers, addTrusses, type ArchStructure, type LiftStructure, type TrussStructure} from '@veduta/painter/models/archetypes/bridges/girderBridges';
import {addDeckPier} from '@veduta/painter/models/archetypes/bridges/pylons';
import {createPalette, type Palette, type PaletteSpec} from '@veduta/painter/models/archetypes/palette';
import {resolveStages} from '@veduta/painter/models/archetypes/volumes/resolveStages';
import type {Volume, Volumes} from '@veduta/painter/models/archetypes/volumes/stageSpec';
import {addVolumes, forEachCopy} from '@veduta/painter/models/archetypes/volumes/volumes';
import {type Builder, type Color, type Landmark, listPoints, PIER_BOTTOM, type Span, type SpanLandmark} from '@veduta/painter/models/kit';
import {addDeck, addMasonryArches, FLAGSTONES} from '@veduta/painter/models/parts';

/** Masonry arches, or a plain girder on piers. */
interface PierStructure {
  type: 'stone' | 'beam';
  count: number;
}

type BridgeStructure = SuspensionStructure | CableStayedStructure | ArchStructure | TrussStructure | LiftStructure | PierStructure;

/** A tower, gate, house or statue on a bridge. */
interface BridgeBuilding {
  /** Fractions of the length, from -0.5 to 0.5. */
  at: readonly number[];
  /** Built with y = 0 on the deck and x along the road. */
  volume: Volume<never>;
  /** Continues its lowest stage down to the river bed. */
  hasPier?: boolean;
}

export interface BridgeSpec extends Partial<Pick<SpanLandmark, 'site' | 'length' | 'deck' | 'floodlight' | 'isFootbridge'>> {
  /** Piers and masonry are `wall`, the structure is `accent` and stay cables are `trim`. */
  palette: PaletteSpec;
  structure: BridgeStructure;
  /** A second deck just above the quays, under the deck of a gorge. */
  hasLowerDeck?: boolean;
  buildings?: readonly BridgeBuilding[];
}

const DEFAULT_DIMENSIONS: Record<SpanLandmark['site'], Pick<SpanLandmark, 'length' | 'deck'>> = {
  span: {length: [42, 60], deck: {height: 3.6, width: 5}},
  gorge: {length: [34, 46], deck: {height: 13, width: 4.6}},
};
const LOWER_DECK_HEIGHT = 1;

function addStructure(builder: Builder, palette: Palette, span: Span, structure: BridgeStructure): void {
  switch (structure.type) {
    case 'suspension':
      return addSuspension(builder, palette, span, structure);
    case 'cableStayed':
      return addCableStays(builder, palette, span, structure);
    case 'arch':
      return addArches(builder, palette, span, structure);
    case 'truss':
      return addTrusses(builder, palette, span, structure);
    case 'lift':
      return addLiftTowers(builder, palette, span, structure);
    case 'stone':
      return addMasonryArches(builder, palette.wall, {...span, count: structure.count, voussoirs: palette.trim});
    case 'beam':
      return builder.repeatAlong({length: span.length, count: structure.count, includesEnds: true}, () => addDeckPier(builder, palette, span.deck));
  }
}

function addBuilding(builder: Builder, palette: Palette, {length, deck}: Span, {at, volume, hasPier}: BridgeBuilding): void {
  const {plan} = resolveStages(volume)[0].base;
  const addFoundation = (): void => builder.addLoft(palette.wall, {plan, rings: listPoints([PIER_BOTTOM - deck.height, -0.9], [-0.05, -0.3])});
  for (const fraction of at) {
    builder.addAtPose({x: fraction * length, y: deck.height}, () => {
      addVolumes(builder, palette, {volume});
      if (hasPier) forEachCopy(builder, {volume}, 'volume', addFoundation);
    });
  }
}

function addDeckLights(builder: Builder, {length, deck}: Span, color?: Color): void {
  builder.repeatAlong({length, count: 3}, () => builder.addLight({radius: 16, color, y: deck.height + 4, z: deck.width}));
}

export function createBridge({site = 'span', palette: colors, structure, hasLowerDeck, buildings = [], ...traits}: BridgeSpec): Landmark {
  function build(builder: Builder, span: Span): void {
    const {length, deck} = span;
    const palette = createPalette(colors);
    const girder = structure.type === 'stone' ? palette.wall : palette.accent;
    addDeck(builder, girder, span);
    if (traits.isFootbridge) builder.addBox(FLAGSTONES, {width: length, height: 0.05, depth: deck.width - 0.3, y: deck.height});
    if (hasLowerDeck) addDeck(builder, girder, {length, deck: {...deck, height: LOWER_DECK_HEIGHT}});
    addStructure(builder, palette, span, structure);
    for (const building of buildings) addBuilding(builder, palette, span, building);
    addDeckLights(builder, span, traits.floodlight);
  }
  return {...DEFAULT_DIMENSIONS[site], ...traits, site, build};
}

export interface ModeledBridgeSpec<Name extends string> extends Omit<SpanLandmark, 'build'> {
  palette: PaletteSpec;
  /** The whole bridge with its deck, at the middle of `length`, with y = 0 at the quays. */
  volumes: Volumes<Name>;
}

/** Returns a bridge that no `structure` describes. Its volumes are stretched along x to the length that the layout chooses. */
export function createModeledBridge<Name extends string>({palette: colors, volumes, ...traits}: ModeledBridgeSpec<Name>): Landmark {
  const modeledLength = (traits.length[0] + traits.length[1]) / 2;
  function build(builder: Builder, span: Span): void {
    builder.addAtPose({scale: [span.length / modeledLength, 1, 1]}, () => addVolumes(builder, createPalette(colors), volumes));
    addDeckLights(builder, span, traits.floodlight);
  }
  return {...traits, build};
}
