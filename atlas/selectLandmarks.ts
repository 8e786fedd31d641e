import {getDistanceKm} from '@veduta/atlas/geo';
import type {ListedCity, ListedLandmark} from '@veduta/atlas/listedCity';
import type {Coordinates} from '@veduta/domain/place';

const MAX_LANDMARKS_PER_SCENE = 3;

export interface LandmarkSelection {
  /** How many landmarks the scene has room for. */
  count?: number;
  /** The user's choice, in the user's order. Ids of other cities are ignored. */
  chosenIds?: readonly string[];
  /** The center of the scene's neighborhood. */
  near?: Coordinates | null;
  /** Counts a wallet's scenes of this city, from 0. */
  rotationIndex?: number;
}

/** Alternates between the landmarks nearest to `near` and the best known. */
function rankLandmarks(byFame: readonly ListedLandmark[], near: Coordinates | null): ListedLandmark[] {
  const byDistance = near ? byFame.toSorted((first, second) => getDistanceKm(near, first) - getDistanceKm(near, second)) : byFame;
  return [...new Set(byDistance.flatMap((landmark, index) => [landmark, byFame[index]]))];
}

function rotateItems<Item>(items: readonly Item[], offset: number): Item[] {
  return items.map((_item, index) => items[(index + offset) % items.length]);
}

/**
 * Returns up to `count` landmarks for a scene, the leading one first. Without a choice by the user, the nearest and the best known
 * lead in turn, and the other slots cycle through the rest.
 */
export function selectLandmarks({landmarks}: Pick<ListedCity, 'landmarks'>, selection: LandmarkSelection = {}): ListedLandmark[] {
  const {count = MAX_LANDMARKS_PER_SCENE, chosenIds = [], near = null, rotationIndex = 0} = selection;
  const chosen = [...new Set(chosenIds)].flatMap(id => landmarks.filter(landmark => landmark.id === id));
  if (chosen.length > 0) {
    return chosen.slice(0, count);
  }
  const ranked = rankLandmarks(landmarks, near);
  const leadCandidates = count === 1 ? ranked : [...new Set([ranked[0], landmarks[0]])];
  const [lead] = rotateItems(leadCandidates, rotationIndex);
  const others = ranked.filter(landmark => landmark !== lead);
  return [lead, ...rotateItems(others, rotationIndex * (count - 1))].slice(0, count);
}
