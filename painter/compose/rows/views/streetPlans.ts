import type {NeighborhoodCharacter} from '@veduta/domain/brief';
import type {FurnishingId} from '@veduta/painter/compose/life/props';
import {hasSite} from '@veduta/painter/compose/rows/rowPlans';
import {standsInWater} from '@veduta/painter/compose/rows/stagedLandmark';
import {hasWater} from '@veduta/painter/compose/rows/water';
import type {Town} from '@veduta/painter/compose/town/town';
import type {Color} from '@veduta/painter/models/kit';
import type {CutoutId} from '@veduta/painter/models/paper/registry';

export type StreetFloor = 'road' | 'cobbles' | 'tiles' | 'steps' | 'canal' | 'path';

export interface StreetPlan {
  floor: StreetFloor;
  /** The part of the street's width that the floor takes. Pavements or lawns take the rest. */
  floorFraction: number;
  /** What stands along the pavements. */
  stands?: readonly FurnishingId[];
  /** What stands in the middle. */
  centerpiece?: FurnishingId;
  /** Open water replaces the houses of one side. */
  hasOpenSide?: boolean;
  /** How far the street's end lies above the usual level, in view units. */
  climb?: number;
  /** Multiplies the street's least width. The default is 1. */
  widthFactor?: number;
}

const STREET_PLANS = {
  avenue: {floor: 'road', floorFraction: 0.62, widthFactor: 1.1},
  runway: {floor: 'road', floorFraction: 0.8, widthFactor: 1.4},
  lane: {floor: 'cobbles', floorFraction: 0.7, stands: ['parasol']},
  square: {floor: 'tiles', floorFraction: 0.72, stands: ['planter', 'parasol'], centerpiece: 'fountain', widthFactor: 1.4},
  market: {floor: 'cobbles', floorFraction: 0.66, stands: ['marketStall'], climb: 3, widthFactor: 1.15},
  stairs: {floor: 'steps', floorFraction: 0.56, stands: ['planter'], climb: 7},
  canal: {floor: 'canal', floorFraction: 0.72, climb: 3},
  promenade: {floor: 'canal', floorFraction: 0.3, stands: ['parasol', 'bench'], hasOpenSide: true},
  park: {floor: 'path', floorFraction: 0.36, widthFactor: 1.2},
  garden: {floor: 'path', floorFraction: 0.45, centerpiece: 'fountain', climb: 4, widthFactor: 1.4},
} satisfies Record<string, StreetPlan>;

/** What tells one neighborhood's street from another's. */
export interface StreetDressing {
  /** The colour of the pavement. Without one, the street lies between lawns. */
  pavement?: Color;
  /** The probability of a tree in front of each house, and its crown's radius in scene units. */
  trees: {probability: number; radius: number};
  cord?: CutoutId;
  sign?: 'bladeSign' | 'innSign';
  hasTowers?: boolean;
}

const DRESSINGS: Record<NeighborhoodCharacter | 'none', StreetDressing> = {
  oldTown: {pavement: 0xf8cc94, trees: {probability: 0, radius: 0}, cord: 'pennantCord', sign: 'innSign'},
  towers: {pavement: 0xc8d0f0, trees: {probability: 0.3, radius: 1.3}, hasTowers: true},
  waterfront: {pavement: 0xffe4b8, trees: {probability: 0.25, radius: 1.6}},
  leafy: {trees: {probability: 0.9, radius: 2.9}},
  nightlife: {pavement: 0xb078d0, trees: {probability: 0, radius: 0}, cord: 'lanternCord', sign: 'bladeSign'},
  none: {pavement: 0xfcdcb4, trees: {probability: 0.3, radius: 1.7}},
};

export function getStreetDressing({character, kind, landmarks}: Town, plan: StreetPlan): StreetDressing {
  if (kind === 'airport') return {trees: {probability: 0, radius: 0}};
  // High-rises would hide the ends of a bridge.
  if (character === 'towers' && standsInWater(landmarks[0])) return DRESSINGS.waterfront;
  return DRESSINGS[plan.floor === 'path' ? 'leafy' : (character ?? 'none')];
}

export function listStreetPlans(town: Town): StreetPlan[] {
  const {character, terrain, hasCanals, transport} = town;
  const {avenue, lane, square, market, stairs, canal, promenade, park, garden} = STREET_PLANS;
  if (town.kind === 'park') return [{...park, stands: town.wildlife}];
  if (town.kind === 'airport') return [STREET_PLANS.runway];
  if (town.kind === 'island') return [promenade];
  // Only water leads to a bridge or an island.
  if (standsInWater(town.landmarks[0])) return [canal, promenade];
  if (hasSite(town, 'waterfront') && character !== 'leafy') return [promenade, canal, lane];
  const hasChannel = terrain.river || hasCanals;
  const hasSlopes = terrain.relief !== 'flat';
  const suitability = new Map<StreetPlan, boolean>([
    [avenue, !transport.isCarFree],
    [stairs, hasSlopes],
    [canal, hasChannel],
    [promenade, hasWater(town) || character === 'waterfront'],
  ]);
  const plans: Record<NeighborhoodCharacter | 'none', StreetPlan[]> = {
    oldTown: [lane, square, stairs, market],
    towers: [avenue, square, stairs, lane, market],
    waterfront: [promenade, canal],
    leafy: [park, avenue, garden, stairs],
    nightlife: [lane, avenue, market, stairs, square],
    none: [avenue, canal, square, stairs, park, promenade, market, lane],
  };
  return plans[character ?? 'none'].filter(plan => suitability.get(plan) ?? true);
}
