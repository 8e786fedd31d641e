import type {Builder} from '@veduta/painter/models/kit/builder';
import type {Color} from '@veduta/painter/models/kit/color';
import type {Range} from '@veduta/painter/models/kit/math';

export const DEFAULT_MAX_HIDDEN_FRACTION = 0.2;

/** The camera sees the front and the right side at yaw 0, and the front and the left side at yaw 90. */
export const DEFAULT_YAWS: readonly number[] = [0, 90];

/** How far below the banks a span's piers reach. The water lies between the two. */
export const PIER_BOTTOM = -4;

const RAMP_RUN_PER_RISE = 2.6;

interface LandmarkTraits {
  /** The colour that it is lit in after dark: warm white by default, and 0 for none. */
  floodlight?: Color;
  /** The fraction of its height, from the ground up, that houses and trees may hide. */
  maxHiddenFraction?: number;
  /** The yaws that it may be placed at, in quarter turns. The default is `DEFAULT_YAWS`. */
  yaws?: readonly number[];
  /** The ground that the layout lays around it. */
  apron?: 'garden' | 'round' | 'plaza';
  /** A place of worship, a tomb or a holy site. A scene that shows one has no balloons or fairground. */
  isSacred?: boolean;
}

/** A `waterfront` landmark has the water at +z. A `backdrop` is a mountain behind the town, about 84 wide and 34 deep. */
export interface StandingLandmark extends LandmarkTraits {
  site: 'ground' | 'waterfront' | 'backdrop';
  build: (builder: Builder) => void;
}

export interface Hill {
  /** From about 4 for a rock to 40 for a peak. */
  height: number;
  /** At the foot: at most 24. */
  radius: number;
  /** Of the level top that the landmark stands on. */
  summitRadius: number;
  cover: 'forest' | 'grass' | 'rock' | 'dry';
}

/** It is built with y = 0 at the summit of the hill that it asks for. */
export interface HilltopLandmark extends LandmarkTraits {
  site: 'hilltop';
  hill: Hill;
  build: (builder: Builder) => void;
}

/** It stands in open water, on an islet that the layout lays under it. With a `hill`, it is built with y = 0 at the summit. */
export interface IslandLandmark extends LandmarkTraits {
  site: 'island';
  /** It gets no islet: y = 0 is the waterline, as for a ship, a pier or a sea stack. */
  isOffshore?: boolean;
  hill?: Hill;
  build: (builder: Builder) => void;
}

export interface Deck {
  /** Of the road above y = 0: at most 4 for a `span`, and from 8 to 16 for a `gorge`. */
  height: number;
  width: number;
}

export interface Span {
  /** From bank to bank. */
  length: number;
  deck: Deck;
}

/** A bridge along x, centred, with y = 0 at the quays. Its site adds the way up to its deck: ramps for a `span`, and cliffs for a `gorge`. */
export interface SpanLandmark extends LandmarkTraits {
  site: 'span' | 'gorge';
  /** The lengths at which it keeps its character. */
  length: Range;
  deck: Deck;
  /** Vehicles may not cross it. */
  isFootbridge?: boolean;
  /** Its way rises above `deck` between the banks, so the scene sends no traffic along the deck. */
  isHumped?: boolean;
  build: (builder: Builder, span: Span) => void;
}

/** A model with a site. Its footprint, height and profile are measured, never declared. */
export type Landmark = StandingLandmark | HilltopLandmark | IslandLandmark | SpanLandmark;
export type Site = Landmark['site'];

export function isBridge(landmark: Landmark): landmark is SpanLandmark {
  return landmark.site === 'span' || landmark.site === 'gorge';
}

export function isOffshore(landmark: Landmark): boolean {
  return landmark.site === 'island' && landmark.isOffshore === true;
}

export function getRampLength(deckHeight: number): number {
  return deckHeight * RAMP_RUN_PER_RISE;
}
