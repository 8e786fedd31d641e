import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {tsvParse} from 'd3-dsv';

import {createAtlas} from '@veduta/atlas/createAtlas';
import {loadGazetteer} from '@veduta/atlas/loadAtlas';

export const MIN_ACCURACY = 0.95;

export const gazetteer = await loadGazetteer();
export const atlas = createAtlas(gazetteer);

/** Reads a table of model-labelled cases from this directory. */
export function readCases(fileName) {
  return [...tsvParse(readFileSync(join(import.meta.dirname, fileName), 'utf8'))];
}

export function findPlace(text, language = 'en') {
  return atlas.searchPlaces(text, language)[0];
}

/** Returns the query that the app sends for a city that the user searched for and chose. */
export function choosePlace(text, language = 'en') {
  const {id, lat, lon} = findPlace(text);
  return {placeId: id, lat, lon, language};
}
