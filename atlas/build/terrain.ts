import {createRequire} from 'node:module';

import {pairs} from 'd3-array';
import {KoppenLookup} from 'koppen-climate-lookup';
import {mesh} from 'topojson-client';

import {readTable} from '@veduta/atlas/build/tables';
import type {Segment} from '@veduta/atlas/gazetteer/coastline';
import {buildLandMask} from '@veduta/atlas/gazetteer/landMask';
import {getDistanceKm} from '@veduta/atlas/geo';
import {RELIEFS, type Terrain} from '@veduta/domain/brief';
import type {Coordinates} from '@veduta/domain/place';

const require = createRequire(import.meta.url);

const WATER_FEATURES = ['coast', 'river', 'lake'] as const;

/** The climate grid has a point every half degree on land. The search is widened only for islands that the grid omits. */
const CLIMATE_SEARCH_DISTANCE_KM = 40;
const ISLAND_CLIMATE_SEARCH_DISTANCE_KM = 4000;
const GRID_POINT_TOLERANCE_KM = 1;

/** Natural Earth draws a fictitious island here. */
const NULL_ISLAND = {lat: 0, lon: 0};
const NULL_ISLAND_RADIUS_KM = 10;

/** Returns text such as "coast river hills". */
export function formatTerrain(terrain: Terrain): string {
  return [...WATER_FEATURES.filter(name => terrain[name]), terrain.relief].join(' ');
}

export function parseTerrain(text: string): Terrain {
  const words = text.split(' ');
  return {coast: words.includes('coast'), river: words.includes('river'), lake: words.includes('lake'), relief: RELIEFS.find(relief => words.includes(relief)) ?? 'flat'};
}

/** Reads the terrain by place id. A place that is flat and has no water is absent. */
export function readTerrain(): Map<string, Terrain> {
  const rows = ['terrain.tsv.gz', 'terrainCorrections.tsv'].flatMap(fileName => readTable<'id' | 'terrain'>(fileName));
  return new Map(rows.map(row => [row.id, parseTerrain(row.terrain)]));
}

export function getClimate({lat, lon}: Coordinates): string {
  const lookup = KoppenLookup.getInstance();
  const gridPoint = lookup.findNearest(lat, lon, CLIMATE_SEARCH_DISTANCE_KM) ?? lookup.findNearest(lat, lon, ISLAND_CLIMATE_SEARCH_DISTANCE_KM);
  if (!gridPoint) {
    throw new Error(`No climate data within ${ISLAND_CLIMATE_SEARCH_DISTANCE_KM} km of ${lat}, ${lon}`);
  }
  return gridPoint.koppenClass;
}

export function readCoastSegments(): Segment[] {
  const coastlines = mesh(require('world-atlas/land-10m.json') as Parameters<typeof mesh>[0]).coordinates;
  const segments = coastlines.flatMap(line => pairs(line.map(([lon, lat]) => ({lat, lon}))));
  return segments.filter(([start]) => getDistanceKm(start, NULL_ISLAND) > NULL_ISLAND_RADIUS_KM);
}

export function readLandMask(coastPoints: Coordinates[]): Uint8Array {
  const lookup = KoppenLookup.getInstance();
  return buildLandMask(({lat, lon}) => lookup.findNearest(lat, lon, GRID_POINT_TOLERANCE_KM) !== null, coastPoints);
}
