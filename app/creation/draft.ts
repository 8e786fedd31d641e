import {createStore, type StoreApi} from 'zustand/vanilla';

import type {ImageOptions} from '@veduta/app/creation/imagePlan';

/** Choices that apply to one place only. */
export type PlacePicks = Pick<ImageOptions, 'landmarkIds' | 'neighborhood'>;

interface Draft extends Pick<ImageOptions, 'quality' | 'view'> {
  /** Identifies the place that `placePicks` were made for. */
  placeKey: string | null;
  placePicks: PlacePicks;
}

/** The choices that Create shares with its Landmarks sheet. They last until the app closes. */
export type DraftStore = StoreApi<Draft>;

export function createDraftStore(): DraftStore {
  return createStore<Draft>(() => ({quality: 'standard', placeKey: null, placePicks: {}}));
}
