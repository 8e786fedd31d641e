import fc from 'fast-check';
import {expect, it} from 'vitest';

import {selectLandmarks} from '@veduta/atlas/selectLandmarks';

/** Landmarks `0`, `1` and so on, each less known and farther east than the one before. */
function createCity(landmarkCount) {
  return {landmarks: Array.from({length: landmarkCount}, (_, index) => ({id: String(index), lat: 0, lon: index / 100}))};
}

function selectIds(landmarkCount, selection) {
  return selectLandmarks(createCity(landmarkCount), selection).map(({id}) => id);
}

const EAST_END = {lat: 0, lon: 0.06};

const anyLandmarkCount = fc.integer({min: 1, max: 9});
const anySelection = fc.record({
  count: fc.integer({min: 1, max: 3}),
  near: fc.option(fc.nat(100).map(step => ({lat: 0, lon: step / 1000}))),
  rotationIndex: fc.nat(),
});

it('starts with the three best known', () => {
  expect(selectIds(6)).toEqual(['0', '1', '2']);
});

it("leads with the neighborhood's nearest landmark", () => {
  expect(selectIds(6, {near: EAST_END})).toEqual(['5', '0', '4']);
});

it('leads with the best known in the next scene', () => {
  expect(selectIds(6, {near: EAST_END, rotationIndex: 1})[0]).toBe('0');
});

it("keeps the user's choice in its order", () => {
  expect(selectIds(6, {chosenIds: ['4', '1', '4'], near: EAST_END, rotationIndex: 3})).toEqual(['4', '1']);
});

it("cuts the user's choice to the count", () => {
  expect(selectIds(6, {chosenIds: ['4', '1'], count: 1})).toEqual(['4']);
});

it('ignores the ids of other cities', () => {
  expect(selectIds(2, {chosenIds: ['paris/eiffelTower']})).toEqual(['0', '1']);
});

it('fills the scene with distinct landmarks', () => {
  fc.assert(
    fc.property(anyLandmarkCount, anySelection, (landmarkCount, selection) => {
      expect(new Set(selectIds(landmarkCount, selection)).size).toBe(Math.min(landmarkCount, selection.count));
    }),
  );
});

it('shows every landmark within one scene per landmark', () => {
  fc.assert(
    fc.property(anyLandmarkCount, anySelection, (landmarkCount, selection) => {
      const scenes = Array.from({length: landmarkCount}, (_, offset) => selectIds(landmarkCount, {...selection, rotationIndex: selection.rotationIndex + offset}));
      expect(new Set(scenes.flat()).size).toBe(landmarkCount);
    }),
  );
});
